import { findNearest } from "@sheaf/common/geometry/findNearest";
import { getDistanceToRect, getRectCenter } from "@sheaf/common/geometry/rects";
import type { Point, Rect } from "@sheaf/common/geometry/types";
import {
  findTextTargetQuery,
  type RuledLine,
} from "@sheaf/common/queries/editorQueries";
import { getPageTextQuery } from "@sheaf/common/queries/textQueries";
import { getWords } from "@sheaf/common/text/textBoxes";
import type { EditorObject } from "../../editor/model/EditorObject";
import { getObjects } from "../../editor/state/actions";
import type { Editor } from "../../editor/state/Editor";
import {
  listPageTargets,
  type FieldTarget,
} from "../../forms/model/fieldTargets";
import { listEmptyFields } from "../../forms/model/listEmptyFields";
import { fetchFieldLabel } from "../../forms/state/fieldActions";
import { getRemainingFields } from "../../forms/state/getRemainingFields";
import { hasDateWord, isDateLabel } from "../model/labelPatterns";
import { getBaselineY } from "../model/signaturePlacement";

/** How far above or below the middle of a signature its date can be, in points. */
const MAX_ROW_DISTANCE = 45;
/** A longer line is a sentence that mentions a date, and not a label. */
const MAX_LABEL_WORD_COUNT = 6;

type SignatureObject = EditorObject<"signature">;

function findBeside<Item>(
  signature: SignatureObject,
  items: readonly Item[],
  getRect: (item: Item) => Rect,
): Item | null {
  const center = getRectCenter(signature.rect);
  const getRowDistance = (rect: Rect): number =>
    getDistanceToRect({ x: rect.x, y: center.y }, rect);
  return findNearest(
    items.filter((item) => getRowDistance(getRect(item)) <= MAX_ROW_DISTANCE),
    (item) => getDistanceToRect(center, getRect(item)),
    Infinity,
  );
}

/** Returns the empty text field beside `signature` that asks for the date. */
export async function findDateField(
  editor: Editor,
  signature: SignatureObject,
): Promise<(FieldTarget & { label: string }) | null> {
  const emptyFields = listEmptyFields(
    getRemainingFields(editor),
    getObjects(editor),
  );
  const targets = await Promise.all(
    listPageTargets(emptyFields, signature.page - 1).map(async (target) => ({
      ...target,
      label: await fetchFieldLabel(editor, target),
    })),
  );
  return findBeside(
    signature,
    targets.filter(
      ({ field, label }) => field.kind === "text" && isDateLabel(label),
    ),
    ({ widget }) => widget.rect,
  );
}

/** The line for a date is after its label, above it, or below it. */
function listProbePoints({ x, y, w, h }: Rect): Point[] {
  return [
    { x: x + w + h, y: y + h / 2 },
    { x: x + h, y: y - h / 2 },
    { x: x + h, y: y + 2 * h },
  ];
}

/** One line often runs under both the signature and the date, whose part starts at its label. */
function trimLine(line: RuledLine, label: Rect): RuledLine {
  const isUnderLabel = Math.abs(line.y - label.y - label.h) < label.h / 2;
  const x = Math.max(line.x, isUnderLabel ? label.x + label.w : label.x);
  return { ...line, x, width: line.x + line.width - x };
}

/** Returns the ruled line of the "Date" that is printed beside `signature`. */
export async function findDateLine(
  { queries }: Editor,
  signature: SignatureObject,
): Promise<RuledLine | null> {
  const pageIndex = signature.page - 1;
  const pageText = await queries.fetchResult(getPageTextQuery, { pageIndex });
  const labels = pageText.lines
    .filter(({ text }) => text.split(/_+/).some(isDateLabel))
    .map((line) => getWords(pageText, line))
    .filter((words) => words.length <= MAX_LABEL_WORD_COUNT)
    .flat()
    .filter(({ text }) => hasDateWord(text));
  const label = findBeside(signature, labels, ({ rect }) => rect);
  if (!label) return null;
  const hits = await Promise.all(
    listProbePoints(label.rect).map((point) =>
      queries.fetchResult(findTextTargetQuery, { pageIndex, point }),
    ),
  );
  const line = findNearest(
    hits.flatMap((hit) => (hit?.kind === "ruledLine" ? hit.line : [])),
    ({ y }) => Math.abs(y - getBaselineY(signature.rect)),
    Infinity,
  );
  return line && trimLine(line, label.rect);
}
