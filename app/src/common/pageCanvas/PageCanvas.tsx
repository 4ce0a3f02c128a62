import type { Size } from "@sheaf/common/geometry/types";
import {
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useAnimatedReaction } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";
import { useStore } from "zustand";
import { createStylesHook } from "../../app/theme/theme";
import type { CanvasInsets } from "./canvasLayout";
import { getViewport } from "./CanvasMotion";
import { CanvasPage, type PageContentProps } from "./CanvasPage";
import { useCanvasGesture, type CanvasGestureProps } from "./useCanvasGesture";

interface PageCanvasProps extends PageContentProps, CanvasGestureProps {
  insets?: Partial<CanvasInsets>;
  /** Drawn over the pages, in canvas pixels. */
  children?: ReactNode;
}

function MountedPages(props: PageContentProps): ReactElement {
  const styles = useStyles();
  const first = useStore(
    props.canvas.store,
    (state) => state.firstMountedIndex,
  );
  const last = useStore(props.canvas.store, (state) => state.lastMountedIndex);
  return (
    <View style={styles.pages}>
      {Array.from({ length: last - first + 1 }, (_, offset) => (
        <CanvasPage
          key={first + offset}
          pageIndex={first + offset}
          {...props}
        />
      ))}
    </View>
  );
}

/** All pages of a PDF in one column that scrolls and zooms. Only those near the screen are mounted. */
export function PageCanvas({
  insets: { top = 0, bottom = 0 } = {},
  onTap,
  onLongPress,
  isTapImmediate,
  touchHandler,
  children,
  ...contentProps
}: PageCanvasProps): ReactElement {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  const { canvas } = contentProps;
  const { motion, trackViewport } = canvas;
  const gesture = useCanvasGesture(canvas, {
    onTap,
    onLongPress,
    isTapImmediate,
    touchHandler,
  });
  const [size, setSize] = useState<Size>();

  useLayoutEffect(() => {
    // A screen that is covered by another can report an empty layout.
    if (size?.width && size.height) canvas.setBounds(size, { top, bottom });
  }, [canvas, size, top, bottom]);

  useAnimatedReaction(
    () => getViewport(motion),
    (viewport, previous) => {
      if (previous) scheduleOnRN(trackViewport, viewport);
    },
  );

  return (
    <View
      testID="page-canvas"
      style={[styles.canvas, { marginLeft: left, marginRight: right }]}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      <MountedPages {...contentProps} />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  canvas: { flex: 1, overflow: "hidden", backgroundColor: colors.canvas },
  pages: { flex: 1, pointerEvents: "none" },
}));
