import type { ReactElement, ReactNode } from "react";
import type { PageOverlay } from "../../../common/pageCanvas/CanvasPage";
import { PageCanvas } from "../../../common/pageCanvas/PageCanvas";
import type { PageLayer } from "../../../common/pageCanvas/pageLayers";
import { FieldMarkers } from "../../forms/components/FieldMarkers";
import { PageFields } from "../../forms/components/PageFields";
import { useTouchHandler } from "../gestures/useTouchHandler";
import { usePageRenderers } from "../hooks/usePageRenderers";
import { ObjectMarkers } from "../objects/ObjectMarkers";
import { PageObjects } from "../objects/PageObjects";
import { LiveShape } from "../selection/LiveShape";
import { Loupe } from "../selection/Loupe";
import { SelectionOverlay } from "../selection/SelectionOverlay";
import { useEditor, useEditorState } from "../state/Editor";
import { getSelectedObject } from "../state/editorStore";
import { handleTap, isTapImmediate } from "../tools/handleTap";
import { useDrawing } from "../tools/useDrawing";

function renderLayerContent(layer: PageLayer): ReactElement {
  return (
    <PageFields layer={layer}>
      <PageObjects layer={layer} />
    </PageFields>
  );
}

function renderPageOverlay(overlay: PageOverlay): ReactElement {
  return (
    <>
      <FieldMarkers {...overlay} />
      <ObjectMarkers {...overlay} />
    </>
  );
}

interface EditorCanvasProps {
  bottomInset: number;
  children: ReactNode;
}

export function EditorCanvas({
  bottomInset,
  children,
}: EditorCanvasProps): ReactElement {
  const editor = useEditor();
  const drawing = useDrawing();
  const touchHandler = useTouchHandler(
    useEditorState(getSelectedObject),
    drawing,
  );

  const getPageRenderer = usePageRenderers();
  const content = {
    canvas: editor.canvas,
    file: editor.file,
    getPageRenderer,
    renderLayerContent,
  };

  return (
    <PageCanvas
      {...content}
      insets={{ bottom: bottomInset }}
      touchHandler={touchHandler}
      renderPageOverlay={renderPageOverlay}
      isTapImmediate={(tap) => isTapImmediate(editor, tap)}
      onTap={(tap) => handleTap(editor, tap)}
    >
      {drawing && <LiveShape object={drawing.template} />}
      {children}
      <SelectionOverlay />
      <Loupe {...content} />
    </PageCanvas>
  );
}
