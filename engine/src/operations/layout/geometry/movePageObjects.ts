import {
  PdfArray,
  PdfDict,
  PdfName,
  PdfNull,
  PdfNumber,
  type PdfObject,
  type PdfRef,
} from "@libpdf/core";
import { transformPoint, type Matrix } from "@sheaf/common/geometry/matrix";
import type { PdfBox } from "@sheaf/common/geometry/pageTransform";
import {
  listAnnotations,
  readAnnotations,
} from "../../../pdf/annotations/readAnnotations";
import type { ObjectModel } from "../../../pdf/objects/ObjectModel";
import {
  getResolver,
  pickEntries,
  resolveObject,
} from "../../../pdf/objects/readObjects";
import {
  hideIfCropped,
  transformAnnotation,
  transformBox,
} from "./transformAnnotation";

/** The keys that lead from the catalog, a bookmark, a name tree, a link or an action to a destination. */
const DESTINATION_PATH_KEYS = [
  "Outlines",
  "OpenAction",
  "Dests",
  "Names",
  "Kids",
  "First",
  "Next",
  "A",
  "D",
  "Dest",
];

/** The fit types that name a position on one axis, each with that of the other axis. */
const PERPENDICULAR_FIT_TYPES = new Map([
  ["FitH", "FitV"],
  ["FitV", "FitH"],
  ["FitBH", "FitBV"],
  ["FitBV", "FitBH"],
]);

export interface PageMove {
  /** From the page's old PDF space to its new one. */
  matrix: Matrix;
  /** What was visible before the move. */
  cropBox: PdfBox;
  /** The page that now shows the content, if it is another one. */
  targetRef?: PdfRef;
}

/** Null stands for "unchanged" in a destination. */
type Operands = (number | null)[];

function swapsAxes([a, b]: Matrix): boolean {
  return Math.abs(b) > Math.abs(a);
}

function transformPosition(
  [x = null, y = null]: Operands,
  matrix: Matrix,
): Operands {
  const point = transformPoint({ x: x ?? 0, y: y ?? 0 }, matrix);
  const [sourceOfX, sourceOfY] = swapsAxes(matrix) ? [y, x] : [x, y];
  return [
    sourceOfX === null ? null : point.x,
    sourceOfY === null ? null : point.y,
  ];
}

/** Returns the leading operands that are coordinates, transformed. */
function transformOperands(
  fitType: string,
  operands: Operands,
  matrix: Matrix,
): Operands {
  const [first = null] = operands;
  if (fitType === "XYZ") return transformPosition(operands, matrix);
  if (PERPENDICULAR_FIT_TYPES.has(fitType)) {
    const position = fitType.endsWith("H") ? [null, first] : [first, null];
    return transformPosition(position, matrix).filter(
      (value) => value !== null,
    );
  }
  if (fitType !== "FitR") return [];
  return transformBox(operands.map(Number), matrix);
}

function moveDestination(
  pdf: ObjectModel,
  destination: PdfArray,
  moves: ReadonlyMap<PdfDict, PageMove>,
): void {
  const [page, fitType, ...values] = destination
    .toArray()
    .map((item) => resolveObject(pdf, item));
  // Some producers write a page index where the format asks for a reference.
  const pageDict =
    page instanceof PdfNumber ? pdf.getPage(page.value)?.dict : page;
  const move = pageDict instanceof PdfDict && moves.get(pageDict);
  if (!move || !(fitType instanceof PdfName)) return;
  if (move.targetRef) destination.set(0, move.targetRef);
  const perpendicularType = PERPENDICULAR_FIT_TYPES.get(fitType.value);
  if (perpendicularType && swapsAxes(move.matrix))
    destination.set(1, PdfName.of(perpendicularType));
  const operands = values.map((value) =>
    value instanceof PdfNumber ? value.value : null,
  );
  transformOperands(fitType.value, operands, move.matrix).forEach(
    (operand, index) =>
      destination.set(
        2 + index,
        operand === null ? PdfNull.instance : PdfNumber.of(operand),
      ),
  );
}

function findDestinations(pdf: ObjectModel): PdfArray[] {
  const catalog = pdf.getCatalog();
  const destinationsByName = catalog.getDict("Dests", getResolver(pdf));
  const objects = new Set<PdfObject | undefined>([
    catalog,
    ...listAnnotations(pdf),
  ]);
  const destinations: PdfArray[] = [];
  for (const object of objects) {
    if (object instanceof PdfDict) {
      const entries =
        object === destinationsByName
          ? object
          : pickEntries(object, DESTINATION_PATH_KEYS);
      for (const [, value] of entries) objects.add(resolveObject(pdf, value));
    } else if (object instanceof PdfArray) {
      if (object.at(1) instanceof PdfName) destinations.push(object);
      else for (const item of object) objects.add(resolveObject(pdf, item));
    }
  }
  return destinations;
}

/** Makes annotations, and the destinations of links and bookmarks, follow moved page content. */
export function movePageObjects(
  pdf: ObjectModel,
  moves: ReadonlyMap<PdfDict, PageMove>,
): void {
  // A map, because duplicated pages can share an annotation.
  const moveByAnnotation = new Map<PdfDict, PageMove>();
  for (const [page, move] of moves)
    for (const annotation of readAnnotations(pdf, page))
      moveByAnnotation.set(annotation, move);
  for (const [annotation, { matrix, cropBox }] of moveByAnnotation) {
    hideIfCropped(pdf, annotation, cropBox);
    transformAnnotation(pdf, annotation, matrix);
  }
  for (const destination of findDestinations(pdf))
    moveDestination(pdf, destination, moves);
}
