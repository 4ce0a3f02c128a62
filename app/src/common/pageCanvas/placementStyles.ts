import { scaleRect } from "@sheaf/common/geometry/rects";
import type { Rect, Size } from "@sheaf/common/geometry/types";
import type { ImageStyle, ViewStyle } from "react-native";

/** In square pixels: about one phone screen. */
const MAX_DASHED_AREA = 400 * 900;

/** Lays a view out at `size` and stretches it over `target`. Unlike layout, a transform is not rounded to pixels. */
export function getStretchStyle(size: Size, target: Rect): ImageStyle {
  const { width, height } = size;
  return {
    position: "absolute",
    left: 0,
    top: 0,
    width,
    height,
    transform: [
      { translateX: target.x + (target.w - width) / 2 },
      { translateY: target.y + (target.h - height) / 2 },
      { scaleX: target.w / width },
      { scaleY: target.h / height },
    ],
  };
}

/** Places a view of a page overlay on `rect`. `scale` is the overlay's. */
export function getOverlayRectStyle(rect: Rect, scale: number): ViewStyle {
  return getRectStyle(scaleRect(rect, scale));
}

export function getRectStyle({ x, y, w, h }: Rect): ViewStyle {
  return { position: "absolute", left: x, top: y, width: w, height: h };
}

/** iOS draws a dashed border into a bitmap of the view's size, so a view larger than the screen gets a solid one. */
export function getDashedBorderStyle(
  width: number,
  height: number,
): Pick<ViewStyle, "borderStyle"> {
  "worklet";
  return { borderStyle: width * height > MAX_DASHED_AREA ? "solid" : "dashed" };
}
