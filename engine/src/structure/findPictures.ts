import { WHITE } from "@sheaf/common/color/namedColors";
import { toOriginRect } from "@sheaf/common/geometry/createRect";
import {
  containsCenter,
  containsRect,
  getArea,
  getBounds,
  inflateRect,
  intersectRects,
} from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import { getSum } from "@sheaf/common/math/getSum";
import { clusterByDistance, type Cluster } from "./clusterByDistance";
import type { Picture, Table } from "./DocumentModel";
import { coversMostOfPage } from "./intervals";
import type { PageContent, PlacedImage } from "./PageContent";
import { isProse, type Phrase } from "./phrases";

/** In points. */
const MAX_TILE_GAP = 1;
const MAX_SHAPE_GAP = 10;
const MIN_IMAGE_SIDE = 10;
const MIN_DRAWING_SIDE = 20;
const MAX_ICON_SIDE = 72;
const MIN_ICON_MARGIN = 2;
/** A shape with more text on it is a panel behind that text. */
const MAX_LABEL_COVERAGE = 0.18;
const MAX_PROSE_LABEL_COUNT = 1;
const MIN_BAR_COUNT = 4;
const BOX_EDGE_COUNT = 4;
const MAX_COVER_WORD_COUNT = 50;

interface Part {
  kind: "image" | "curve" | "fill" | "ruling";
  rect: Rect;
  image?: PlacedImage;
}

function getShorterSide({ w, h }: Rect): number {
  return Math.min(w, h);
}

function findLabels(rect: Rect, phrases: readonly Phrase[]): Phrase[] {
  const surroundings = inflateRect(rect, MAX_SHAPE_GAP);
  return phrases.filter((phrase) =>
    containsCenter(isProse(phrase) ? rect : surroundings, phrase.rect),
  );
}

function isCoveredByText(rect: Rect, labels: readonly Phrase[]): boolean {
  const overlaps = labels.flatMap(
    (label) => intersectRects(rect, label.rect) ?? [],
  );
  return getSum(overlaps.map(getArea)) > MAX_LABEL_COVERAGE * getArea(rect);
}

function isBehindText(rect: Rect, labels: readonly Phrase[]): boolean {
  return (
    labels.filter(isProse).length > MAX_PROSE_LABEL_COUNT ||
    isCoveredByText(rect, labels)
  );
}

/** Whether a small tile has more straight lines on it than a check box has. */
function isLineIcon(rect: Rect, parts: readonly Part[]): boolean {
  const rulings = parts.filter(({ kind }) => kind === "ruling");
  return (
    Math.max(rect.w, rect.h) <= MAX_ICON_SIDE &&
    rulings.length > BOX_EDGE_COUNT &&
    parts.some(
      (tile) =>
        tile.kind === "fill" &&
        containsRect(
          inflateRect(tile.rect, -MIN_ICON_MARGIN),
          getBounds(rulings),
        ),
    )
  );
}

/** Whether some shapes are there for their own sake, and do not just frame text. */
function isDrawing(
  { rect, items }: Cluster<Part>,
  labels: readonly Phrase[],
): boolean {
  const unlabeledShapes = items.filter(
    (part) => !labels.some((label) => containsCenter(part.rect, label.rect)),
  );
  const barAreas = new Set(
    unlabeledShapes
      .filter(({ kind }) => kind === "fill")
      .map((bar) => Math.round(getArea(bar.rect))),
  );
  const curves = unlabeledShapes.filter(({ kind }) => kind === "curve");
  const hasArtwork =
    curves.length > 0 && getArea(getBounds(curves)) >= getArea(rect) / 10;
  return (
    getShorterSide(rect) >= MIN_DRAWING_SIDE &&
    (hasArtwork ||
      barAreas.size >= MIN_BAR_COUNT ||
      isLineIcon(rect, unlabeledShapes)) &&
    !isBehindText(rect, labels)
  );
}

