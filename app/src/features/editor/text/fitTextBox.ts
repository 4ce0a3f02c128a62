import type { EditOpOf } from "@sheaf/common/editor/EditOp";
import type { Size } from "@sheaf/common/geometry/types";
import {
  layoutTextQuery,
  type LayoutTextParams,
} from "@sheaf/common/queries/editorQueries";
import { LINE_HEIGHT_RATIO } from "@sheaf/common/text/textStyle";
import type { EditorObject } from "../model/EditorObject";
import { clampRectToPage } from "../model/objectGeometry";
import type { Editor } from "../state/Editor";

/** Where along its width a box stays fixed as its text grows. */
export const ANCHOR_FRACTIONS = { left: 0, center: 0.5, right: 1 } as const;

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
  const anchorX = rect.x + rect.w * ANCHOR_FRACTIONS[payload.align];
  const availableWidths = {
    left: pageSize.width - anchorX,
    center: pageSize.width,
    right: anchorX,
  };
  return Math.max(rect.w, availableWidths[payload.align]);
}

/** Sizes the box to the engine's layout of its text. */
export async function fitTextBox(
  editor: Editor,
  object: EditorObject<"text">,
): Promise<EditorObject<"text">> {
  const { rect, payload } = object;
  if (payload.text.trim() === "") return object;
  const pageSize = editor.canvas.getPageSize(object.page - 1);
  const boxWidth = getWrapWidth(object, pageSize);
  // Typed text must reach the draft even while the engine is unavailable.
  const { width, height } = await editor.queries
    .fetchResult(layoutTextQuery, { ...getLayoutParams(object), boxWidth })
    .catch(() => ({
      width: boxWidth,
      height: payload.fontSize * LINE_HEIGHT_RATIO,
    }));
  const w = payload.hasAutoWidth ? width : rect.w;
  const x = rect.x + (rect.w - w) * ANCHOR_FRACTIONS[payload.align];
  return {
    ...object,
    rect: clampRectToPage({ x, y: rect.y, w, h: height }, pageSize),
  };
}
