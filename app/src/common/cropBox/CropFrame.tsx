import type { Point, Rect } from "@sheaf/common/geometry/types";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { createStylesHook } from "../../app/theme/theme";
import { MIN_TOUCH_SIZE, RADII } from "../../app/theme/tokens";
import type { CropHandle } from "./cropGeometry";

/** How far one screen reader swipe moves an edge, in pixels. */
const ACCESSIBLE_STEP = 8;
const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }];
const CORNERS = [-1, 1].flatMap((x) => [-1, 1].map((y) => ({ x, y })));
const EDGES = [
  { name: "top", x: 0, y: -1 },
  { name: "left", x: -1, y: 0 },
  { name: "right", x: 1, y: 0 },
  { name: "bottom", x: 0, y: 1 },
] as const;

interface CropFrameProps {
  box: Rect;
  onMoveHandle(handle: CropHandle, offset: Point): void;
}

function getHandlePosition({ x, y }: CropHandle): ViewStyle {
  return { left: `${50 + 50 * x}%`, top: `${50 + 50 * y}%` };
}

function getEdgePercent(
  { x, y, w, h }: Rect,
  { name }: (typeof EDGES)[number],
): number {
  const edgeFractions = { top: y, left: x, right: x + w, bottom: y + h };
  return Math.round(edgeFractions[name] * 100);
}

/** The outline and handles of a CropBox. A screen reader adjusts each edge as a slider. */
export function CropFrame({ box, onMoveHandle }: CropFrameProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <View style={[StyleSheet.absoluteFill, styles.outline]} />
      {EDGES.map((edge) => (
        <View
          key={edge.name}
          accessible
          role="slider"
          aria-label={t(`layout.cropEdges.${edge.name}`)}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={getEdgePercent(box, edge)}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={({ nativeEvent: { actionName } }) => {
            const step =
              actionName === "increment" ? ACCESSIBLE_STEP : -ACCESSIBLE_STEP;
            onMoveHandle(edge, { x: step, y: step });
          }}
          style={[styles.handle, getHandlePosition(edge)]}
        >
          <View
            style={[
              styles.knob,
              edge.x ? styles.verticalKnob : styles.horizontalKnob,
            ]}
          />
        </View>
      ))}
      {CORNERS.map((corner, index) => (
        <View key={index} style={[styles.handle, getHandlePosition(corner)]}>
          <View style={styles.knob} />
        </View>
      ))}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  outline: { margin: -1, borderWidth: 2, borderColor: colors.primaryOnPaper },
  handle: {
    position: "absolute",
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    margin: -MIN_TOUCH_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
  },
  knob: {
    width: 16,
    height: 16,
    borderWidth: 2,
    borderRadius: RADII.pill,
    borderColor: colors.primaryOnPaper,
    backgroundColor: colors.paper,
  },
  horizontalKnob: { width: 24, height: 9 },
  verticalKnob: { width: 9, height: 24 },
}));
