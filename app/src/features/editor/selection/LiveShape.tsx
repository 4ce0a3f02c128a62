import { getFreehandPath } from "@sheaf/common/editor/paths";
import { getShape, type ShapeOp } from "@sheaf/common/editor/shapes";
import { transformPath } from "@sheaf/common/editor/transformPath";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedProps } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { getLivePlacement } from "../../../common/pageCanvas/CanvasMotion";
import {
  toCanvasPoint,
  type PagePlacement,
} from "../../../common/pageCanvas/viewport";
import { isShape, type EditorObject } from "../model/EditorObject";
import { getBlendStyle } from "../objects/LayerSvg";
import { useEditor } from "../state/Editor";

const AnimatedPath = Animated.createAnimatedComponent(Path);

function getCanvasGeometry(
  editOp: ShapeOp,
  placement: PagePlacement,
): { d: string; strokeWidth: number; fillOpacity: number } {
  "worklet";
  const { x, y, scale } = placement;
  const { payload } = editOp;
  // A long stroke is too slow to format, parse and format again on every frame.
  if ("points" in payload && payload.points.length > 2) {
    const d = getFreehandPath(
      payload.points.map((point) => toCanvasPoint(placement, point)),
    );
    return { d, strokeWidth: payload.strokeWidth * scale, fillOpacity: 0 };
  }
  const { path, strokeWidth } = getShape(editOp);
  return {
    d: transformPath(path, [scale, 0, 0, scale, x, y]),
    strokeWidth: (strokeWidth ?? 0) * scale,
    fillOpacity: strokeWidth === null ? 1 : 0,
  };
}

/** Redraws `object` on the UI thread while a finger draws or reshapes it. */
export const LiveShape = memo(function LiveShape({
  object,
}: {
  object: EditorObject;
}): ReactElement | null {
  const { liveEdit, canvas } = useEditor();
  const { motion } = canvas;
  const { id } = object;
  const geometry = useAnimatedProps(() => {
    const edit = liveEdit.get();
    if (!edit?.isRedrawn || edit.object.id !== id || !isShape(edit.object))
      return { d: "M0 0", strokeWidth: 0, fillOpacity: 0 };
    return getCanvasGeometry(
      edit.object,
      getLivePlacement(motion, edit.object.page - 1),
    );
  });

  if (!isShape(object)) return null;
  const { color } = getShape(object);
  return (
    <View aria-hidden style={[styles.overlay, getBlendStyle(object)]}>
      <Svg width="100%" height="100%">
        <AnimatedPath
          animatedProps={geometry}
          fill={color}
          stroke={color}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  overlay: { position: "absolute", inset: 0, pointerEvents: "none" },
});
