import * as z from "zod";
import { KILOBYTE } from "../../limits";
import { defineTool } from "../ToolDefinition";

const LEVELS = ["light", "recommended", "strong", "targetSize"] as const;

const optionsSchema = z.object({
  level: z.enum(LEVELS).default("recommended"),
  targetBytes: z
    .number("TARGET_SIZE_INVALID")
    .positive("TARGET_SIZE_INVALID")
    .default(200 * KILOBYTE),
});

export type CompressOptions = z.infer<typeof optionsSchema>;

export const compressReportSchema = z.object({
  /** False if the output is a copy of the input. */
  isSmaller: z.boolean(),
  /** Null unless the level is `targetSize`. */
  targetBytes: z.number().nullable(),
});

export type CompressReport = z.infer<typeof compressReportSchema>;

export const compressTool = defineTool<CompressOptions>({
  id: "compress",
  workerName: "privacy",
  optionsSchema,
  fields: [
    { name: "level", kind: "radio", values: LEVELS },
    {
      name: "targetBytes",
      kind: "byteSize",
      isVisible: ({ level }) => level === "targetSize",
    },
  ],
});
