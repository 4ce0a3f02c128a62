import { useRef, useState, type ReactElement } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import Svg, { Path } from "react-native-svg";
import { getStrokePath, type TouchSample } from "../model/penStroke";

interface StrokeSurfaceProps {
  label: string;
  strokePaths: readonly string[];
  color: string;
  onStrokeEnd(path: string): void;
}

/** Uses responder events, since Gesture Handler's have no timestamp to derive speed from. */
export function StrokeSurface({
  label,
  strokePaths,
  color,
  onStrokeEnd,
}: StrokeSurfaceProps): ReactElement {
  const stroke = useRef({ left: 0, top: 0, samples: [] as TouchSample[] });
  const [activePath, setActivePath] = useState("");

  // On Android, locationX is relative to whichever view the finger is over.
  function extendStroke({ nativeEvent }: GestureResponderEvent): void {
    const { pageX, pageY, timestamp } = nativeEvent;
    const { left, top, samples } = stroke.current;
    samples.push({ x: pageX - left, y: pageY - top, timeMs: timestamp });
    setActivePath(getStrokePath(samples));
  }

  /** Returns true to keep Android's parent views from intercepting the touch. */
  function startStroke(event: GestureResponderEvent): boolean {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    const [left, top] = [pageX - locationX, pageY - locationY];
    stroke.current = { left, top, samples: [] };
    extendStroke(event);
    return true;
  }

  function endStroke(): void {
    onStrokeEnd(getStrokePath(stroke.current.samples));
    setActivePath("");
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startStroke}
      onResponderMove={extendStroke}
      onResponderRelease={endStroke}
      onResponderTerminate={endStroke}
    >
      <View style={styles.ink}>
        <Svg width="100%" height="100%">
          {[...strokePaths, activePath].map((path, index) => (
            <Path key={index} d={path} fill={color} />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ ink: { flex: 1, pointerEvents: "none" } });
