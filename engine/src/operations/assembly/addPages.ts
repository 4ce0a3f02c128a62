import { PdfDict } from "@libpdf/core";
import { toOriginRect } from "@sheaf/common/geometry/createRect";
import { fitInRect } from "@sheaf/common/geometry/fitInRect";
import type { Size } from "@sheaf/common/geometry/types";
import { MIME_TYPES } from "@sheaf/common/mimeTypes";
import type { InputInfo } from "@sheaf/common/model/files";
import { parsePageSelection } from "@sheaf/common/pages/pageRanges";
import {
  getInsertionIndex,
  type AddPagesOptions,
} from "@sheaf/common/tools/assembly/addPagesTool";
import type { CombineReport } from "@sheaf/common/tools/assembly/mergeTool";
import { embedImage } from "../../images/embedImage";
import { loadImage } from "../../images/loadImage";
import { createBlankPage, getPageSize } from "../../pdf/assembly/blankPage";
import { openSource } from "../../pdf/assembly/openSource";
import { Source, type SourcePage } from "../../pdf/assembly/Source";
import { ObjectModel } from "../../pdf/objects/ObjectModel";
import { savePdfObjects } from "../../pdf/objects/savePdfObjects";
import { parseFile } from "../../pdf/syntax/parseFile";
import { transformOperators } from "../../pdf/writing/operators";
import type { OperationInputs } from "../../worker/bindings";
import type { OperationContext } from "../../worker/OperationContext";
import { addContentPage } from "../toPdf/addContentPage";
import { writeCombination } from "./writeAssembly";

function isPdf({ mimeType }: InputInfo): boolean {
  return mimeType === MIME_TYPES.pdf;
}

/** The page has the document's paper size, turned to match the photo. */
async function createPhotoPage(
  file: InputInfo,
  paper: Size,
  context: OperationContext,
): Promise<SourcePage> {
  const pdf = ObjectModel.create();
  const image = await embedImage(pdf, await loadImage(file, context), context);
  const isTurned =
    (image.width - image.height) * (paper.width - paper.height) < 0;
  const pageSize = isTurned
    ? { width: paper.height, height: paper.width }
    : paper;
  const { x, y, w, h } = fitInRect(image, toOriginRect(pageSize));
  await addContentPage(
    pdf,
    pageSize,
    transformOperators([w, 0, 0, h, x, y], "/Photo Do\n"),
    pdf.createDict({ XObject: PdfDict.of({ Photo: image.ref }) }),
  );
  return new Source(parseFile(savePdfObjects(pdf))).getPage(0);
}

async function createNewPages(
  { blankPageCount, sourceRanges }: AddPagesOptions,
  adjacentPage: SourcePage,
  context: OperationContext,
): Promise<SourcePage[]> {
  if (context.attachments.length === 0)
    return Array.from({ length: blankPageCount }, () =>
      createBlankPage(adjacentPage),
    );

  const pages: SourcePage[] = [];
  for (const file of context.attachments) {
    if (isPdf(file)) {
      const source = await openSource(file, context);
      pages.push(
        ...parsePageSelection(sourceRanges, source.pages.length).map((index) =>
          source.getPage(index),
        ),
      );
    } else {
      pages.push(
        await createPhotoPage(file, getPageSize(adjacentPage), context),
      );
    }
  }
  return pages;
}

export async function addPages(
  [input]: OperationInputs,
  options: AddPagesOptions,
  context: OperationContext,
): Promise<CombineReport | null> {
  const mainSource = await openSource(input, context);
  const pages = [...mainSource.pages];
  const insertionIndex = getInsertionIndex(options, pages.length);
  const adjacentPage = mainSource.getPage(Math.max(insertionIndex - 1, 0));
  pages.splice(
    insertionIndex,
    0,
    ...(await createNewPages(options, adjacentPage, context)),
  );
  return writeCombination(
    { pages: pages.map((page) => ({ page })), mainSource },
    [input, ...context.attachments.filter(isPdf)],
    context,
  );
}