/** Whether an image is the paper that a page of text is printed on, or the scan that its text was read from. */
function isTextBackground(rect: Rect, { lines }: PageContent): boolean {
  const words = lines
    .flatMap((line) => line.words)
    .filter((word) => containsCenter(rect, word.rect));
  return words.length > MAX_COVER_WORD_COUNT;
}

function toPicture(
  parts: readonly Part[],
  labels: readonly Phrase[],
  pageRect: Rect,
): Picture {
  const images = parts.flatMap(({ image }) => image ?? []);
  const bounds = getBounds([...parts, ...labels]);
  const text = labels.map((label) => label.text).join(" ");
  const checksum = getSum(
    parts.map(({ rect }) => rect.x + rect.y + getArea(rect)),
  );
  return {
    kind: "picture",
    rect: intersectRects(bounds, pageRect) ?? bounds,
    text,
    pixelsPerPoint:
      images.length > 0
        ? Math.max(...images.map((image) => image.pixelsPerPoint))
        : null,
    fingerprint: [checksum, text, ...images.map(({ hash }) => hash)].join(),
  };
}

function listShapes(
  page: PageContent,
  phrases: readonly Phrase[],
  tables: readonly Table[],
): Part[] {
  const prose = phrases.filter(isProse);
  return [
    ...page.curves.map((rect): Part => ({ kind: "curve", rect })),
    ...page.fills
      .filter(({ color }) => color !== WHITE)
      .map(({ rect }): Part => ({ kind: "fill", rect })),
    ...page.rulings.map((rect): Part => ({ kind: "ruling", rect })),
  ].filter(
    ({ rect }) =>
      (!coversMostOfPage(rect, page.size) || phrases.length === 0) &&
      !tables.some((table) =>
        containsCenter(inflateRect(table.rect, MAX_SHAPE_GAP), rect),
      ) &&
      !prose.some(
        (phrase) =>
          containsCenter(rect, phrase.rect) ||
          containsCenter(inflateRect(phrase.rect, 2), rect),
      ),
  );
}

/** Finds drawings and photos, and returns the phrases that are not a drawing's labels. */
export function findPictures(
  page: PageContent,
  pagePhrases: readonly Phrase[],
  tables: readonly Table[],
): { pictures: Picture[]; phrases: Phrase[] } {
  const pageRect = toOriginRect(page.size);
  const pictures: Picture[] = [];
  let phrases = [...pagePhrases];
  let images = page.images.map((image): Part => ({
    kind: "image",
    rect: image.rect,
    image,
  }));

  const isInset = ({ rect }: Part): boolean =>
    !coversMostOfPage(rect, page.size);

  for (const cluster of clusterByDistance(
    [...listShapes(page, phrases, tables), ...images.filter(isInset)],
    MAX_SHAPE_GAP,
  )) {
    const labels = findLabels(cluster.rect, phrases);
    if (
      !isDrawing(cluster, labels) ||
      tables.some(({ rect }) => containsCenter(cluster.rect, rect))
    )
      continue;
    pictures.push(toPicture(cluster.items, labels, pageRect));
    phrases = phrases.filter((phrase) => !labels.includes(phrase));
    images = images.filter((image) => !cluster.items.includes(image));
  }

  // Clustered apart, or a background would merge with the photos on it.
  const backgrounds = images.filter(
    (image) => !isInset(image) && !isTextBackground(image.rect, page),
  );
  for (const layer of [backgrounds, images.filter(isInset)])
    for (const { rect, items } of clusterByDistance(layer, MAX_TILE_GAP))
      if (
        getShorterSide(rect) >= MIN_IMAGE_SIDE &&
        !isCoveredByText(
          rect,
          phrases.filter((phrase) => containsCenter(rect, phrase.rect)),
        )
      )
        pictures.push(toPicture(items, [], pageRect));
  return { pictures, phrases };
}
