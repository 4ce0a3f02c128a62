import { clamp } from "@sheaf/common/math/clamp";
import { useEffect, useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useStore } from "zustand";
import { createStylesHook } from "../../../app/theme/theme";
import {
  MIN_TOUCH_SIZE,
  MOTION_DURATION_MS,
  RADII,
} from "../../../app/theme/tokens";
import { AppText } from "../../../common/components/AppText";
import { Icon } from "../../../common/components/Icon";
import {
  stopMomentum,
  type CanvasMotion,
} from "../../../common/pageCanvas/CanvasMotion";
import type { PageCanvasController } from "../../../common/pageCanvas/PageCanvasController";
import { useCurrentPageIndex } from "../../../common/pageCanvas/usePageCanvas";
import { getScrollRanges } from "../../../common/pageCanvas/viewport";

const HIDE_DELAY_MS = 2500;
const THUMB_HEIGHT = 52;
/** Keeps the thumb below the page counter. */
const TRACK_TOP = 58;
const TRACK_BOTTOM = 8;

function getTrack(motion: CanvasMotion): {
  min: number;
  max: number;
  scrollPerPixel: number;
} {
  "worklet";
  const layout = motion.layout.get();
  const [min, max] = getScrollRanges(layout, motion.zoom.get()).y;
  const length =
    layout.height -
    layout.insets.bottom -
    TRACK_TOP -
    TRACK_BOTTOM -
    THUMB_HEIGHT;
  return {
    min,
    max,
    scrollPerPixel: Math.max(1, max - min) / Math.max(1, length),
  };
}

/** Stays true for a while after `isActive` turns false. */
function useDelayedHide(isActive: boolean): boolean {
  const [isVisible, setIsVisible] = useState(true);
  useEffect(() => {
    const timer = setTimeout(
      () => setIsVisible(isActive),
      isActive ? 0 : HIDE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [isActive]);
  return isVisible;
}

function PageBubble({
  canvas,
}: {
  canvas: PageCanvasController;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={useStyles().bubble}>
      <AppText variant="section" color="onPrimary">
        {t("viewer.page", { page: useCurrentPageIndex(canvas) + 1 })}
      </AppText>
    </View>
  );
}

/** A thumb at the edge that crosses the whole document in one drag. Screen readers use Go to page instead. */
export function Scrubber({
  canvas,
}: {
  canvas: PageCanvasController;
}): ReactElement {
  const styles = useStyles();
  const { motion, startUserScroll } = canvas;
  const [isDragging, setIsDragging] = useState(false);
  const isSettled = useStore(canvas.store, (state) => state.isSettled);
  const isVisible = useDelayedHide(isDragging || !isSettled);
  const startScrollY = useSharedValue(0);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .minDistance(0)
        .onStart(() => {
          stopMomentum(motion);
          startScrollY.set(motion.scrollY.get());
          scheduleOnRN(startUserScroll);
          scheduleOnRN(setIsDragging, true);
        })
        .onUpdate(({ translationY }) => {
          const { min, max, scrollPerPixel } = getTrack(motion);
          motion.scrollY.set(
            clamp(startScrollY.get() + translationY * scrollPerPixel, min, max),
          );
        })
        .onFinalize(() => scheduleOnRN(setIsDragging, false)),
    [motion, startScrollY, startUserScroll],
  );

  const position = useAnimatedStyle(() => {
    const { min, scrollPerPixel } = getTrack(motion);
    return {
      transform: [
        { translateY: (motion.scrollY.get() - min) / scrollPerPixel },
      ],
    };
  });
  const fade = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, { duration: MOTION_DURATION_MS }),
  }));

  return (
    <Animated.View
      aria-hidden
      style={[
        styles.scrubber,
        isVisible ? styles.touchable : styles.hidden,
        position,
        fade,
      ]}
    >
      {isDragging && <PageBubble canvas={canvas} />}
      <GestureDetector gesture={gesture}>
        <View testID="scrubber" collapsable={false} style={styles.target}>
          <View style={styles.thumb}>
            <Icon
              name="unfold-more-horizontal"
              size={20}
              color={isDragging ? "primary" : "textSecondary"}
            />
          </View>
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors, floatingShadow }) => ({
  scrubber: {
    position: "absolute",
    top: TRACK_TOP,
    right: 0,
    flexDirection: "row",
    alignItems: "center",
    gap: 28,
  },
  touchable: { pointerEvents: "auto" },
  hidden: { pointerEvents: "none" },
  target: { width: MIN_TOUCH_SIZE, alignItems: "flex-end" },
  thumb: {
    width: 28,
    height: THUMB_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRightWidth: 0,
    borderTopLeftRadius: RADII.badge,
    borderBottomLeftRadius: RADII.badge,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
  bubble: {
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
    boxShadow: floatingShadow,
  },
}));
