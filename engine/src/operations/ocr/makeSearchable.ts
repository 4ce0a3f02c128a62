import { parsePageSelection } from "@sheaf/common/pages/pageRanges";
import { getFontAssetName } from "@sheaf/common/text/textStyle";
import type {
  OcrOptions,
  OcrReport,
} from "@sheaf/common/tools/reading/readingTools";
import { getRecognizedWords } from "../../ocr/Recognition";
import { recognizePages } from "../../ocr/recognizePages";
import { openPdfObjects } from "../../pdf/objects/openPdfObjects";
import { writeAppendedOutput } from "../../pdf/objects/savePdfObjects";
import { getOpenDocument } from "../../pdf/PdfDocument";
import { isScannedPage } from "../../pdf/text/isScannedPage";
import { withReadableTextPage } from "../../pdf/text/TextPage";
import { loadFont } from "../../text/Font";
import type { OperationInputs } from "../../worker/bindings";
import type { OperationContext } from "../../worker/OperationContext";
import { TextLayerWriter } from "./TextLayerWriter";

export async function makeSearchable(
  [input]: OperationInputs,
  { language, pageRanges }: OcrOptions,
  context: OperationContext,
): Promise<OcrReport> {
  const document = await getOpenDocument(input, context);
  // Opened first, so that a file that cannot be saved fails before the slow part.
  const pdf = await openPdfObjects(input, context);
  const selectedIndexes = parsePageSelection(pageRanges, document.pageCount);
  const scannedIndexes = selectedIndexes
    .filter((pageIndex) =>
      withReadableTextPage(document, pageIndex, isScannedPage),
    )
    .sort((first, second) => first - second);
  const [recognitions, font] = await Promise.all([
    recognizePages(document, scannedIndexes, language, context),
    loadFont({ assetName: getFontAssetName({ fontFamily: "sans" }) }),
  ]);

  const pages = pdf.getPages();
  const writer = new TextLayerWriter(pdf, font);
  const recognized = recognitions.filter(
    ({ paragraphs }) => paragraphs.length > 0,
  );
  for (const { pageIndex, paragraphs } of recognized) {
    const page = pages[pageIndex];
    if (page) writer.addTextLayer(page.dict, paragraphs);
  }
  writer.embedFont();
  await writeAppendedOutput(pdf, input, context);

  return {
    wordCount: getRecognizedWords(recognized.flatMap((page) => page.paragraphs))
      .length,
    recognizedPageCount: recognized.length,
    skippedPageCount: selectedIndexes.length - scannedIndexes.length,
    doubtfulPageIndexes: recognitions
      .filter((page) => page.isDoubtful)
      .map((page) => page.pageIndex),
  };
}
