import type { ReactElement } from "react";
import { SignatureControls } from "../../signatures/components/SignatureControls";
import { withPayload, type EditorObject } from "../model/EditorObject";
import { useEditor, type Editor } from "../state/Editor";
import { updateObject } from "../state/objectActions";
import {
  getSizeFactor,
  rememberStyle,
  type StyledType,
  type ToolStyles,
} from "../state/toolStyles";
import { restyleText } from "../text/textPlacement";
import { changeTypedText } from "../text/typing";
import { CheckControls } from "./CheckControls";
import { HighlightControls } from "./HighlightControls";
import { ImageControls } from "./ImageControls";
import { InkControls } from "./InkControls";
import type { StyleControlsProps } from "./StyleControlsProps";
import { TextControls } from "./TextControls";
import { WhiteoutControls } from "./WhiteoutControls";

function changeTextStyle(
  editor: Editor,
  object: EditorObject<"text">,
  changes: Partial<ToolStyles["text"]>,
): void {
  const isTyping = editor.store.getState().selection?.kind === "typing";
  if (isTyping) changeTypedText(editor, changes);
  else updateObject(editor, restyleText(object, changes));
  // Matching the page's own text says nothing about the style that the user prefers.
  if (object.payload.replacedArea) return;
  const sizeFactor = getSizeFactor(editor.canvas.getPageSize(object.page - 1));
  rememberStyle(
    "text",
    changes.fontSize ? { fontSize: changes.fontSize / sizeFactor } : changes,
  );
}

/** Restyles `object`. Its tool then continues in that style. */
export function ObjectControls({
  object,
}: {
  object: EditorObject;
}): ReactElement | null {
  const editor = useEditor();
  const createHandler =
    <Type extends StyledType>(
      type: Type,
    ): StyleControlsProps<Type>["onChange"] =>
    (changes, mergeKey) => {
      updateObject(editor, withPayload(object, changes), mergeKey);
      rememberStyle(type, changes);
    };

  switch (object.type) {
    case "text":
      return (
        <TextControls
          value={object.payload}
          onChange={(changes) => changeTextStyle(editor, object, changes)}
        />
      );
    case "image":
      return (
        <ImageControls
          value={object.payload}
          onChange={createHandler("image")}
        />
      );
    case "ink":
      return (
        <InkControls value={object.payload} onChange={createHandler("ink")} />
      );
    case "highlight":
      return (
        <HighlightControls
          value={object.payload}
          onChange={createHandler("highlight")}
        />
      );
    case "whiteout":
      return (
        <WhiteoutControls
          value={object.payload}
          onChange={createHandler("whiteout")}
        />
      );
    case "check":
      return (
        <CheckControls
          value={object.payload}
          onChange={createHandler("check")}
        />
      );
    case "signature":
      return <SignatureControls object={object} />;
    default:
      return null;
  }
}
