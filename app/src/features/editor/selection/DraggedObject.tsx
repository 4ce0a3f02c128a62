import { getShape } from "@sheaf/common/editor/shapes";
import { getRectCenter, inflateRect } from "@sheaf/common/geometry/rects";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { getLivePlacement } from "../../../common/pageCanvas/CanvasMotion";
import { createLayer } from "../../../common/pageCanvas/pageLayers";
import { useSettledScale } from "../../../common/pageCanvas/usePageCanvas";
import { toCanvasPoint } from "../../../common/pageCanvas/viewport";
import { isShape, type EditorObject } from "../model/EditorObject";
import { getObjectBounds, getRotation } from "../model/objectGeometry";
import { getBlendStyle, LayerSvg } from "../objects/LayerSvg";
import { ObjectGraphic } from "../objects/ObjectGraphic";
import { useEditor } from "../state/Editor";

/** Room around `rect` for accents and arrowheads, in points. */
const OVERHANG = 10;

/** A picture of `object` that follows the finger by a transform, so that nothing is redrawn. */
export function DraggedObject({
  object,
}: {
  object: EditorObject;
}): ReactElement {
  const { liveEdit, canvas } = useEditor();
  const { motion } = canvas;
  const pageIndex = object.page - 1;
  const strokeWidth = isShape(object) ? (getShape(object).strokeWidth ?? 0) : 0;
  const region = inflateRect(
    getObjectBounds(object),
    OVERHANG + 3 * strokeWidth,
  );
  const layer = createLayer(
    pageIndex,
    region,
    useSettledScale(canvas, pageIndex),
    canvas.layout,
  );
  const { width, height } = layer;
  const layerScale = width / region.w;

  const position = useAnimatedStyle(() => {
    const edit = liveEdit.get();
    if (!edit || edit.isRedrawn)
      return { transform: [{ translateX: -width }, { translateY: -height }] };
    const dragged = edit.object;
    // Text wraps anew only when it is dropped.
    const rect =
      dragged.type === "text"
        ? { ...dragged.rect, w: object.rect.w }
        : dragged.rect;
    const growth = object.rect.w > 0 ? rect.w / object.rect.w : 1;
    const placement = getLivePlacement(motion, dragged.page - 1);
    const center = toCanvasPoint(placement, getRectCenter(rect));
    return {
      transform: [
        { translateX: center.x - width / 2 },
        { translateY: center.y - height / 2 },
        { rotate: `${getRotation(dragged) - getRotation(object)}deg` },
        { scale: (growth * placement.scale) / layerScale },
      ],
    };
  });

  return (
    <Animated.View
      style={[
        styles.picture,
        getBlendStyle(object),
        { width, height },
        position,
      ]}
    >
      <LayerSvg layer={layer}>
        <ObjectGraphic object={object} />
      </LayerSvg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  picture: { position: "absolute", left: 0, top: 0, pointerEvents: "none" },
});
