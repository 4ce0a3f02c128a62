import type { Comparison } from "../compare/Comparison";
import type { Rect } from "../geometry/types";
import type { OptionValues } from "../model/job";
import { COMPARE_WORKER } from "../tools/layout/compareTool";
import type { Metadata } from "../tools/layout/editMetadataTool";
import type { ToolId } from "../tools/toolIds";
import type { PreviewImage } from "./documentQueries";
import { defineQuery } from "./QueryDefinition";

export interface LayoutPreviewParams {
  toolId: ToolId;
  /** Null while they are invalid, which shows the unchanged page. */
  options: OptionValues | null;
  locale: string;
  /** A page of the output. */
  pageIndex: number;
  maxSidePixels: number;
}

/** Renders one page of the output that a layout tool would produce. */
export const previewLayoutQuery = defineQuery<
  LayoutPreviewParams,
  PreviewImage
>("previewLayout");

/** Returns the box that Crop keeps when it trims margins, in fractions of the page. */
export const findTrimmedBoxQuery = defineQuery<
  { pageIndex: number; padding: number },
  Rect
>("findTrimmedBox");

export const getMetadataQuery = defineQuery<null, Metadata>("getMetadata");

/** Compares a file with its revision, which is the query's attachment. */
export const compareQuery = defineQuery<null, Comparison>(
  "compareFiles",
  COMPARE_WORKER,
);
