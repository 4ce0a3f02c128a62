import * as z from "zod";

/** The report of every tool that removes page content. */
export const removalReportSchema = z.object({
  /** Pages that could be cleaned only by replacing them with a picture. */
  rasterizedPageIndexes: z.array(z.number()),
});

export type RemovalReport = z.infer<typeof removalReportSchema>;
