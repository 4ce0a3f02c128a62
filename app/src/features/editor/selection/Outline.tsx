import { inflateRect } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import type { ReactElement } from "react";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { getLivePlacement } from "../../../common/pageCanvas/CanvasMotion";
import { getDashedBorderStyle } from "../../../common/pageCanvas/placementStyles";
import { toCanvasRect } from "../../../common/pageCanvas/viewport";
import type { LiveEdit } from "../gestures/LiveEdit";
import { useEditor } from "../state/Editor";
import { useSelectionStyles } from "./selectionStyles";

/** In pixels. */
const MARGIN = 2;

interface PageFrame {
  page: number;
  rect: Rect;
  rotation?: number;
}

interface OutlineProps {
  variant: "selected" | "offered";
  /** A worklet. Null hides the outline. */
  getFrame(edit: LiveEdit | null): PageFrame | null;
}

/** A line around a rectangle of a page, equally thin at every zoom. */
export function Outline({ variant, getFrame }: OutlineProps): ReactElement {
  const styles = useSelectionStyles();
  const { liveEdit, canvas } = useEditor();
  const { motion } = canvas;
  const position = useAnimatedStyle(() => {
    const frame = getFrame(liveEdit.get());
    if (!frame) return { opacity: 0 };
    const placement = getLivePlacement(motion, frame.page - 1);
    const { x, y, w, h } = inflateRect(
      toCanvasRect(placement, frame.rect),
      MARGIN,
    );
    return {
      opacity: 1,
      width: w,
      height: h,
      ...(variant === "offered" && getDashedBorderStyle(w, h)),
      transform: [
        { translateX: x },
        { translateY: y },
        { rotate: `${frame.rotation ?? 0}deg` },
      ],
    };
  });
  return (
    <Animated.View
      testID={`${variant}-outline`}
      style={[styles.outline, styles[variant], position]}
    />
  );
}
