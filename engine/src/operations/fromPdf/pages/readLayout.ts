import { toOriginRect } from "@sheaf/common/geometry/createRect";
import { POINTS_PER_INCH } from "@sheaf/common/geometry/lengthUnits";
import { getArea, getBounds } from "@sheaf/common/geometry/rects";
import { clamp } from "@sheaf/common/math/clamp";
import { getMedian } from "@sheaf/common/math/getMedian";
import { getSum } from "@sheaf/common/math/getSum";
import { memoize } from "../../../memoization/memoize";
import type { Raster } from "../../../messaging/Raster";
import { TEXT_OBJECT } from "../../../pdf/pageObjects";
import type { PdfDocument } from "../../../pdf/PdfDocument";
import { rasterizePage, renderPage } from "../../../pdf/rasterizePage";
import { isInMargin } from "../../../readingOrder/omitRunningText";
import { analyzePage, type PageLayout } from "../../../structure/analyzePage";
import type { Picture } from "../../../structure/DocumentModel";
import {
  findIllustrations,
  isMostlyPaper,
  THUMBNAIL_OPTIONS,
} from "../../../structure/findIllustrations";
import { coversMostOfPage } from "../../../structure/intervals";
import { needsFixedLayout } from "../../../structure/needsFixedLayout";
import type { PageContent } from "../../../structure/PageContent";
import type { TaskContext } from "../../../worker/TaskContext";
import { convertPage, type ConvertedPage } from "./convertPage";
import { encodePicture } from "./encodePicture";
import { readFixedLayout } from "./readFixedLayout";

const PIXELS_PER_POINT = {
  min: 96 / POINTS_PER_INCH,
  drawing: 200 / POINTS_PER_INCH,
  max: 300 / POINTS_PER_INCH,
};
const MAX_PICTURE_PIXELS = 4_000_000;
/** A smaller image is a logo or an icon, which JPEG would blur. */
const MIN_PHOTO_PIXELS = 100_000;
const MAX_INSET_COVERAGE = 0.85;
const MIN_SENTENCE_WORD_COUNT = 5;
const MAX_SIGN_WORD_COUNT = 15;

export interface LayoutOptions {
  includesPictures: boolean;
  allowsFixedLayout: boolean;
}

const getSeenFingerprints = memoize<PdfDocument, Set<string>>(() => new Set());

/** Whether OCR read a sign in a photo, or the labels of a chart beside the page's own text. */
function isLetteredPicture(
  { lines, images, size }: PageContent,
  thumbnail: Raster,
): boolean {
  const wordCounts = lines
    .filter(({ isRecognized }) => isRecognized)
    .map(({ words }) => words.length);
  const isInset =
    wordCounts.length < lines.length &&
    getArea(getBounds(images)) < MAX_INSET_COVERAGE * size.width * size.height;
  return isInset
    ? getMedian(wordCounts) < MIN_SENTENCE_WORD_COUNT
    : !isMostlyPaper(thumbnail) && getSum(wordCounts) <= MAX_SIGN_WORD_COUNT;
}

/** Replaces a scan's one page-sized image with the pictures in it. */
function isolateIllustrations(
  page: PageContent,
  document: PdfDocument,
  includesPictures: boolean,
): PageContent {
  const ownLines = page.lines.filter(({ isRecognized }) => !isRecognized);
  if (ownLines.length === page.lines.length) return page;
  const thumbnail = rasterizePage(document, page.pageIndex, THUMBNAIL_OPTIONS);
  if (
    includesPictures &&
    page.images.length > 0 &&
    isLetteredPicture(page, thumbnail)
  )
    return { ...page, lines: ownLines };
  const hash = page.images.map((image) => image.hash).join();
  const images = findIllustrations(thumbnail, page).map((rect) => ({
    rect,
    hash,
    pixelsPerPoint: PIXELS_PER_POINT.drawing,
  }));
  return { ...page, images, curves: [] };
}

/** Keeps a background, or a logo in the margin, only where it first appears. */
export function omitRepeatedPictures(
  layout: PageLayout,
  seenFingerprints: Set<string>,
): PageLayout {
  const { size } = layout;
  const bounds = toOriginRect(size);
  const pictures = layout.pictures.filter(
    (picture) =>
      !seenFingerprints.has(picture.fingerprint) ||
      !(
        isInMargin(picture, { bounds }) || coversMostOfPage(picture.rect, size)
      ),
  );
  for (const { fingerprint } of pictures) seenFingerprints.add(fingerprint);
  return { ...layout, pictures };
}

async function renderPicture(
  picture: Picture,
  document: PdfDocument,
  pageIndex: number,
): Promise<Picture> {
  const isPhoto = picture.pixelsPerPoint !== null && picture.text === "";
  const raster = await renderPage(document, pageIndex, {
    region: picture.rect,
    pixelsPerPoint: clamp(
      picture.pixelsPerPoint ?? 0,
      isPhoto ? PIXELS_PER_POINT.min : PIXELS_PER_POINT.drawing,
      PIXELS_PER_POINT.max,
    ),
    maxPixelCount: MAX_PICTURE_PIXELS,
    isDrawn:
      picture.text === "" ? ({ type }) => type !== TEXT_OBJECT : undefined,
  });
  const extension =
    isPhoto && raster.width * raster.height >= MIN_PHOTO_PIXELS ? "jpg" : "png";
  return {
    ...picture,
    encoded: await encodePicture(raster, extension),
  };
}

export function readLayout(
  document: PdfDocument,
  pageIndex: number,
  context: TaskContext,
  { includesPictures, allowsFixedLayout }: LayoutOptions,
): Promise<ConvertedPage<PageLayout>> {
  return convertPage(document, pageIndex, context, async (page) => {
    const analysis = analyzePage(
      isolateIllustrations(page, document, includesPictures),
    );
    if (allowsFixedLayout && needsFixedLayout(page, analysis))
      return {
        ...analysis,
        phrases: [],
        overlays: [],
        tables: [],
        pictures: [],
        fixedLayout: await readFixedLayout(page, document),
      };
    const layout = omitRepeatedPictures(
      analysis,
      getSeenFingerprints(document),
    );
    if (!includesPictures) return layout;
    const renderings = layout.pictures.map((picture) =>
      renderPicture(picture, document, pageIndex),
    );
    return { ...layout, pictures: await Promise.all(renderings) };
  });
}
