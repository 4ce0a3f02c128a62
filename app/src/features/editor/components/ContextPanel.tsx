import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FieldNavigator } from "../../forms/components/FieldNavigator";
import { FormBar } from "../../forms/components/FormBar";
import { ObjectControls } from "../controls/ObjectControls";
import { useEditorState } from "../state/Editor";
import { getSelectedObject } from "../state/editorStore";
import { MissingCharactersWarning } from "../text/MissingCharactersWarning";
import { TypingButtons } from "../text/TypingButtons";
import { getActiveTool } from "../tools/editorTools";
import { Hint } from "./Hint";

/** The controls of the selected object or field, or else the hint and the controls of the active tool. */
export function ContextPanel(): ReactElement | null {
  const { t } = useTranslation();
  const tool = useEditorState(getActiveTool);
  const isErasing = useEditorState((state) => state.isErasing);
  const selection = useEditorState((state) => state.selection);
  const selectedObject = useEditorState(getSelectedObject);
  const isTyping = selection?.kind === "typing";
  const object = isTyping ? selection.object : selectedObject;

  if (selection?.kind === "field") return <FieldNavigator {...selection} />;
  if (object) {
    return (
      <>
        {object.type === "text" && (
          <MissingCharactersWarning {...object.payload} />
        )}
        {isTyping && <TypingButtons {...selection} />}
        <ObjectControls object={object} />
      </>
    );
  }
  if (!tool) return <FormBar />;
  return (
    <>
      {!selection && (
        <Hint
          text={t(
            isErasing
              ? "editor.pen.eraserHint"
              : `editor.tools.${tool.id}.hint`,
          )}
        />
      )}
      <tool.Bar />
    </>
  );
}
