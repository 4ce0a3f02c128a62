import { getBoundingRect } from "@sheaf/common/geometry/rects";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../../common/components/IconButton";
import { FloatingBar } from "../controls/FloatingBar";
import { IconChoices } from "../controls/IconChoices";
import { InkControls } from "../controls/InkControls";
import { useToolStyle } from "../controls/useToolStyle";
import { UNPLACED, type Drawing } from "../gestures/createDrawingHandler";
import { createObject } from "../model/EditorObject";
import { changeObjects } from "../state/actions";
import { useEditor, useEditorState, type Editor } from "../state/Editor";
import type { ToolStyles } from "../state/toolStyles";
import type { EditorTool } from "./EditorTool";

const SHAPE_ICONS = {
  freehand: "gesture",
  line: "vector-line",
  arrow: "arrow-top-right",
  rectangle: "rectangle-outline",
  ellipse: "ellipse-outline",
} as const;

export function createPenDrawing(
  editor: Editor,
  style: ToolStyles["ink"],
): Drawing {
  const template = createObject({
    ...UNPLACED,
    type: "ink",
    payload: { ...style, points: [UNPLACED.rect] },
  });
  return {
    template,
    buildObject: ({
      pageIndex,
      sizeFactor,
      start,
      end,
      isDrag,
      points: samples,
    }) => {
      "worklet";
      const isFreehand = style.shape === "freehand";
      if (!isFreehand && !isDrag) return null;
      const points = isFreehand ? samples : [start, end];
      const payload = {
        ...style,
        points,
        strokeWidth: style.strokeWidth * sizeFactor,
      };
      return {
        ...template,
        page: pageIndex + 1,
        rect: getBoundingRect(points),
        payload,
      };
    },
    onFinish: (object) => changeObjects(editor, { upserts: [object] }),
  };
}

function PenBar(): ReactElement {
  const { t } = useTranslation();
  const { store } = useEditor();
  const { value, onChange } = useToolStyle("ink");
  const isErasing = useEditorState((state) => state.isErasing);
  const [showsShapes, setShowsShapes] = useState(false);

  function changeStyle(changes: Partial<ToolStyles["ink"]>): void {
    onChange(changes);
    setShowsShapes(false);
    store.setState({ isErasing: false });
  }

  function toggleEraser(): void {
    setShowsShapes(false);
    store.setState({ isErasing: !isErasing });
  }

  return (
    <>
      {showsShapes && (
        <FloatingBar>
          <IconChoices
            icons={SHAPE_ICONS}
            value={value.shape}
            getLabel={(shape) => t(`editor.pen.shapes.${shape}`)}
            onChange={(shape) => changeStyle({ shape })}
          />
        </FloatingBar>
      )}
      <InkControls value={value} onChange={changeStyle}>
        <IconButton
          icon={
            value.shape === "freehand"
              ? "shape-outline"
              : SHAPE_ICONS[value.shape]
          }
          color={value.shape === "freehand" ? "text" : "primary"}
          label={t("editor.pen.shape")}
          onPress={() => setShowsShapes(!showsShapes)}
        />
        <IconButton
          icon="eraser-variant"
          label={t("editor.pen.eraser")}
          isChecked={isErasing}
          onPress={toggleEraser}
        />
      </InkControls>
    </>
  );
}

export const penTool: EditorTool = { id: "pen", icon: "draw-pen", Bar: PenBar };
