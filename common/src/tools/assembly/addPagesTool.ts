import * as z from "zod";
import { IMAGE_MIME_TYPES } from "../../images/imageTypes";
import { MIME_TYPES } from "../../mimeTypes";
import { defineTool } from "../ToolDefinition";
import { findPageCountIssues } from "../validateOptions";
import { ASSEMBLY_WORKER } from "./assemblyWorker";
import { checkPageNumber } from "./pageTools";

const MAX_BLANK_PAGE_COUNT = 500;
const POSITIONS = ["start", "afterPage", "end"] as const;

const optionsSchema = z.object({
  /** Applies when the Job has no attachments. */
  blankPageCount: z.int().min(1).max(MAX_BLANK_PAGE_COUNT).default(1),
  /** The pages to take from each attached PDF. */
  sourceRanges: z.string().default(""),
  position: z.enum(POSITIONS).default("end"),
  afterPage: z.int().min(1).default(1),
});

export type AddPagesOptions = z.infer<typeof optionsSchema>;

export function getInsertionIndex(
  { position, afterPage }: AddPagesOptions,
  pageCount: number,
): number {
  return { start: 0, afterPage, end: pageCount }[position];
}

/** Inserts the Job's attachments, which are PDFs and photos, or else blank pages. */
export const addPagesTool = defineTool<AddPagesOptions>({
  id: "add-pages",
  workerName: ASSEMBLY_WORKER,
  attachmentTypes: [MIME_TYPES.pdf, ...IMAGE_MIME_TYPES],
  optionsSchema,
  fields: [
    { name: "blankPageCount", kind: "integer" },
    { name: "position", kind: "segments", values: POSITIONS },
    {
      name: "afterPage",
      kind: "integer",
      isVisible: ({ position }) => position === "afterPage",
    },
  ],
  findIssues: (options, inputs) =>
    findPageCountIssues("afterPage", inputs, (pageCount) =>
      checkPageNumber(getInsertionIndex(options, pageCount), pageCount),
    ),
});
