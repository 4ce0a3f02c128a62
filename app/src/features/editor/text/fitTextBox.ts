import type { EditOpOf } from "@sheaf/common/editor/EditOp";
import type { Size } from "@sheaf/common/geometry/types";
import {
  layoutTextQuery,
  type LayoutTextParams,
} from "@sheaf/common/queries/editorQueries";
import { FREE_SPACE_RATIOS } from "@sheaf/common/text/textStyle";
import type { EditorObject } from "../model/EditorObject";
import { clampRectToPage } from "../model/objectGeometry";
import type { Editor } from "../state/Editor";

type TextObject = EditorObject<"text">;

export function getLayoutParams({
  rect,
  payload,
}: EditOpOf<"text">): LayoutTextParams {
  const { color, replacedArea, hasAutoWidth, ...params } = payload;
  return { ...params, boxWidth: rect.w };
}

/** Returns the width at which the text wraps: for an automatic width, at the edge of the page. */
export function getWrapWidth(
  { rect, payload }: EditOpOf<"text">,
  pageSize: Size,
): number {
  if (!payload.hasAutoWidth) return rect.w;
  const anchorX = rect.x + rect.w * FREE_SPACE_RATIOS[payload.align];
  const availableWidths = {
    left: pageSize.width - anchorX,
    center: 2 * Math.min(anchorX, pageSize.width - anchorX),
    right: anchorX,
  };
  return Math.max(rect.w, availableWidths[payload.align]);
}

function withTextSize(
  object: TextObject,
  { width, height }: Size,
  pageSize: Size,
): TextObject {
  const { rect, payload } = object;
  const w = payload.hasAutoWidth ? width : rect.w;
  const x = rect.x + (rect.w - w) * FREE_SPACE_RATIOS[payload.align];
  return {
    ...object,
    rect: clampRectToPage({ x, y: rect.y, w, h: height }, pageSize),
  };
}

/** Gives unmeasured text a box in which it wraps as it will in its fitted one. */
export function widenTextBox(object: TextObject, pageSize: Size): TextObject {
  const size = { width: getWrapWidth(object, pageSize), height: object.rect.h };
  return withTextSize(object, size, pageSize);
}

/** Resolves with null while the engine is unavailable. */
export function measureText(
  editor: Editor,
  object: TextObject,
  boxWidth: number,
): Promise<Size | null> {
  return editor.queries
    .fetchResult(layoutTextQuery, { ...getLayoutParams(object), boxWidth })
    .catch(() => null);
}

/** Sizes the box to the engine's layout of its text. */
export async function fitTextBox(
  editor: Editor,
  object: TextObject,
): Promise<TextObject> {
  if (object.payload.text.trim() === "") return object;
  const pageSize = editor.canvas.getPageSize(object.page - 1);
  const size = await measureText(
    editor,
    object,
    getWrapWidth(object, pageSize),
  );
  return size
    ? withTextSize(object, size, pageSize)
    : widenTextBox(object, pageSize);
}
