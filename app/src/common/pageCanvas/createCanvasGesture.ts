import type { Point } from "@sheaf/common/geometry/types";
import { Gesture, type ComposedGesture } from "react-native-gesture-handler";
import type { SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import {
  getViewport,
  scrollBy,
  setViewport,
  startMomentum,
  stopMomentum,
  type CanvasMotion,
} from "./CanvasMotion";
import type { TouchHandler } from "./TouchHandler";
import { zoomAround } from "./viewport";

/** A finger that moves further than this many pixels is not tapping. */
const TAP_SLOP = 8;
const LONG_PRESS_MS = 450;

/** One touch, from the first finger down to the last finger up. */
export interface TouchSession {
  start: Point;
  owner: "canvas" | "handler" | "none";
  isTap: boolean;
}

export const IDLE_SESSION: TouchSession = {
  start: { x: 0, y: 0 },
  owner: "canvas",
  isTap: false,
};

interface CanvasGestureOptions {
  motion: CanvasMotion;
  session: SharedValue<TouchSession>;
  handler: TouchHandler | undefined;
  onPanStart(): void;
  onTap(point: Point): void;
  onLongPress: ((point: Point) => void) | undefined;
}

export function createCanvasGesture({
  motion,
  session,
  handler,
  onPanStart,
  onTap,
  onLongPress,
}: CanvasGestureOptions): ComposedGesture {
  const releaseToCanvas = (): void => {
    "worklet";
    if (session.get().owner === "handler") handler?.onCancel();
    session.set(IDLE_SESSION);
  };

  const pan = Gesture.Pan()
    .minDistance(TAP_SLOP)
    .averageTouches(true)
    .enableTrackpadTwoFingerGesture(true)
    .onTouchesDown(({ numberOfTouches, changedTouches: [touch] }) => {
      const wasMoving = stopMomentum(motion);
      releaseToCanvas();
      if (numberOfTouches > 1 || !touch) return;
      const start = { x: touch.x, y: touch.y };
      const owner = handler?.onStart(start) ? "handler" : "canvas";
      session.set({ start, owner, isTap: !wasMoving });
    })
    .onTouchesMove(({ changedTouches: [touch] }) => {
      if (!touch) return;
      const { start, owner, isTap } = session.get();
      if (isTap && Math.hypot(touch.x - start.x, touch.y - start.y) > TAP_SLOP)
        session.set({ start, owner, isTap: false });
      if (owner === "handler") handler?.onMove({ x: touch.x, y: touch.y });
    })
    .onTouchesUp(() => {
      const { start, owner, isTap } = session.get();
      const isConsumed = owner === "handler" && handler?.onEnd();
      if (isTap && !isConsumed) scheduleOnRN(onTap, start);
      if (owner === "handler")
        session.set({ start, owner: "none", isTap: false });
    })
    .onStart(() => scheduleOnRN(onPanStart))
    .onChange(({ changeX, changeY }) => {
      if (session.get().owner === "canvas")
        scrollBy(motion, { x: -changeX, y: -changeY });
    })
    .onEnd(({ velocityX, velocityY }) => {
      if (session.get().owner === "canvas")
        startMomentum(motion, { x: velocityX, y: velocityY });
    })
    .onFinalize(releaseToCanvas);

  const pinch = Gesture.Pinch().onChange(({ focalX, focalY, scaleChange }) => {
    const viewport = getViewport(motion);
    const focus = { x: focalX, y: focalY };
    const zoom = viewport.zoom * scaleChange;
    setViewport(motion, zoomAround(motion.layout.get(), viewport, focus, zoom));
  });

  const longPress = Gesture.LongPress()
    .enabled(onLongPress !== undefined)
    .minDuration(LONG_PRESS_MS)
    .onStart(() => {
      const { start, owner, isTap } = session.get();
      if (!onLongPress || !isTap || owner !== "canvas") return;
      session.set(IDLE_SESSION);
      scheduleOnRN(onLongPress, start);
    });

  return Gesture.Simultaneous(pan, pinch, longPress);
}
