import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import {
  Gesture,
  GestureDetector,
  type PanGesture,
} from "react-native-gesture-handler";
import Svg, { Path } from "react-native-svg";
import { getStrokePath, type TouchSample } from "../model/penStroke";

type PathHandler = (path: string) => void;

interface StrokeSurfaceProps {
  label: string;
  strokePaths: readonly string[];
  color: string;
  /** Must keep its identity during a stroke. */
  onStrokeEnd: PathHandler;
}

/** Runs on the JavaScript thread, because perfect-freehand is not a worklet. */
function createStrokeGesture(
  setActivePath: PathHandler,
  onStrokeEnd: PathHandler,
): PanGesture {
  let samples: TouchSample[] = [];
  function addSample(sample: TouchSample): void {
    samples.push(sample);
    setActivePath(getStrokePath(samples));
  }
  function endStroke(): void {
    if (samples.length > 0) onStrokeEnd(getStrokePath(samples));
    samples = [];
    setActivePath("");
  }
  // Babel makes each callback a worklet, which would capture `samples` by value.
  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) => addSample({ x, y, speed: 0 }))
    .onUpdate(({ x, y, velocityX, velocityY }) =>
      addSample({ x, y, speed: Math.hypot(velocityX, velocityY) }),
    )
    .onFinalize(() => endStroke());
}

export function StrokeSurface({
  label,
  strokePaths,
  color,
  onStrokeEnd,
}: StrokeSurfaceProps): ReactElement {
  const [activePath, setActivePath] = useState("");
  const gesture = useMemo(
    () => createStrokeGesture(setActivePath, onStrokeEnd),
    [onStrokeEnd],
  );
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        role="img"
        aria-label={label}
        style={StyleSheet.absoluteFill}
      >
        <Svg width="100%" height="100%">
          {[...strokePaths, activePath].map((path, index) => (
            <Path key={index} d={path} fill={color} />
          ))}
        </Svg>
      </View>
    </GestureDetector>
  );
}
