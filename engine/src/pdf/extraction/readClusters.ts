import type { Ptr } from "@embedpdf/engine-runtime";
import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import { transformPoint, transformRect } from "@sheaf/common/geometry/matrix";
import { getBounds, getUnionRect } from "@sheaf/common/geometry/rects";
import type { Point, Rect } from "@sheaf/common/geometry/types";
import { ASCENT_RATIO } from "../../structure/toWordLines";
import { getObjectMatrix, type PageObject } from "../pageObjects";
import { readFloats } from "../runtime";
import { RIGHT_TO_LEFT } from "../text/buildPageText";
import { getTextStateReader } from "../text/getTextStateReader";
import type { Glyph } from "../text/readGlyphs";
import { getDisplayMatrix, readOrigin } from "../text/readOrigin";
import type { TextPage } from "../text/TextPage";
import { findActualTextSpans } from "./findActualTextSpans";

/** In font sizes. */
const POSITION_TOLERANCE = 0.08;
/** In points. */
const BASELINE_TOLERANCE = 0.01;
const SPACE_CODE = 0x20;
const ARABIC_LETTERS = /^[\u0621-\u064a\u0671-\u06d3]{2,}$/;
/** Lam-alef and "Allah", which `readGlyphs` returns in logical order. */
const ORDERED_LIGATURE = /^(\u0644[\u0622-\u0627]|\u0627\u0644\u0644\u0647)$/;

/** Characters that are drawn as one shape: a letter, a ligature or a syllable. */
export interface Cluster {
  glyphs: [Glyph, ...Glyph[]];
  rect: Rect;
  /** The pen position, which orders letters whose ink overlaps. */
  originX: number;
  /** The pen position of the space character before it, unless PDFium only inferred one. */
  spaceX: number | null;
  hasActualText: boolean;
}

/** A space that PDFium has inferred has an empty box. */
function readSpaceX(textPage: TextPage, glyph: Glyph): number | null {
  const { runtime, pointer } = textPage;
  const index = glyph.characterIndex - 1;
  if (
    !glyph.followsSpace ||
    runtime.fn.FPDFText_GetUnicode(pointer, index) !== SPACE_CODE
  )
    return null;
  const [left, , right] = readFloats(runtime, 4, (output) =>
    runtime.fn.FPDFText_GetLooseCharBox(pointer, index, output),
  );
  return left === right ? null : readOrigin(textPage, index).x;
}

/** PDFium locates /ActualText by one object, which may be a dot. Marks are painted after their letter, or before it from right to left. */
function measureSpan(
  textPage: TextPage,
  objects: readonly PageObject[],
  text: string,
): { origin: Point; ink: Rect } {
  const toDisplay = getDisplayMatrix(textPage);
  const page = { runtime: textPage.runtime, pointer: textPage.page };
  const origins = objects.map((object) => {
    const [, , , , x, y] = getObjectMatrix(page, object);
    return transformPoint({ x, y }, toDisplay);
  });
  const baseline = origins.at(RIGHT_TO_LEFT.test(text) ? -1 : 0)!.y;
  return {
    origin: getUnionRect(
      origins.filter(({ y }) => Math.abs(y - baseline) < BASELINE_TOLERANCE),
    ),
    ink: transformRect(
      getUnionRect(objects.map(({ bounds }) => bounds)),
      toDisplay,
    ),
  };
}

/** The letters of a ligature share one box, except in a presentation form that PDFium has decomposed. */
function continuesLigature(previous: Glyph, glyph: Glyph): boolean {
  const offset = Math.abs(glyph.rect.x - previous.rect.x);
  return (
    !glyph.followsSpace &&
    offset < POSITION_TOLERANCE * glyph.fontSize &&
    ((offset === 0 && glyph.rect.w === previous.rect.w) ||
      ORDERED_LIGATURE.test(previous.text + glyph.text))
  );
}

/** PDFium reverses the letters of an Arabic ligature along with the rest of the line. */
function restoreLigatureOrder(glyphs: Glyph[]): void {
  const text = glyphs.map((glyph) => glyph.text).join("");
  if (ARABIC_LETTERS.test(text) && !ORDERED_LIGATURE.test(text))
    glyphs.reverse();
}

/** PDFium gives /ActualText only the box of its ink, so with `span`, each glyph gets a box on the baseline. */
function createCluster(
  textPage: TextPage,
  glyphs: Cluster["glyphs"],
  span: readonly PageObject[] | undefined,
): Cluster {
  const [{ characterIndex, text, fontSize }] = glyphs;
  const spaceX = readSpaceX(textPage, glyphs[0]);
  const { origin, ink } = span?.length
    ? measureSpan(textPage, span, text)
    : { origin: readOrigin(textPage, characterIndex), ink: getBounds(glyphs) };
  if (!span)
    return {
      glyphs,
      rect: ink,
      originX: origin.x,
      spaceX,
      hasActualText: false,
    };
  const { x, w } = getUnionRect([origin, ink]);
  const rect = { x, y: origin.y - ASCENT_RATIO * fontSize, w, h: fontSize };
  for (const glyph of glyphs) glyph.rect = rect;
  return { glyphs, rect, originX: origin.x, spaceX, hasActualText: true };
}

/** Groups `glyphs` into clusters, in the order in which PDFium reports them. It modifies `glyphs`. */
export function readClusters(
  textPage: TextPage,
  glyphs: readonly Glyph[],
): Cluster[] {
  const getState = getTextStateReader(textPage);
  const getObject = (glyph: Glyph): Ptr =>
    getState(glyph.characterIndex).object;
  const spans = findActualTextSpans(textPage);
  const readSpans = new Set<PageObject[]>();
  const clusters: Cluster[] = [];
  for (const group of groupConsecutive(
    glyphs,
    (previous, glyph) =>
      getObject(previous) === getObject(glyph) &&
      (spans.has(getObject(glyph)) || continuesLigature(previous, glyph)),
  )) {
    const span = spans.get(getObject(group[0]));
    if (!span && group.length > 1) restoreLigatureOrder(group);
    // PDFium repeats /ActualText for an object that it sorts after the next letter.
    if (span && readSpans.has(span)) continue;
    if (span) readSpans.add(span);
    const isLevelWord =
      group[0].angle === 0 &&
      group.every(({ followsSpace }, index) => index === 0 || !followsSpace);
    clusters.push(
      createCluster(textPage, group, isLevelWord ? span : undefined),
    );
  }
  return clusters;
}
