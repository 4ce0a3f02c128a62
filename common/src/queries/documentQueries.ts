import type { Rect, Size } from "../geometry/types";
import type { InputFile } from "../model/files";
import { defineQuery } from "./QueryDefinition";

/** An image file that a query wrote, with its size in pixels. */
export interface PreviewImage extends Size {
  fileId: string;
}

export type PdfSummary = Pick<
  InputFile,
  "pageCount" | "encrypted" | "password" | "hasOutline" | "hasDigitalSignature"
>;

export interface RenderPageParams {
  pageIndex: number;
  /** The image's width. It is reduced to respect MAX_PAGE_IMAGE_PIXELS. */
  pixelWidth: number;
  /** Defaults to the whole page. */
  region?: Rect;
}

/** Returns the MIME type that the file's content has. */
export const detectMimeTypeQuery = defineQuery<null, string>("detectMimeType");

export const getPdfSummaryQuery = defineQuery<null, PdfSummary>(
  "getPdfSummary",
);

/** Returns the displayed size of every page, in points. */
export const getPageSizesQuery = defineQuery<null, Size[]>("getPageSizes");

export const renderPageQuery = defineQuery<RenderPageParams, PreviewImage>(
  "renderPage",
);
