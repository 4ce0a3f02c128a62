import * as z from "zod";

/** What a conversion to PDF had to leave out. */
export const conversionReportSchema = z.object({
  /** Pictures that the file links to and does not contain. */
  linkedPictureCount: z.number().default(0),
  /** Distinct characters that no bundled font covers, which are drawn as pictures. */
  rasterizedCharacterCount: z.number().default(0),
  /** Formula cells for which the workbook stores no result. */
  uncalculatedFormulaCount: z.number().default(0),
});

export type ConversionReport = z.input<typeof conversionReportSchema>;
