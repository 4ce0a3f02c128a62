import * as z from "zod";

export const extractionReportSchema = z.object({
  /** Pages whose text came from OCR. */
  recognizedPageCount: z.number(),
  /** Pages where OCR was unsure, or saw text that it could not read. */
  doubtfulPageIndexes: z.array(z.number()),
  /** Pages that do not load, and were left out. */
  damagedPageIndexes: z.array(z.number()),
});

export const tableReportSchema = z.object({
  tableCount: z.number(),
  rowCount: z.number(),
  /** The top-left corner of the largest table, with long texts cut. */
  previewRows: z.array(
    z.array(z.object({ text: z.string(), isNumber: z.boolean() })),
  ),
});

export type ExtractionReport = z.infer<typeof extractionReportSchema>;
export type TableReport = z.infer<typeof tableReportSchema>;
