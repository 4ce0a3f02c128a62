import type { Ptr } from "@embedpdf/engine-runtime";
import { appendToGroup } from "@sheaf/common/collections/appendToGroup";
import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import { transformPoint, transformRect } from "@sheaf/common/geometry/matrix";
import { getPdfToDisplayMatrix } from "@sheaf/common/geometry/pageTransform";
import { getBounds, getUnionRect } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import { ASCENT_RATIO } from "../../structure/toWordLines";
import {
  filterLeafObjects,
  getObjectMatrix,
  TEXT_OBJECT,
  type PageObject,
} from "../pageObjects";
import { readOutputs } from "../readOutputs";
import { readFloats } from "../runtime";
import { RIGHT_TO_LEFT } from "../text/buildPageText";
import { getTextStateReader } from "../text/getTextStateReader";
import type { Glyph } from "../text/readGlyphs";
import type { TextPage } from "../text/TextPage";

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

function findActualTextMark(
  { runtime: { fn } }: TextPage,
  object: Ptr,
): Ptr | undefined {
  return Array.from({ length: fn.FPDFPageObj_CountMarks(object) }, (_, index) =>
    fn.FPDFPageObj_GetMark(object, index),
  ).find((mark) => fn.FPDFPageObjMark_GetParamValueType(mark, "ActualText"));
}

/** Returns, for each text object that has /ActualText, all the objects that share it, in paint order. */
function findSpans(textPage: TextPage): Map<Ptr, PageObject[]> {
  const marks = new Map<Ptr, Ptr>();
  const objects = filterLeafObjects(
    { runtime: textPage.runtime, pointer: textPage.page },
    (type, pointer) => {
      const mark =
        type === TEXT_OBJECT && findActualTextMark(textPage, pointer);
      if (mark) marks.set(pointer, mark);
      return marks.has(pointer);
    },
  );
  const objectsByMark = new Map<Ptr, PageObject[]>();
  for (const object of objects)
    appendToGroup(objectsByMark, marks.get(object.pointer)!, object);
  return new Map(
    [...marks].map(([pointer, mark]) => [pointer, objectsByMark.get(mark)!]),
  );
}

/** PDFium gives /ActualText the ink of one object, which may be a dot. Marks are painted after their letter, or before it from right to left. */
function measureSpan(
  { runtime, page, geometry }: TextPage,
  objects: readonly PageObject[],
  { text, fontSize }: Glyph,
): Pick<Cluster, "rect" | "originX"> {
  const toDisplay = getPdfToDisplayMatrix(geometry);
  const origins = objects.map((object) => {
    const [, , , , x, y] = getObjectMatrix({ runtime, pointer: page }, object);
    return transformPoint({ x, y }, toDisplay);
  });
  const baseline = origins.at(RIGHT_TO_LEFT.test(text) ? -1 : 0)!.y;
  const pen = getUnionRect(
    origins.filter(({ y }) => Math.abs(y - baseline) < BASELINE_TOLERANCE),
  );
  const { x, w } = getUnionRect([
    pen,
    ...objects.map(({ bounds }) => transformRect(bounds, toDisplay)),
  ]);
  return {
    rect: { x, y: baseline - ASCENT_RATIO * fontSize, w, h: fontSize },
    originX: pen.x,
  };
}

function readOriginX(
  { runtime, pointer, geometry }: TextPage,
  characterIndex: number,
): number {
  const [x = 0, y = 0] = readOutputs(runtime, "f64", 2, (getPointer) =>
    runtime.fn.FPDFText_GetCharOrigin(
      pointer,
      characterIndex,
      getPointer(0),
      getPointer(1),
    ),
  );
  return transformPoint({ x, y }, getPdfToDisplayMatrix(geometry)).x;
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
  return left === right ? null : readOriginX(textPage, index);
}

/** The letters of a ligature share one box, except in a presentation form that PDFium has decomposed. */
function continuesLigature(previous: Glyph, glyph: Glyph): boolean {
  const offset = Math.abs(glyph.rect.x - previous.rect.x);
  return ORDERED_LIGATURE.test(previous.text + glyph.text)
    ? offset < POSITION_TOLERANCE * glyph.fontSize
    : offset === 0 && glyph.rect.w === previous.rect.w;
}

/** PDFium reverses the letters of an Arabic ligature along with the rest of the line. */
function restoreLigatureOrder(glyphs: Glyph[]): void {
  const text = glyphs.map((glyph) => glyph.text).join("");
  if (ARABIC_LETTERS.test(text) && !ORDERED_LIGATURE.test(text))
    glyphs.reverse();
}

/** Groups `glyphs` into clusters, in the order in which PDFium reports them. It modifies `glyphs`. */
export function readClusters(
  textPage: TextPage,
  glyphs: readonly Glyph[],
): Cluster[] {
  const getState = getTextStateReader(textPage);
  const getObject = (glyph: Glyph): Ptr =>
    getState(glyph.characterIndex).object;
  const spans = findSpans(textPage);
  const readSpans = new Set<PageObject[]>();
  return groupConsecutive(
    glyphs,
    (previous, glyph) =>
      getObject(previous) === getObject(glyph) &&
      (spans.has(getObject(glyph)) ||
        (!glyph.followsSpace && continuesLigature(previous, glyph))),
  ).flatMap((group): Cluster[] => {
    const span = spans.get(getObject(group[0]));
    const hasSpace = group.slice(1).some(({ followsSpace }) => followsSpace);
    const spaceX = readSpaceX(textPage, group[0]);
    if (!span) restoreLigatureOrder(group);
    if (!span || hasSpace || group[0].angle !== 0)
      return [
        {
          glyphs: group,
          rect: getBounds(group),
          originX: readOriginX(textPage, group[0].characterIndex),
          spaceX,
          hasActualText: false,
        },
      ];
    // PDFium repeats /ActualText for an object that it sorts after the next letter.
    if (readSpans.has(span)) return [];
    readSpans.add(span);
    const placement = measureSpan(textPage, span, group[0]);
    for (const glyph of group) glyph.rect = placement.rect;
    return [{ ...placement, glyphs: group, spaceX, hasActualText: true }];
  });
}
