import * as z from "zod";
import { IMAGE_MIME_TYPES } from "../../images/imageTypes";
import { SCAN_FILTERS, scanPageSchema } from "../../toPdf/ScanPage";
import { defineTool } from "../ToolDefinition";
import { PAGE_SIZE_CHOICES, PAGE_SIZE_FIELD } from "./pageOptions";
import { MAX_PHOTO_COUNT, PHOTOS_WORKER } from "./photoTools";

const optionsSchema = z.object({
  filter: z.enum(SCAN_FILTERS).default("clean"),
  pageSize: z.enum(PAGE_SIZE_CHOICES).default("fit"),
  /** In the order of the inputs. A missing entry has its corners detected. */
  pages: z.array(scanPageSchema).default([]),
});

export type CameraOptions = z.infer<typeof optionsSchema>;

export const cameraTool = defineTool({
  id: "camera-to-pdf",
  workerName: PHOTOS_WORKER,
  inputTypes: IMAGE_MIME_TYPES,
  maxInputs: MAX_PHOTO_COUNT,
  optionsSchema,
  fields: [
    { name: "filter", kind: "chips", values: SCAN_FILTERS },
    PAGE_SIZE_FIELD,
  ],
});
