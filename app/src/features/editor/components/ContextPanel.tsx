import { layoutTextQuery } from "@sheaf/common/queries/editorQueries";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../../../common/components/Button";
import { ObjectControls } from "../controls/ObjectControls";
import { useCachedQuery } from "../hooks/useCachedQuery";
import type { EditorObject } from "../model/EditorObject";
import { setSelection } from "../state/actions";
import { useEditor, useEditorState } from "../state/Editor";
import { getSelectedObject } from "../state/editorStore";
import { getLayoutParams } from "../text/fitTextBox";
import { getActiveTool } from "../tools/editorTools";
import { Hint } from "./Hint";

function MissingCharactersWarning({
  object,
}: {
  object: EditorObject<"text">;
}): ReactElement | null {
  const { t } = useTranslation();
  const characters = useCachedQuery(
    layoutTextQuery,
    getLayoutParams(object),
  )?.missingCharacters.join(" ");
  return characters ? (
    <Hint isWarning text={t("editor.text.missingCharacters", { characters })} />
  ) : null;
}

/** The controls of the selected object, or else the hint and the controls of the active tool. */
export function ContextPanel(): ReactElement | null {
  const { t } = useTranslation();
  const editor = useEditor();
  const tool = useEditorState(getActiveTool);
  const isErasing = useEditorState((state) => state.isErasing);
  const selection = useEditorState((state) => state.selection);
  const selectedObject = useEditorState(getSelectedObject);
  const isTyping = selection?.kind === "typing";
  const object = isTyping ? selection.object : selectedObject;

  if (object) {
    return (
      <>
        {object.type === "text" && <MissingCharactersWarning object={object} />}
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
  if (!tool) return null;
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
