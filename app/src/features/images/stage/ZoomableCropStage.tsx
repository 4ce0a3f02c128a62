import type { Point, Rect } from "@sheaf/common/geometry/types";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  Gesture,
  GestureDetector,
  type PinchGesture,
} from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { CropBox } from "../../../common/cropBox/CropBox";
import { getRectStyle } from "../../../common/pageCanvas/placementStyles";
import { FULL_WINDOW, zoomWindow, type CropWindow } from "../model/cropWindow";
import { PictureView } from "./PictureView";
import type { Stage } from "./Stage";

/** `frame` is in fractions of `window`. */
export interface CropState {
  window: CropWindow;
  frame: Rect;
}

interface ZoomableCropStageProps extends CropState {
  stage: Stage;
  aspectRatio?: number;
  onChange(changes: Partial<CropState>): void;
  /** Drawn inside the frame. */
  children: ReactNode;
}

function useZoomGesture(
  liveWindow: SharedValue<CropWindow>,
  { stage: { rect }, onChange }: ZoomableCropStageProps,
): PinchGesture {
  const start = useSharedValue({ window: FULL_WINDOW, focus: { x: 0, y: 0 } });
  const getFocus = (event: { focalX: number; focalY: number }): Point => {
    "worklet";
    return {
      x: (event.focalX - rect.x) / rect.w,
      y: (event.focalY - rect.y) / rect.h,
    };
  };
  return Gesture.Pinch()
    .onStart((event) => {
      start.set({ window: liveWindow.get(), focus: getFocus(event) });
    })
    .onUpdate((event) => {
      // The focal point jumps to the remaining finger when the other lifts.
      if (event.numberOfPointers < 2) return;
      liveWindow.set(
        zoomWindow(
          start.get().window,
          event.scale,
          start.get().focus,
          getFocus(event),
        ),
      );
    })
    .onEnd(() => {
      scheduleOnRN(onChange, { window: liveWindow.get() });
    });
}

/** One finger moves and resizes the frame. Two fingers zoom and move the picture under it. */
export function ZoomableCropStage(props: ZoomableCropStageProps): ReactElement {
  const {
    stage: { original, rect },
    frame,
    aspectRatio,
    onChange,
    children,
  } = props;
  const liveWindow = useSharedValue(props.window);
  const zoomGesture = useZoomGesture(liveWindow, props);
  useEffect(() => liveWindow.set(props.window), [liveWindow, props.window]);

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, side } = liveWindow.get();
    return {
      transform: [
        { scale: 1 / side },
        { translateX: (0.5 - x - side / 2) * rect.w },
        { translateY: (0.5 - y - side / 2) * rect.h },
      ],
    };
  });

  return (
    <GestureDetector gesture={zoomGesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <View style={[getRectStyle(rect), styles.window]}>
          <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
            <PictureView
              uri={original.uri}
              rect={{ ...rect, x: 0, y: 0 }}
              showsTransparency={original.hasTransparency}
            />
          </Animated.View>
        </View>
        <View style={getRectStyle(rect)}>
          <CropBox
            box={frame}
            bounds={{ width: rect.w, height: rect.h }}
            aspectRatio={aspectRatio}
            simultaneousGestures={[zoomGesture]}
            onChange={(box) => onChange({ frame: box })}
          >
            {children}
          </CropBox>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ window: { overflow: "hidden" } });
