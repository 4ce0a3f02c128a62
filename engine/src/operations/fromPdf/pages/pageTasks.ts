import { assertHasContent } from "../../../pdf/extraction/readPageContent";
import { redrawStaleFields } from "../../../pdf/getDisplayDocument";
import { PdfDocument } from "../../../pdf/PdfDocument";
import type { TaskContext } from "../../../worker/TaskContext";
import { readLayout } from "./readLayout";
import { readSlide } from "./readSlide";
import { writePageImage } from "./writePageImage";

/** The work on one page that any worker can do. */
const PAGE_TASKS = { readLayout, readSlide, writePageImage };

export type PageTaskName = keyof typeof PAGE_TASKS;
export type PageTaskOptions<Name extends PageTaskName> = Parameters<
  (typeof PAGE_TASKS)[Name]
>[3];
export type PageTaskResult<Name extends PageTaskName> = Awaited<
  ReturnType<(typeof PAGE_TASKS)[Name]>
>;

// A worker converts one file and ends with its Job. The tasks modify this private copy.
let document: PdfDocument | undefined;

export async function openDocument({
  buffer,
  password,
}: {
  buffer: ArrayBuffer;
  password: string | null;
}): Promise<void> {
  document = await PdfDocument.open(new Uint8Array(buffer), password);
  assertHasContent(document);
  await redrawStaleFields(document);
}

export function runPageTask(
  {
    taskName,
    pageIndex,
    options,
  }: { taskName: PageTaskName; pageIndex: number; options: unknown },
  context: TaskContext,
): Promise<unknown> {
  if (!document) throw new Error("runPageTask was called before openDocument");
  return PAGE_TASKS[taskName](document, pageIndex, context, options as never);
}
