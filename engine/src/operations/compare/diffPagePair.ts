import {
  mapVersions,
  VERSIONS,
  type Change,
  type Versions,
} from "@sheaf/common/compare/Comparison";
import { inflateRect, scaleRect } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import type { PdfDocument } from "../../pdf/PdfDocument";
import { rasterizePage } from "../../pdf/rasterizePage";
import { joinWords, type ComparedPage, type Line } from "./ComparedPage";
import { diffPixels } from "./diffPixels";
import { listWordChanges, matchWords } from "./diffWords";
import { estimateShift } from "./imageSimilarity";
import { toPixelImage, type PixelImage } from "./PixelImage";

/** About 140 dpi on A4, at which a changed digit of 9-point text still shows. */
const RASTER_WIDTH = 1150;
/** Anti-aliasing makes any change show in the exact pixel values at this size. */
const THUMBNAIL_WIDTH = 300;
const MAX_PIXEL_COUNT = 4_000_000;
const MASK_PADDING = 2;
/** With more lines than this out of place, pictures and rules have moved with the text. */
const MAX_MOVED_LINE_FRACTION = 0.25;
const MAX_MOVED_LINE_COUNT = 6;
const NUMBERS = /\d+/g;

type Pages = Versions<ComparedPage>;
type Documents = Versions<PdfDocument>;

/** Whether the margins differ only as "Page 4 of 9" and "Page 5 of 10" do after an insertion. */
function isRenumbered(pages: Pages, documents: Documents): boolean {
  const texts = mapVersions((version) => joinWords(pages[version].marginWords));
  if (
    texts.original.replace(NUMBERS, "0") !== texts.revised.replace(NUMBERS, "0")
  )
    return false;
  const expectedDifferences = [
    0,
    pages.revised.pageIndex - pages.original.pageIndex,
    documents.revised.pageCount - documents.original.pageCount,
  ].map(BigInt);
  const { original, revised } = mapVersions((version) =>
    (texts[version].match(NUMBERS) ?? []).map(BigInt),
  );
  return revised.every((number, index) =>
    expectedDifferences.includes(number - (original[index] ?? 0n)),
  );
}

export function diffMargins(pages: Pages, documents: Documents): Change[] {
  if (isRenumbered(pages, documents)) return [];
  const words = mapVersions((version) => pages[version].marginWords);
  const anchors = mapVersions((version) => ({
    pageIndex: pages[version].pageIndex,
    rect: pages[version].rect,
  }));
  return listWordChanges(words, matchWords(words), anchors);
}

/** Returns the lines of both pages that the other page lacks, where `getKey` defines equality. */
function findUnsharedLines(
  pages: Pages,
  getKey: (line: Line) => string,
): Line[] {
  const keys = mapVersions(
    (version) => new Set(pages[version].lines.map(getKey)),
  );
  return VERSIONS.flatMap((version) => pages[version].lines).filter(
    (line) =>
      !keys.original.has(getKey(line)) || !keys.revised.has(getKey(line)),
  );
}

/** Returns the areas that the text comparison accounts for, or null if it accounts for the whole page. */
function findMasks(pages: Pages, hasTextChanges: boolean): Rect[] | null {
  const lines = hasTextChanges
    ? findUnsharedLines(
        pages,
        ({ text, rect }) =>
          `${Math.round(rect.x)} ${Math.round(rect.y)} ${text}`,
      )
    : findUnsharedLines(pages, ({ text }) => text).filter(({ words: [word] }) =>
        VERSIONS.some(
          (version) => word && pages[version].marginWords.includes(word),
        ),
      );
  const lineCount = pages.original.lines.length + pages.revised.lines.length;
  const hasReflowed =
    lines.length >
    Math.max(MAX_MOVED_LINE_COUNT, lineCount * MAX_MOVED_LINE_FRACTION);
  return hasReflowed
    ? null
    : lines.map(({ rect }) => inflateRect(rect, MASK_PADDING));
}

function renderPages(
  pages: Pages,
  documents: Documents,
  pixelWidth: number,
): Versions<PixelImage> {
  return mapVersions((version) => {
    const { pageIndex, rect } = pages[version];
    const options = {
      pixelsPerPoint: pixelWidth / rect.w,
      maxPixelCount: MAX_PIXEL_COUNT,
    };
    return toPixelImage(rasterizePage(documents[version], pageIndex, options));
  });
}

function areIdentical({ original, revised }: Versions<PixelImage>): boolean {
  return (
    original.height === revised.height &&
    original.pixels.every((pixel, index) => pixel === revised.pixels[index])
  );
}

function listChangedRects(pages: Pages, changes: readonly Change[]): Rect[] {
  return VERSIONS.flatMap((version) =>
    changes
      .flatMap((change) => change[version].areas)
      .filter(({ pageIndex }) => pageIndex === pages[version].pageIndex)
      .map(({ rect }) => inflateRect(rect, MASK_PADDING)),
  );
}

/** Finds what text and `fieldChanges` cannot show: scans, pictures, styles and annotations. */
export function diffAppearance(
  pages: Pages,
  documents: Documents,
  hasTextChanges: boolean,
  fieldChanges: readonly Change[],
): Change[] {
  const masks = findMasks(pages, hasTextChanges);
  if (!masks) return [];
  if (
    masks.length === 0 &&
    areIdentical(renderPages(pages, documents, THUMBNAIL_WIDTH))
  )
    return [];
  const images = renderPages(pages, documents, RASTER_WIDTH);
  const scales = mapVersions(
    (version) => images[version].width / pages[version].rect.w,
  );
  const isScan = VERSIONS.every((version) => pages[version].lines.length === 0);
  const shift = isScan ? estimateShift(images) : { x: 0, y: 0 };
  const pixelMasks = [...masks, ...listChangedRects(pages, fieldChanges)].map(
    (mask) => scaleRect(mask, scales.original),
  );

  return diffPixels(images, pixelMasks, isScan ? shift : null).map((rect) => {
    const pixelRects = {
      original: rect,
      revised: { ...rect, x: rect.x + shift.x, y: rect.y + shift.y },
    };
    const sides = mapVersions((version) => {
      const area = {
        pageIndex: pages[version].pageIndex,
        rect: scaleRect(pixelRects[version], 1 / scales[version]),
      };
      return { text: "", areas: [area], anchor: area };
    });
    return { kind: "visual", ...sides };
  });
}
