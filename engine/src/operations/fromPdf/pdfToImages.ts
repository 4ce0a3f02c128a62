import type {
  PageImageFormat,
  PageImageOptions,
} from "@sheaf/common/tools/fromPdf/fromPdfTools";
import type { OperationInputs } from "../../worker/bindings";
import type { OperationContext } from "../../worker/OperationContext";
import { mapPages } from "./pages/mapPages";

export async function convertToImages(
  format: PageImageFormat,
  [input]: OperationInputs,
  { dpi, pageRanges }: PageImageOptions,
  context: OperationContext,
): Promise<void> {
  const outputs = await mapPages(
    "writePageImage",
    { format, dpi },
    input,
    pageRanges,
    context,
  );
  for (const { file, ...properties } of outputs)
    context.addOutput(file, properties);
}
