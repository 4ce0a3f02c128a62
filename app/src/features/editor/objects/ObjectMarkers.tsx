import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createStylesHook } from "../../../app/theme/theme";
import type { PageOverlay } from "../../../common/pageCanvas/CanvasPage";
import {
  getDashedBorderStyle,
  getOverlayRectStyle,
} from "../../../common/pageCanvas/placementStyles";
import { usePageObjects } from "../hooks/usePageObjects";
import type { DrawnObject } from "../model/EditorObject";
import { getObjectBounds } from "../model/objectGeometry";
import { selectObject } from "../state/actions";
import { useEditor, useEditorState } from "../state/Editor";

const ACTIVATE = [{ name: "activate" }];

interface ObjectMarkerProps {
  object: DrawnObject;
  scale: number;
  isOutlined: boolean;
}

const ObjectMarker = memo(function ObjectMarker({
  object,
  scale,
  isOutlined,
}: ObjectMarkerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const editor = useEditor();
  const text = object.type === "text" ? object.payload.text : "";
  const bounds = getObjectBounds(object);
  return (
    <View
      accessible
      role="img"
      aria-label={t(`editor.objects.${object.type}`, { text })}
      accessibilityActions={ACTIVATE}
      onAccessibilityAction={() => selectObject(editor, object)}
      style={[
        getOverlayRectStyle(bounds, scale),
        isOutlined && [
          styles.outline,
          getDashedBorderStyle(bounds.w * scale, bounds.h * scale),
        ],
      ]}
    />
  );
});

/** Names each object for screen readers, and outlines white-out, which is otherwise invisible, while a tool is active. */
export function ObjectMarkers({ pageIndex, scale }: PageOverlay): ReactElement {
  const hasActiveTool = useEditorState(
    ({ activeToolId }) => activeToolId !== null,
  );
  return (
    <>
      {usePageObjects(pageIndex).map((object) => (
        <ObjectMarker
          key={object.id}
          object={object}
          scale={scale}
          isOutlined={hasActiveTool && object.type === "whiteout"}
        />
      ))}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  outline: { borderWidth: 1, borderColor: colors.paperLine },
}));
