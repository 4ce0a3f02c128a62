import { PHOTOS_WORKER } from "../tools/toPdf/photoTools";
import type { Quadrilateral, ScanFilter, ScanPage } from "../toPdf/ScanPage";
import type { PreviewImage } from "./documentQueries";
import { defineQuery } from "./QueryDefinition";

/** Returns the corners of the paper in a photo, or null if none is found. */
export const detectCornersQuery = defineQuery<null, Quadrilateral | null>(
  "detectCorners",
  PHOTOS_WORKER,
);

/** Renders a photo as `camera-to-pdf` would, at screen resolution. */
export const renderScanQuery = defineQuery<
  ScanPage & { filter: ScanFilter },
  PreviewImage
>("renderScan", PHOTOS_WORKER);
