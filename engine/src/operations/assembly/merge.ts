import type { CombineReport } from "@sheaf/common/tools/assembly/mergeTool";
import { openSource } from "../../pdf/assembly/openSource";
import type { OperationInputs } from "../../worker/bindings";
import type { OperationContext } from "../../worker/OperationContext";
import { writeCombination } from "./writeAssembly";

export async function mergeFiles(
  inputs: OperationInputs,
  _options: unknown,
  context: OperationContext,
): Promise<CombineReport | null> {
  const sources = await Promise.all(
    inputs.map((input) => openSource(input, context)),
  );
  const pages = sources
    .flatMap((source) => source.pages)
    .map((page) => ({ page }));
  return writeCombination(
    { pages, mainSource: await openSource(inputs[0], context) },
    inputs,
    context,
  );
}
