import { createEditOp } from "./editOps";
export const TOP_HALF = { x: 0, y: 0, w: 600, h: 300 };

/** By tool id: the options that cover a rectangle of the first page. */
export const COVER_OPTIONS = {
  redact: (rect) => ({ regions: [{ page: 1, rect }] }),
  edit: (rect) => ({ editOps: [createEditOp("whiteout", rect)] }),
};
