import { getTotalBytes, type InputInfo } from "@sheaf/common/model/files";
import type { CombineReport } from "@sheaf/common/tools/assembly/mergeTool";
import { assemblePages, type Assembly } from "../../pdf/assembly/assemblePages";
import { isDynamicForm } from "../../pdf/assembly/catalog";
import { openSource } from "../../pdf/assembly/openSource";
import { writePdfFile } from "../../pdf/syntax/writePdfFile";
import type { OperationContext } from "../../worker/OperationContext";

/** Writes the Job's only output. `expectedBytes` is an estimate for the progress bar. */
export async function writeAssembly(
  assembly: Assembly,
  expectedBytes: number,
  context: OperationContext,
): Promise<void> {
  const pageCount = assembly.pages.length;
  const file = await writePdfFile(
    assemblePages(assembly),
    context,
    (writtenBytes) => {
      const writtenCount = Math.floor(
        (pageCount * writtenBytes) / expectedBytes,
      );
      context.reportProgress(Math.min(writtenCount, pageCount - 1), pageCount);
    },
  );
  context.addOutput(file, {
    extension: "pdf",
    pageCount,
  });
}

/** Writes pages of several PDFs. The output takes the first password among them, or else the first restrictions. */
export async function writeCombination(
  assembly: Assembly,
  files: readonly InputInfo[],
  context: OperationContext,
): Promise<CombineReport | null> {
  const inputs = await Promise.all(
    files.map(async (file) => ({
      ...file,
      source: await openSource(file, context),
    })),
  );
  const passwordInput = inputs.find(({ password }) => password);
  const encryption = (
    passwordInput ?? inputs.find(({ encrypted }) => encrypted)
  )?.source.file.encryption;
  await writeAssembly(
    { ...assembly, encryption },
    getTotalBytes(files),
    context,
  );

  const dynamicFormNames = inputs
    .filter(({ source }) => isDynamicForm(source))
    .map(({ name }) => name);
  const passwordFileName = (files.length > 1 && passwordInput?.name) || null;
  return passwordFileName || dynamicFormNames.length > 0
    ? { passwordFileName, dynamicFormNames }
    : null;
}
