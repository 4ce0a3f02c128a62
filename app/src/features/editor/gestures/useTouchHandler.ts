import { useMemo } from "react";
import { useSharedValue } from "react-native-reanimated";
import type { TouchHandler } from "../../../common/pageCanvas/TouchHandler";
import type { EditorObject } from "../model/EditorObject";
import { useEditor } from "../state/Editor";
import { createDragHandler, type ActiveDrag } from "./createDragHandler";
import {
  createDrawingHandler,
  type Drawing,
  type Stroke,
} from "./createDrawingHandler";
import { useEdgeScrolling } from "./useEdgeScrolling";

/** A finger on the selected object drags it. Elsewhere it draws if a tool does, and otherwise scrolls. */
export function useTouchHandler(
  selectedObject: EditorObject | undefined,
  drawing: Drawing | undefined,
): TouchHandler {
  const editor = useEditor();
  const activeDrag = useSharedValue<ActiveDrag | null>(null);
  const activeStroke = useSharedValue<Stroke | null>(null);
  const dragHandler = useMemo(
    () =>
      selectedObject && createDragHandler(editor, activeDrag, selectedObject),
    [editor, activeDrag, selectedObject],
  );
  useEdgeScrolling(activeDrag, dragHandler);

  return useMemo(() => {
    const drawingHandler =
      drawing && createDrawingHandler(editor, activeStroke, drawing);
    const getOwner = (): TouchHandler | undefined => {
      "worklet";
      return activeDrag.get() ? dragHandler : drawingHandler;
    };
    return {
      onStart: (point) => {
        "worklet";
        activeDrag.set(null);
        return Boolean(
          dragHandler?.onStart(point) || drawingHandler?.onStart(point),
        );
      },
      onMove: (point) => {
        "worklet";
        getOwner()?.onMove(point);
      },
      onEnd: () => {
        "worklet";
        return getOwner()?.onEnd() ?? false;
      },
      onCancel: () => {
        "worklet";
        getOwner()?.onCancel();
      },
    };
  }, [editor, activeDrag, activeStroke, dragHandler, drawing]);
}
