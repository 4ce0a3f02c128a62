import { getRectCenter } from "@sheaf/common/geometry/rects";
import { useMemo, type ReactElement } from "react";
import { View } from "react-native";
import {
  Gesture,
  GestureDetector,
  type PanGesture,
} from "react-native-gesture-handler";
import type { SharedValue } from "react-native-reanimated";
import { createStylesHook } from "../../../app/theme/theme";
import { MIN_TOUCH_SIZE } from "../../../app/theme/tokens";
import { playHaptic } from "../../../common/haptics";
import { PageAnchor } from "../../../common/pageCanvas/PageAnchor";
import { useSettledScale } from "../../../common/pageCanvas/usePageCanvas";
import {
  moveSelectionEnd,
  type SelectionEnd,
  type TextSelection,
} from "../services/TextSelection";
import type { Viewer, ViewerProps } from "../services/Viewer";

const KNOB_SIZE = 20;

interface SelectionHandleProps extends ViewerProps {
  selection: TextSelection;
  end: SelectionEnd;
  isDragging: SharedValue<boolean>;
}

/** It runs on the JavaScript thread, where the page's words are. */
function createHandleGesture(
  { canvas, selectionStore }: Viewer,
  end: SelectionEnd,
  isDragging: SharedValue<boolean>,
): PanGesture {
  const drag: { initial: TextSelection | null } = { initial: null };
  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onStart(() => {
      drag.initial = selectionStore.getState().selection;
      isDragging.set(true);
    })
    .onUpdate(({ translationX, translationY }) => {
      if (!drag.initial) return;
      const { x, y } = getRectCenter(drag.initial[end].rect);
      const { scale } = canvas.getPlacement(drag.initial.pageIndex);
      const selection = moveSelectionEnd(drag.initial, end, {
        x: x + translationX / scale,
        y: y + translationY / scale,
      });
      if (selection[end] === selectionStore.getState().selection?.[end]) return;
      selectionStore.setState({ selection });
      playHaptic("tick");
    })
    .onFinalize(() => isDragging.set(false));
}

/** A knob below one end of the selection, where the finger does not hide the text. */
export function SelectionHandle({
  viewer,
  selection,
  end,
  isDragging,
}: SelectionHandleProps): ReactElement {
  const styles = useStyles();
  const { pageIndex } = selection;
  const { rect } = selection[end];
  const scale = useSettledScale(viewer.canvas, pageIndex);
  const gesture = useMemo(
    () => createHandleGesture(viewer, end, isDragging),
    [viewer, end, isDragging],
  );
  // Android sends no touch to a view outside its parent, so the anchor itself is shifted.
  const x = end === "first" ? rect.x - MIN_TOUCH_SIZE / scale : rect.x + rect.w;

  return (
    <PageAnchor
      canvas={viewer.canvas}
      pageIndex={pageIndex}
      x={x}
      y={rect.y + rect.h}
    >
      <GestureDetector gesture={gesture}>
        <View
          testID={`selection-${end}`}
          collapsable={false}
          style={styles.target}
        >
          <View style={[styles.knob, styles[end]]} />
        </View>
      </GestureDetector>
    </PageAnchor>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: KNOB_SIZE / 2,
    backgroundColor: colors.primaryOnPaper,
  },
  first: { alignSelf: "flex-end", borderTopRightRadius: 0 },
  last: { borderTopLeftRadius: 0 },
}));
