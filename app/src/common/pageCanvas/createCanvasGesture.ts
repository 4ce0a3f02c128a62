import { getBoundingRect, getRectCenter } from "@sheaf/common/geometry/rects";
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
interface TouchSession {
  start: Point;
  owner: "canvas" | "handler" | "none";
  isTap: boolean;
  /** The distance between the first two fingers; 0 with one finger. */
  span: number;
}

export const IDLE_SESSION: TouchSession = {
  start: { x: 0, y: 0 },
  owner: "canvas",
  isTap: false,
  span: 0,
};

interface CanvasGestureOptions {
  motion: CanvasMotion;
  session: SharedValue<TouchSession>;
  handler: TouchHandler | undefined;
  onPanStart(): void;
  onTap(point: Point): void;
  onLongPress: ((point: Point) => void) | undefined;
}

function getSpan([first, second]: Point[]): number {
  "worklet";
  return first && second
    ? Math.hypot(first.x - second.x, first.y - second.y)
    : 0;
}

/** Unlike Gesture.Pinch this has no activation threshold, so the page stays under the fingers. */
function applyPinch(
  motion: CanvasMotion,
  touches: Point[],
  previousSpan: number,
): void {
  "worklet";
  const viewport = getViewport(motion);
  const focus = getRectCenter(getBoundingRect(touches));
  const zoom = (viewport.zoom * getSpan(touches)) / previousSpan;
  setViewport(motion, zoomAround(motion.layout.get(), viewport, focus, zoom));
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
    .onTouchesDown(({ allTouches }) => {
      const [touch] = allTouches;
      const wasMoving = stopMomentum(motion);
      releaseToCanvas();
      if (allTouches.length > 1 || !touch) {
        session.set({ ...IDLE_SESSION, span: getSpan(allTouches) });
        scheduleOnRN(onPanStart);
        return;
      }
      const start = { x: touch.x, y: touch.y };
      const owner = handler?.onStart(start) ? "handler" : "canvas";
      session.set({ start, owner, isTap: !wasMoving, span: 0 });
    })
    .onTouchesMove(({ allTouches }) => {
      const [touch] = allTouches;
      if (!touch) return;
      const { start, owner, isTap, span } = session.get();
      const distance = Math.hypot(touch.x - start.x, touch.y - start.y);
      session.set({
        start,
        owner,
        isTap: isTap && distance <= TAP_SLOP,
        span: getSpan(allTouches),
      });
      if (span > 0 && allTouches.length > 1)
        applyPinch(motion, allTouches, span);
      if (owner === "handler") handler?.onMove({ x: touch.x, y: touch.y });
    })
    .onTouchesUp(() => {
      const { start, owner, isTap } = session.get();
      const isConsumed = owner === "handler" && handler?.onEnd();
      if (isTap && !isConsumed) scheduleOnRN(onTap, start);
      session.set({
        ...IDLE_SESSION,
        owner: owner === "handler" ? "none" : owner,
      });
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

  if (!onLongPress) return Gesture.Simultaneous(pan);

  const longPress = Gesture.LongPress()
    .minDuration(LONG_PRESS_MS)
    .onStart(() => {
      const { start, owner, isTap } = session.get();
      if (!isTap || owner !== "canvas") return;
      session.set(IDLE_SESSION);
      scheduleOnRN(onLongPress, start);
    });

  return Gesture.Simultaneous(pan, longPress);
}
