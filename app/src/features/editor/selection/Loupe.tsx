import { clamp } from "@sheaf/common/math/clamp";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { createStylesHook } from "../../../app/theme/theme";
import { RADII } from "../../../app/theme/tokens";
import { getLivePlacement } from "../../../common/pageCanvas/CanvasMotion";
import {
  CanvasPage,
  type PageContentProps,
} from "../../../common/pageCanvas/CanvasPage";
import { toCanvasPoint } from "../../../common/pageCanvas/viewport";
import { usePageObjects } from "../hooks/usePageObjects";
import { useEditor, useEditorState } from "../state/Editor";
import { getSelectedObject } from "../state/editorStore";
import { ObjectFrame } from "./ObjectFrame";

// In pixels.
const WIDTH = 148;
const HEIGHT = 84;
const FINGER_CLEARANCE = 44;
const EDGE_MARGIN = 4;
const MAGNIFICATION = 2;
/** Mounting a second copy of more objects would stall the start of a drag. */
const MAX_MAGNIFIED_OBJECT_COUNT = 80;

function Lens(props: PageContentProps & { pageIndex: number }): ReactElement {
  const styles = useStyles();
  const object = useEditorState(getSelectedObject);
  const { liveEdit, canvas } = useEditor();
  const { motion } = canvas;
  const showsObjects =
    usePageObjects(props.pageIndex).length <= MAX_MAGNIFIED_OBJECT_COUNT;
  const focus = useDerivedValue(() => {
    const edit = liveEdit.get();
    return (
      edit?.focus &&
      toCanvasPoint(getLivePlacement(motion, edit.object.page - 1), edit.focus)
    );
  });

  const position = useAnimatedStyle(() => {
    const point = focus.get();
    if (!point) return { opacity: 0 };
    const { width } = motion.layout.get();
    const top = point.y - FINGER_CLEARANCE - HEIGHT;
    // With no room above the finger, the lens moves to its side.
    const direction = point.x < width / 2 ? 1 : -1;
    const shift =
      top < EDGE_MARGIN ? direction * (WIDTH / 2 + FINGER_CLEARANCE) : 0;
    const left = clamp(
      point.x + shift - WIDTH / 2,
      EDGE_MARGIN,
      width - WIDTH - EDGE_MARGIN,
    );
    return {
      opacity: 1,
      transform: [
        { translateX: left },
        { translateY: Math.max(EDGE_MARGIN, top) },
      ],
    };
  });

  const magnification = useAnimatedStyle(() => {
    const { x, y } = focus.get() ?? { x: 0, y: 0 };
    return {
      transform: [
        { scale: MAGNIFICATION },
        { translateX: WIDTH / 2 - x },
        { translateY: HEIGHT / 2 - y },
      ],
    };
  });

  return (
    <Animated.View aria-hidden testID="loupe" style={[styles.lens, position]}>
      <Animated.View style={[StyleSheet.absoluteFill, magnification]}>
        <CanvasPage
          {...props}
          renderLayerContent={
            showsObjects ? props.renderLayerContent : undefined
          }
        />
        <ObjectFrame object={object} />
      </Animated.View>
      <View style={styles.rim} />
    </Animated.View>
  );
}

/** Magnifies what the finger hides while it places an edge or a small object. */
export function Loupe(props: PageContentProps): ReactElement | null {
  const { liveEdit } = useEditor();
  const [pageIndex, setPageIndex] = useState<number | null>(null);
  useAnimatedReaction(
    () => {
      const edit = liveEdit.get();
      return edit?.focus ? edit.object.page - 1 : null;
    },
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setPageIndex, current);
    },
  );
  return pageIndex === null ? null : (
    <Lens key={pageIndex} pageIndex={pageIndex} {...props} />
  );
}

const useStyles = createStylesHook(({ colors, floatingShadow }) => ({
  lens: {
    position: "absolute",
    left: 0,
    top: 0,
    width: WIDTH,
    height: HEIGHT,
    overflow: "hidden",
    borderRadius: RADII.sheet,
    backgroundColor: colors.canvas,
    boxShadow: floatingShadow,
    pointerEvents: "none",
  },
  rim: {
    flex: 1,
    borderWidth: 2,
    borderRadius: RADII.sheet,
    borderColor: colors.paperLine,
  },
}));
