import { ToolError } from "@sheaf/common/errors/ToolError";
import type { OcrLanguageChoice } from "@sheaf/common/text/ocrLanguages";
import type { ImageTextReport } from "@sheaf/common/tools/images/imageTools";
import { decodeImage } from "../../images/decodeImage";
import { loadImage } from "../../images/loadImage";
import { flattenOnWhite } from "../../images/rasters";
import type { RecognizedParagraph } from "../../ocr/Recognition";
import { recognizeRaster } from "../../ocr/recognizeRaster";
import type { OperationInputs } from "../../worker/bindings";
import type { OperationContext } from "../../worker/OperationContext";

function formatParagraph({ lines }: RecognizedParagraph): string {
  return lines
    .map(({ words }) => `${words.map(({ text }) => text).join(" ")}\n`)
    .join("");
}

export async function recognizeImage(
  [input]: OperationInputs,
  { language }: { language: OcrLanguageChoice },
  context: OperationContext,
): Promise<ImageTextReport> {
  const raster = await decodeImage(
    await loadImage(input, context),
    {},
    context,
  );
  const { paragraphs, isDoubtful } = await recognizeRaster(
    flattenOnWhite(raster),
    language,
    context,
  );
  const text = paragraphs.map(formatParagraph).join("\n");
  if (!text.trim())
    throw new ToolError("IMAGE_HAS_NO_TEXT", "recognition found no words");
  await context.writeOutput(new TextEncoder().encode(text), {
    extension: "txt",
  });
  return { isDoubtful };
}
