import type { Point } from "@sheaf/common/geometry/types";
import { useEffect, useMemo, useRef } from "react";
import type { ComposedGesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import type { PagePoint } from "./canvasLayout";
import { createCanvasGesture, IDLE_SESSION } from "./createCanvasGesture";
import { createTapRecognizer } from "./createTapRecognizer";
import type { PageCanvasController } from "./PageCanvasController";
import type { TouchHandler } from "./TouchHandler";

export interface CanvasGestureProps {
  onTap?(point: PagePoint): void;
  onLongPress?(point: PagePoint): void;
  /** Whether `onTap` fires at once, without waiting to rule out a double tap. */
  isTapImmediate?(point: PagePoint): boolean;
  /** Memoize it: a new handler rebuilds the gestures. */
  touchHandler?: TouchHandler;
}

export function useCanvasGesture(
  canvas: PageCanvasController,
  props: CanvasGestureProps,
): ComposedGesture {
  const session = useSharedValue(IDLE_SESSION);
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });
  const { touchHandler } = props;
  const hasLongPress = props.onLongPress !== undefined;

  return useMemo(() => {
    const onLongPress = (point: Point): void =>
      latestProps.current.onLongPress?.(canvas.locatePoint(point));
    return createCanvasGesture({
      motion: canvas.motion,
      session,
      handler: touchHandler,
      onPanStart: canvas.startUserScroll,
      onLongPress: hasLongPress ? onLongPress : undefined,
      onTap: createTapRecognizer({
        isImmediate: (point) =>
          latestProps.current.isTapImmediate?.(canvas.locatePoint(point)) ??
          false,
        onSingleTap: (point) =>
          latestProps.current.onTap?.(canvas.locatePoint(point)),
        onDoubleTap: (point) => canvas.toggleZoom(point),
      }),
    });
  }, [canvas, session, touchHandler, hasLongPress]);
}
