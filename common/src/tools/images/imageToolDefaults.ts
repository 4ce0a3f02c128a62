import * as z from "zod";
import { ERROR_CODES, type ErrorCode } from "../../errors/errorCodes";
import { IMAGE_MIME_TYPES } from "../../images/imageTypes";
import { MAX_PHOTO_COUNT } from "../toPdf/photoTools";

export const IMAGES_WORKER = "images";

/** A tool whose output has the format of its one input. */
export const IMAGE_TOOL = {
  workerName: IMAGES_WORKER,
  inputTypes: IMAGE_MIME_TYPES,
  outputType: "image/*",
};

export const BATCH_IMAGE_TOOL = { ...IMAGE_TOOL, maxInputs: MAX_PHOTO_COUNT };

export const batchReportSchema = z.object({
  /** The total size of the inputs that have an output. */
  inputBytes: z.number(),
  failures: z.array(
    z.object({
      fileName: z.string(),
      code: z.enum(ERROR_CODES),
      details: z.record(z.string(), z.union([z.string(), z.number()])),
    }),
  ),
});

export type BatchReport = z.infer<typeof batchReportSchema>;

/** Whether the picture itself is the cause: the error recurs for it, and not for other pictures. */
export function isImageError({ code }: { code: ErrorCode }): boolean {
  return code.startsWith("IMAGE_");
}
