import type { EditOp } from "@sheaf/common/editor/EditOp";
import type { ReactElement, ReactNode } from "react";
import {
  Platform,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import Svg from "react-native-svg";
import type { PageLayer } from "../../../common/pageCanvas/pageLayers";
import { isMultiplied } from "../model/stacking";

const FIRST_ANDROID_API_WITH_BLENDING = 29;

/** A view blends only with the siblings below it, so it must share a parent with the page. */
export function getBlendStyle(editOp: EditOp): StyleProp<ViewStyle> {
  return isMultiplied(editOp) && styles.multiplied;
}

interface LayerSvgProps {
  layer: PageLayer;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fills a layer with an Svg whose units are page points. */
export function LayerSvg({
  layer: { region, width, height },
  style,
  children,
}: LayerSvgProps): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, style]}>
      <Svg
        width={width}
        height={height}
        viewBox={`${region.x} ${region.y} ${region.w} ${region.h}`}
        preserveAspectRatio="none"
      >
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  multiplied:
    Platform.OS === "android" &&
    Platform.Version < FIRST_ANDROID_API_WITH_BLENDING
      ? { opacity: 0.45 }
      : { mixBlendMode: "multiply" },
});
