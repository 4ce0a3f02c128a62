import type { RotateImageOptions } from "@sheaf/common/tools/images/framingTools";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import { MOTION_DURATION_MS } from "../../../app/theme/tokens";
import { PictureView } from "./PictureView";
import type { Stage } from "./Stage";

const TIMING = { duration: MOTION_DURATION_MS };

export interface Orientation extends Omit<RotateImageOptions, "degrees"> {
  /** Clockwise, before the flips. It is unbounded, so that the picture never spins backwards. */
  quarterTurnCount: number;
}

export function RotatedPicture({
  stage: { original, bounds, rect },
  orientation: { quarterTurnCount, flipsHorizontally, flipsVertically },
}: {
  stage: Stage;
  orientation: Orientation;
}): ReactElement {
  const isSideways = quarterTurnCount % 2 !== 0;
  const scale = isSideways ? Math.min(bounds.w / rect.h, bounds.h / rect.w) : 1;
  const turnStyle = useAnimatedStyle(() => ({
    transform: [
      { scaleX: withTiming(flipsHorizontally ? -scale : scale, TIMING) },
      { scaleY: withTiming(flipsVertically ? -scale : scale, TIMING) },
      { rotate: withTiming(`${90 * quarterTurnCount}deg`, TIMING) },
    ],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, turnStyle]}>
      <PictureView
        uri={original.uri}
        rect={rect}
        showsTransparency={original.hasTransparency}
      />
    </Animated.View>
  );
}
