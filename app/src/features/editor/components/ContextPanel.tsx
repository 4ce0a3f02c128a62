import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../../../common/components/Button";
import { FieldNavigator } from "../../forms/components/FieldNavigator";
import { FormBar } from "../../forms/components/FormBar";
import { ObjectControls } from "../controls/ObjectControls";
import { setSelection } from "../state/actions";
import { useEditor, useEditorState } from "../state/Editor";
import { getSelectedObject } from "../state/editorStore";
import { MissingCharactersWarning } from "../text/MissingCharactersWarning";
import { getActiveTool } from "../tools/editorTools";
import { Hint } from "./Hint";

/** The controls of the selected object or field, or else the hint and the controls of the active tool. */
export function ContextPanel(): ReactElement | null {
  const { t } = useTranslation();
  const editor = useEditor();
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
        {isTyping && (
          <Button
            isCompact
            icon="check"
            label={t("common.done")}
            onPress={() => setSelection(editor, null)}
            style={styles.done}
          />
        )}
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

const styles = StyleSheet.create({ done: { alignSelf: "flex-end" } });
