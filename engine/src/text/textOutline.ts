import { formatPoint } from "@sheaf/common/editor/paths";
import { getBoundingRect } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import { UNITS_PER_EM } from "./FontFile";
import type { TextLayout } from "./layoutText";
import type { Contour } from "./OutlineReader";

function getTextContours({ lines, fontSize }: TextLayout): Contour[] {
  const scale = fontSize / UNITS_PER_EM;
  return lines.flatMap((line) => {
    let penX = line.x;
    return line.clusters.flatMap(({ glyph, advance }) => {
      const originX = penX;
      penX += advance * scale;
      return glyph.contours.map((contour) =>
        contour.map(({ x, y, isOnCurve }) => ({
          x: originX + x * scale,
          y: line.baselineY - y * scale,
          isOnCurve,
        })),
      );
    });
  });
}

function formatContour(contour: Contour): string {
  const segments = contour.map((point, index) => {
    const previous = contour[index - 1];
    if (!previous) return `M${formatPoint(point)}`;
    if (!point.isOnCurve) return `Q${formatPoint(point)}`;
    return (previous.isOnCurve ? "L" : " ") + formatPoint(point);
  });
  return `${segments.join("")}Z`;
}

/** Returns the glyph outlines as SVG path data, to be filled by the nonzero rule. */
export function getTextPath(layout: TextLayout): string {
  return getTextContours(layout).map(formatContour).join("");
}

/** Returns the bounds of the glyph outlines, which can exceed the box, or null for blank text. */
export function getTextBounds(layout: TextLayout): Rect | null {
  const points = getTextContours(layout).flat();
  return points.length > 0 ? getBoundingRect(points) : null;
}
