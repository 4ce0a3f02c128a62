import type { Rect } from "@sheaf/common/geometry/types";
import { useEffect, useEffectEvent, useRef } from "react";
import { useStore } from "zustand";
import { REVEAL_MARGIN } from "../../../common/pageCanvas/navigation";
import type { EditorObject } from "../model/EditorObject";
import { useEditor } from "../state/Editor";

const LEGIBLE_FONT_PIXELS = 15;
/** How much stays in view on both sides of the caret, in font sizes. */
const CARET_MARGIN = 3;

/** Estimates where the caret is from its share of the text, since a TextInput does not report that. */
function getCaretArea(
  { rect, payload }: EditorObject<"text">,
  caretIndex: number,
): Rect {
  const { text, fontSize, cellWidth } = payload;
  const fraction = Math.min(1, caretIndex / Math.max(1, text.length));
  const margin = fontSize * CARET_MARGIN;
  if (rect.h > 2 * fontSize)
    return { ...rect, y: rect.y + rect.h * fraction - margin / 2, h: margin };
  const offset = cellWidth ? caretIndex * cellWidth : rect.w * fraction;
  return { ...rect, x: rect.x + offset - margin, w: 2 * margin };
}

/**
 * Zooms in until the text is legible, and keeps the caret clear of the keyboard.
 * When typing ends, the zoom returns unless the user has changed it.
 */
export function useTypingViewport(
  object: EditorObject<"text">,
  caretIndex: number,
): void {
  const { canvas, store } = useEditor();
  const layout = useStore(canvas.store, (state) => state.layout);
  const zooms = useRef({ chosen: canvas.zoom, automatic: canvas.zoom });
  const pageIndex = object.page - 1;

  useEffect(() => {
    if (canvas.zoom !== zooms.current.automatic)
      zooms.current.chosen = canvas.zoom;
    const area = getCaretArea(object, caretIndex);
    const legibleZoom = canvas.getZoomForScale(
      pageIndex,
      LEGIBLE_FONT_PIXELS / object.payload.fontSize,
    );
    const fittingZoom = canvas.getZoomForScale(
      pageIndex,
      (layout.width - 2 * REVEAL_MARGIN) / area.w,
    );
    canvas.revealRect(
      pageIndex,
      area,
      Math.min(fittingZoom, Math.max(canvas.zoom, legibleZoom)),
    );
    zooms.current.automatic = canvas.zoom;
  }, [canvas, layout, object, pageIndex, caretIndex]);

  const restoreZoom = useEffectEvent(() => {
    const { chosen, automatic } = zooms.current;
    if (
      chosen !== automatic &&
      canvas.zoom === automatic &&
      !store.getState().selection
    )
      canvas.revealRect(pageIndex, object.rect, chosen);
  });
  useEffect(() => () => restoreZoom(), []);
}
