import type { Comparison, Versions } from "@sheaf/common/compare/Comparison";
import { ToolError } from "@sheaf/common/errors/ToolError";
import type { InputInfo } from "@sheaf/common/model/files";
import type { CompareReport } from "@sheaf/common/tools/layout/compareTool";
import { openPdfObjects } from "../../pdf/objects/openPdfObjects";
import { writeRewrittenOutput } from "../../pdf/objects/savePdfObjects";
import { getOpenDocument } from "../../pdf/PdfDocument";
import type { OperationInputs } from "../../worker/bindings";
import type { OperationContext } from "../../worker/OperationContext";
import type { TaskContext } from "../../worker/TaskContext";
import { assertHasRealPages } from "../layout/assertHasRealPages";
import { Comparer, type FileSummary, type ProgressListener } from "./Comparer";
import { readComparedFields } from "./diffFields";
import { createReport } from "./report/createReport";
import { fingerprintPages } from "./fingerprintPages";

const PROGRESS_INTERVAL_MS = 150;

function toVersions([
  original,
  revised,
]: readonly InputInfo[]): Versions<InputInfo> {
  if (!original || !revised)
    throw new ToolError("TOO_FEW_INPUTS", "comparison needs 2 files", {
      minimum: 2,
    });
  return { original, revised };
}

async function compareFiles(
  files: Versions<InputInfo>,
  context: TaskContext,
  onProgress: ProgressListener,
): Promise<Comparison> {
  const [original, revised] = await Promise.all([
    getOpenDocument(files.original, context),
    getOpenDocument(files.revised, context),
  ]);
  async function readSummary(file: InputInfo): Promise<FileSummary> {
    const pdf = await openPdfObjects(file, context);
    assertHasRealPages(pdf);
    return {
      fingerprints: fingerprintPages(pdf),
      fields: readComparedFields(pdf),
    };
  }
  return new Comparer({ original, revised }, onProgress).compareDocuments({
    original: await readSummary(files.original),
    revised: await readSummary(files.revised),
  });
}

/** The progress call rejects once the query is cancelled, which ends the work. */
export function answerCompareQuery(
  file: InputInfo,
  _params: unknown,
  context: TaskContext,
  attachments: readonly InputInfo[],
): Promise<Comparison> {
  let lastReportTime = 0;
  return compareFiles(
    toVersions([file, ...attachments]),
    context,
    async (completedCount, totalCount) => {
      if (performance.now() - lastReportTime < PROGRESS_INTERVAL_MS) return;
      await context.callHost("reportProgress", {
        step: "processing",
        completedCount,
        totalCount,
      });
      lastReportTime = performance.now();
    },
  );
}

export async function writeComparisonReport(
  inputs: OperationInputs,
  _options: unknown,
  context: OperationContext,
): Promise<CompareReport> {
  const files = toVersions(inputs);
  const comparison = await compareFiles(
    files,
    context,
    (completedCount, totalCount) =>
      context.reportProgress(completedCount, totalCount),
  );
  await writeRewrittenOutput(
    await createReport(comparison, files, context),
    context,
    { inputIndex: 1 },
  );
  return { changeCount: comparison.changes.length };
}
