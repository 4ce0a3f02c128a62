import {
  DocxDocument,
  fontResolver,
  type DocxTextRunInfo,
} from "@silurus/ooxml/docx";
import { isUrlAnchor } from "../../operations/toPdf/office/fieldInstructions";
import type {
  DrawnPage,
  PageLink,
} from "../../operations/toPdf/office/Drawing";
import { POINTS_PER_PIXEL } from "../../operations/toPdf/print/printStyles";
import { createLoadOptionsFactory } from "../office/createLoadOptions";
import type { ImageStore } from "../office/ImageStore";
import { startSession } from "../office/officeSession";
import { PIXEL_RATIO, recordCanvas } from "../office/recordCanvas";
import { cropItems } from "../office/textItems";
import type { PageTask } from "../PageTask";

export {
  drawNextPage,
  rasterizeText,
  takeImage,
} from "../office/officeSession";

const createLoadOptions = createLoadOptionsFactory(fontResolver, "docx.wasm");

function findLink(
  document: DocxDocument,
  { hyperlink, x, y, w, h }: DocxTextRunInfo,
): PageLink[] {
  if (!hyperlink) return [];
  const rect = { x, y, w, h };
  if (hyperlink.kind === "external")
    return [{ rect, target: { url: hyperlink.url } }];
  if (isUrlAnchor(hyperlink.ref))
    return [{ rect, target: { url: hyperlink.ref } }];
  const pageIndex = document.getBookmarkPage(hyperlink.ref);
  return pageIndex === undefined ? [] : [{ rect, target: { pageIndex } }];
}

async function drawPage(
  document: DocxDocument,
  pageIndex: number,
  images: ImageStore,
): Promise<DrawnPage> {
  const { widthPt: width, heightPt: height } = document.pageSize(pageIndex);
  const links: PageLink[] = [];
  // At one CSS pixel per point, text runs are reported in points.
  const { items, canvasWidth } = await recordCanvas(images, (canvas) =>
    document.renderPage(canvas, pageIndex, {
      width,
      dpr: PIXEL_RATIO / POINTS_PER_PIXEL,
      onTextRun: (run) => links.push(...findLink(document, run)),
    }),
  );
  const scale = width / canvasWidth;
  const crop = { x: 0, y: 0, w: canvasWidth, h: height / scale };
  return {
    width,
    height,
    links,
    layers: [
      {
        items: cropItems(items, crop),
        crop,
        matrix: [scale, 0, 0, scale, 0, 0],
      },
    ],
    remainingPageCount: document.pageCount - pageIndex - 1,
  };
}

export function openDocument(
  { buffer, locale }: { buffer: ArrayBuffer; locale: string },
  task: PageTask,
): void {
  startSession(task, async function* drawPages(images) {
    const document = await DocxDocument.load(buffer, {
      ...(await createLoadOptions(task, locale)),
      showTrackedChanges: false,
    });
    task.signal.addEventListener("abort", () => document.destroy());
    await document.waitUntilLayoutComplete();
    const [failure] = document.partFailures;
    if (failure) throw new Error(failure.message);
    for (let pageIndex = 0; pageIndex < document.pageCount; pageIndex++)
      yield await drawPage(document, pageIndex, images);
    return {};
  });
}
