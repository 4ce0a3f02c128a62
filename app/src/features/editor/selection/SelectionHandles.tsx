import type { ReactElement } from "react";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { Icon } from "../../../common/components/Icon";
import { getLivePlacement } from "../../../common/pageCanvas/CanvasMotion";
import { toCanvasPoint } from "../../../common/pageCanvas/viewport";
import type { EditorObject } from "../model/EditorObject";
import { getHandles } from "../model/handles";
import { useEditor } from "../state/Editor";
import { useSelectionStyles } from "./selectionStyles";

interface HandleProps {
  object: EditorObject;
  index: number;
  isRotation: boolean;
}

function SelectionHandle({
  object,
  index,
  isRotation,
}: HandleProps): ReactElement {
  const styles = useSelectionStyles();
  const { liveEdit, canvas } = useEditor();
  const { motion } = canvas;
  const position = useAnimatedStyle(() => {
    const shown = liveEdit.get()?.object ?? object;
    const placement = getLivePlacement(motion, shown.page - 1);
    const handle = getHandles(shown, placement.scale)[index];
    if (!handle || shown.id !== object.id) return { opacity: 0 };
    const { x, y } = toCanvasPoint(placement, handle.position);
    return { opacity: 1, transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <Animated.View
      testID="selection-handle"
      style={[styles.handle, isRotation && styles.rotation, position]}
    >
      {isRotation && (
        <Icon name="rotate-right" size={18} color="primaryOnPaper" />
      )}
    </Animated.View>
  );
}

/** Shows where to drag. The touches themselves go to the canvas. */
export function SelectionHandles({
  object,
}: {
  object: EditorObject;
}): ReactElement {
  return (
    <>
      {getHandles(object, 1).map(({ action }, index) => (
        <SelectionHandle
          key={index}
          object={object}
          index={index}
          isRotation={action.kind === "rotate"}
        />
      ))}
    </>
  );
}
