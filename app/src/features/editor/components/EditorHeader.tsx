import { splitFileName } from "@sheaf/common/model/fileNames";
import type { ToolDefinition } from "@sheaf/common/tools/ToolDefinition";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../common/components/Button";
import { Header } from "../../../common/components/Header";
import { IconButton } from "../../../common/components/IconButton";
import { useSave } from "../hooks/useSave";
import { stepHistory } from "../state/actions";
import { useEditor, useEditorState } from "../state/Editor";

export function EditorHeader({ tool }: { tool: ToolDefinition }): ReactElement {
  const { t } = useTranslation();
  const editor = useEditor();
  const save = useSave(tool);
  const canUndo = useEditorState(({ history }) => history.past.length > 0);
  const canRedo = useEditorState(({ history }) => history.future.length > 0);
  const canSave = useEditorState(({ history }) => history.objects.length > 0);
  return (
    <Header
      isRaised
      leadingAction="close"
      title={splitFileName(editor.file.name).baseName}
    >
      <IconButton
        icon="undo"
        label={t("editor.undo")}
        isDisabled={!canUndo}
        onPress={() => stepHistory(editor, "undo")}
      />
      <IconButton
        icon="redo"
        label={t("editor.redo")}
        isDisabled={!canRedo}
        onPress={() => stepHistory(editor, "redo")}
      />
      <Button
        isCompact
        label={t("editor.save")}
        isDisabled={!canSave}
        onPress={save}
      />
    </Header>
  );
}
