import { inflateRect, intersectRects } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import {
  listBlanksQuery,
  type Blank,
} from "@sheaf/common/queries/editorQueries";
import { listPageTargets } from "../../forms/model/fieldTargets";
import { getRemainingFields } from "../../forms/state/getRemainingFields";
import { isDrawnOnPage, type EditorObject } from "../model/EditorObject";
import { getObjects, setSelection } from "../state/actions";
import type { Editor } from "../state/Editor";
import { startTypingInBlank } from "./handleTextTap";

/** How far an object may reach into a blank without filling it, in points. */
const OVERLAP_TOLERANCE = 2;

/** Returns the blanks of a page that have neither an answer nor a form field on them. */
async function listEmptyBlanks(
  editor: Editor,
  pageIndex: number,
): Promise<Blank[]> {
  const blanks = await editor.queries.fetchResult(listBlanksQuery, {
    pageIndex,
  });
  const existingItems = [
    ...getObjects(editor).filter(
      (object) =>
        isDrawnOnPage(object, pageIndex) && object.type !== "highlight",
    ),
    ...listPageTargets(getRemainingFields(editor), pageIndex).map(
      ({ widget }) => widget,
    ),
  ];
  return blanks.filter((blank) => {
    const innerRect = inflateRect(blank.rect, -OVERLAP_TOLERANCE);
    return !existingItems.some(({ rect }) => intersectRects(rect, innerRect));
  });
}

function isAfterText(
  { x, y, h }: Rect,
  { rect, payload }: EditorObject<"text">,
): boolean {
  const lastLineY = rect.y + rect.h - payload.fontSize / 4;
  return y > lastLineY || (y + h > lastLineY && x > rect.x);
}

/** Moves typing to the next empty blank of this page or the following one. If there is none, typing ends. */
export async function moveToNextBlank(editor: Editor): Promise<void> {
  const { selection } = editor.store.getState();
  if (selection?.kind !== "typing") return;
  const { object } = selection;
  for (const pageIndex of [object.page - 1, object.page]) {
    if (pageIndex === editor.canvas.pageSizes.length) break;
    const blank = (await listEmptyBlanks(editor, pageIndex)).find(
      ({ rect }) => pageIndex === object.page || isAfterText(rect, object),
    );
    if (blank)
      return startTypingInBlank(editor, { ...blank.rect, pageIndex }, blank);
  }
  setSelection(editor, null);
}
