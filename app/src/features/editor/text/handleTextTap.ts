import { containsPoint, getRectCenter } from "@sheaf/common/geometry/rects";
import {
  findTextTargetQuery,
  type Blank,
  type TextTarget,
} from "@sheaf/common/queries/editorQueries";
import type { PagePoint } from "../../../common/pageCanvas/canvasLayout";
import { clampRectToPage } from "../model/objectGeometry";
import { getPageRemovals } from "../model/pageRemovals";
import { getObjectRects, getObjects, setSelection } from "../state/actions";
import { selectAnnotationAt } from "../state/annotations";
import { markBox } from "../state/checkMarks";
import type { Editor } from "../state/Editor";
import {
  getSizeFactor,
  useToolStylesStore,
  type ToolStyles,
} from "../state/toolStyles";
import {
  createFreeText,
  createTextInComb,
  createTextOnRule,
} from "./textPlacement";
import { startTyping } from "./typing";

export function getTextStyle(
  editor: Editor,
  pageIndex: number,
): ToolStyles["text"] {
  const style = useToolStylesStore.getState().text;
  return {
    ...style,
    fontSize:
      style.fontSize * getSizeFactor(editor.canvas.getPageSize(pageIndex)),
  };
}

export function startFreeText(editor: Editor, tap: PagePoint): void {
  const object = createFreeText(tap, getTextStyle(editor, tap.pageIndex));
  const rect = clampRectToPage(
    object.rect,
    editor.canvas.getPageSize(tap.pageIndex),
  );
  startTyping(editor, { ...object, rect });
}

/** The engine sees the original page, so what the user has covered or replaced is ruled out here. */
async function findTextTarget(
  editor: Editor,
  { pageIndex, ...point }: PagePoint,
): Promise<TextTarget | null> {
  if (
    getObjectRects(editor, "whiteout", pageIndex).some((rect) =>
      containsPoint(rect, point),
    )
  )
    return null;
  const target = await editor.queries.fetchResult(findTextTargetQuery, {
    pageIndex,
    point,
  });
  if (target?.kind !== "existingText") return target;
  const center = getRectCenter(target.line.replacedRect);
  const { replacedRects } = getPageRemovals(getObjects(editor), pageIndex);
  return replacedRects.some((rect) => containsPoint(rect, center))
    ? null
    : target;
}

export function startTypingInBlank(
  editor: Editor,
  tap: PagePoint,
  blank: Blank,
): void {
  const { pageIndex } = tap;
  const style = getTextStyle(editor, pageIndex);
  const textRects = getObjectRects(editor, "text", pageIndex);
  const object =
    blank.kind === "comb"
      ? createTextInComb(pageIndex, style, blank)
      : createTextOnRule(tap, style, blank.line, textRects);
  startTyping(editor, object, blank);
}

/** A blank or a check box takes a tap with no tool too; existing text and bare paper need the Text tool. */
export async function handleTextTap(
  editor: Editor,
  tap: PagePoint,
): Promise<void> {
  const target = await findTextTarget(editor, tap);
  if (target?.kind === "checkBox")
    return markBox(editor, tap.pageIndex, target.rect);
  if (target && target.kind !== "existingText")
    return startTypingInBlank(editor, tap, target);
  if (await selectAnnotationAt(editor, tap)) return;

  const { activeToolId, selection } = editor.store.getState();
  if (activeToolId !== "text") setSelection(editor, null);
  else if (target)
    setSelection(editor, { kind: "pageText", line: target.line, tap });
  else if (selection) setSelection(editor, null);
  else startFreeText(editor, tap);
}
