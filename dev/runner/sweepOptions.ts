import type { OptionValues } from "@sheaf/common/model/job";
import type { ToolId } from "@sheaf/common/tools/toolIds";

const REGION = { page: 1, rect: { x: 72, y: 72, w: 120, h: 40 } };
const ADD_TEXT = { ...REGION, type: "text", payload: { text: "Zofia" } };

/** Values for the options that have no default. */
export const SWEEP_OPTIONS: Partial<Record<ToolId, OptionValues>> = {
  "extract-pages": { pageRanges: "1" },
  "remove-pages": { pageRanges: "1" },
  edit: { editOps: [{ ...REGION, type: "whiteout", payload: {} }, ADD_TEXT] },
  sign: { editOps: [ADD_TEXT] },
  "fill-forms": {
    editOps: [
      { ...REGION, type: "check", payload: {} },
      { ...REGION, type: "lockForm", payload: {} },
    ],
  },
  redact: { regions: [REGION] },
  protect: { newPassword: "sweep-password" },
  unlock: { ownershipConfirmed: true },
};
