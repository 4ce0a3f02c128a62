import type { Rect } from "@sheaf/common/geometry/types";
import type { Quadrilateral } from "@sheaf/common/toPdf/ScanPage";
import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedProps,
  useSharedValue,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { useAppTheme } from "../../../app/theme/theme";
import { getRectStyle } from "../../../common/pageCanvas/placementStyles";
import { LocalImage } from "../../../common/previews/LocalImage";
import {
  CORNER_INDEXES,
  CornerHandle,
  type CornerDrag,
  type CornerIndex,
} from "./CornerHandle";
import { Loupe } from "./Loupe";

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface CornerCanvasProps {
  imageUri: string;
  /** Where the photo is shown. */
  frame: Rect;
  corners: Quadrilateral;
  onChange(corners: Quadrilateral): void;
}

function getOutlinePath(corners: Quadrilateral, { w, h }: Rect): string {
  "worklet";
  return `M${corners.map(({ x, y }) => `${x * w} ${y * h}`).join("L")}Z`;
}

/** The photo, dimmed outside the paper's outline, with a handle on each corner. */
export function CornerCanvas({
  imageUri,
  frame,
  corners,
  onChange,
}: CornerCanvasProps): ReactElement {
  const { colors } = useAppTheme();
  const liveCorners = useSharedValue(corners);
  const draggedIndex = useSharedValue<CornerIndex | null>(null);
  const drag: CornerDrag = { frame, liveCorners, draggedIndex };
  useEffect(() => liveCorners.set(corners), [liveCorners, corners]);

  const outlineProps = useAnimatedProps(() => ({
    d: getOutlinePath(liveCorners.get(), frame),
  }));
  const shadeProps = useAnimatedProps(() => ({
    d: `M0 0H${frame.w}V${frame.h}H0Z${getOutlinePath(liveCorners.get(), frame)}`,
  }));

  return (
    <>
      <View aria-hidden style={getRectStyle(frame)}>
        <LocalImage uri={imageUri} style={StyleSheet.absoluteFill} />
        <Svg width={frame.w} height={frame.h} style={StyleSheet.absoluteFill}>
          <AnimatedPath
            animatedProps={shadeProps}
            fill={colors.backdrop}
            fillRule="evenodd"
          />
          <AnimatedPath
            animatedProps={outlineProps}
            fill="none"
            stroke={colors.brandEnd}
            strokeWidth={2}
          />
        </Svg>
      </View>
      {CORNER_INDEXES.map((index) => (
        <CornerHandle key={index} {...drag} index={index} onChange={onChange} />
      ))}
      <Loupe {...drag} imageUri={imageUri} />
    </>
  );
}
