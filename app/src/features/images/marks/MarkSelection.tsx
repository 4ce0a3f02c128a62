import { getRectCenter } from "@sheaf/common/geometry/rects";
import type { ReactElement, ReactNode } from "react";
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from "react-native-reanimated";
import { Icon } from "../../../common/components/Icon";
import { getHandles } from "../../editor/model/handles";
import type { Guides } from "../../editor/model/snapping";
import { useSelectionStyles } from "../../editor/selection/selectionStyles";
import type { MarkObject } from "./Mark";
import type { LiveMark } from "./useMarkGesture";

const GUIDE_AXES = ["vertical", "horizontal"] as const;

interface LiveProps {
  object: MarkObject;
  liveMark: SharedValue<LiveMark | null>;
}

function getShownObject(
  object: MarkObject,
  liveMark: LiveMark | null,
): MarkObject {
  "worklet";
  return liveMark?.object.id === object.id ? liveMark.object : object;
}

/** Moves, turns and scales `children`, which have the size of `object`, with the fingers. */
export function MarkContent({
  object,
  liveMark,
  children,
}: LiveProps & { children: ReactNode }): ReactElement {
  const styles = useSelectionStyles();
  const { w, h } = object.rect;
  const placement = useAnimatedStyle(() => {
    const { rect, payload } = getShownObject(object, liveMark.get());
    const { x, y } = getRectCenter(rect);
    return {
      transform: [
        { translateX: x - w / 2 },
        { translateY: y - h / 2 },
        { rotate: `${payload.rotation}deg` },
        { scale: rect.h / h },
      ],
    };
  });
  return (
    <Animated.View
      testID="mark"
      style={[styles.outline, { width: w, height: h }, placement]}
    >
      {children}
    </Animated.View>
  );
}

function MarkHandle({
  object,
  liveMark,
  index,
  isRotation,
}: LiveProps & { index: number; isRotation: boolean }): ReactElement {
  const styles = useSelectionStyles();
  const placement = useAnimatedStyle(() => {
    const position = getHandles(getShownObject(object, liveMark.get()), 1)[
      index
    ]?.position;
    return {
      transform: [
        { translateX: position?.x ?? 0 },
        { translateY: position?.y ?? 0 },
      ],
    };
  });
  return (
    <Animated.View
      testID="selection-handle"
      style={[styles.handle, isRotation && styles.rotation, placement]}
    >
      {isRotation && (
        <Icon name="rotate-right" size={18} color="primaryOnPaper" />
      )}
    </Animated.View>
  );
}

function SnapGuide({
  liveMark,
  axis,
}: Pick<LiveProps, "liveMark"> & { axis: keyof Guides }): ReactElement {
  const styles = useSelectionStyles();
  const placement = useAnimatedStyle(() => {
    const line = liveMark.get()?.guides[axis];
    if (!line) return { opacity: 0 };
    return {
      opacity: 1,
      width: line.w + 1,
      height: line.h + 1,
      transform: [{ translateX: line.x }, { translateY: line.y }],
    };
  });
  return <Animated.View style={[styles.outline, styles.guide, placement]} />;
}

/** The editor's outline, handles and snap guides, around a mark. */
export function MarkSelection({
  object,
  liveMark,
  canRotate,
}: LiveProps & { canRotate: boolean }): ReactElement {
  const styles = useSelectionStyles();
  const placement = useAnimatedStyle(() => {
    const { rect, payload } = getShownObject(object, liveMark.get());
    return {
      width: rect.w,
      height: rect.h,
      transform: [
        { translateX: rect.x },
        { translateY: rect.y },
        { rotate: `${payload.rotation}deg` },
      ],
    };
  });
  return (
    <>
      {GUIDE_AXES.map((axis) => (
        <SnapGuide key={axis} liveMark={liveMark} axis={axis} />
      ))}
      <Animated.View
        testID="selected-outline"
        style={[styles.outline, styles.selected, styles.haloed, placement]}
      />
      {getHandles(object, 1).map(({ action }, index) => {
        const isRotation = action.kind === "rotate";
        return (
          (canRotate || !isRotation) && (
            <MarkHandle
              key={index}
              object={object}
              liveMark={liveMark}
              index={index}
              isRotation={isRotation}
            />
          )
        );
      })}
    </>
  );
}
