import { getMaxFontSize } from "@sheaf/common/forms/fieldTextMetrics";
import { isToggleField } from "@sheaf/common/forms/FormField";
import type { Point } from "@sheaf/common/geometry/types";
import { clamp } from "@sheaf/common/math/clamp";
import { REVEAL_MARGIN } from "../../../common/pageCanvas/navigation";
import type { PageCanvasController } from "../../../common/pageCanvas/PageCanvasController";
import type { FieldTarget } from "../model/fieldTargets";

const LEGIBLE_FONT_PIXELS = 14;
/** Printed labels are about this size, whatever the size of the answer. */
const LABEL_FONT_SIZES = { min: 7, max: 10 };
/** In points. */
const LABEL_HEIGHT = 12;
const LABEL_WIDTH = 130;
const CAPTION_WIDTH = 120;
const MAX_REVEALED_HEIGHT = 48;
/** How far along the revealed part of a large field the end of its text is kept. */
const TEXT_END_FRACTION = 0.8;

/** Returns the start of a window of `length` that contains `position` and stays inside a span. */
function getWindowStart(
  position: number,
  length: number,
  spanStart: number,
  spanLength: number,
): number {
  const lastStart = Math.max(spanStart, spanStart + spanLength - length);
  return clamp(position - length * TEXT_END_FRACTION, spanStart, lastStart);
}

/** Shows a field and its label at a legible zoom. Of a field that does not fit, it shows the part at `textEnd`. */
export function revealField(
  canvas: PageCanvasController,
  { field, widget: { pageIndex, rect, style } }: FieldTarget,
  textEnd: Point = rect,
): void {
  const { min, max } = LABEL_FONT_SIZES;
  const fontSize = clamp(getMaxFontSize(field, style, rect.h), min, max);
  const scale = Math.max(
    LEGIBLE_FONT_PIXELS / fontSize,
    canvas.getPlacement(pageIndex).scale,
  );
  const visibleWidth = (canvas.layout.width - 2 * REVEAL_MARGIN) / scale;
  const w = Math.min(
    isToggleField(field) ? CAPTION_WIDTH : rect.w,
    visibleWidth,
  );
  const h = Math.min(rect.h, MAX_REVEALED_HEIGHT);
  const labelWidth = Math.min(LABEL_WIDTH, visibleWidth - w, rect.x);
  canvas.revealRect(
    pageIndex,
    {
      x: getWindowStart(textEnd.x, w, rect.x, rect.w) - labelWidth,
      y: getWindowStart(textEnd.y, h, rect.y, rect.h) - LABEL_HEIGHT,
      w: w + labelWidth,
      h: h + LABEL_HEIGHT,
    },
    canvas.getZoomForScale(pageIndex, scale),
  );
}
