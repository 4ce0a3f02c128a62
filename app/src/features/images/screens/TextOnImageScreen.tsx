import { MAX_STAMP_TEXT_LENGTH } from "@sheaf/common/tools/layout/layoutOptions";
import { layoutCaptionsQuery } from "@sheaf/common/queries/imageToolQueries";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Button } from "../../../common/components/Button";
import { IconButton } from "../../../common/components/IconButton";
import { TextField } from "../../../common/components/TextField";
import { translateError } from "../../../common/formatting/translateError";
import { useEngineQuery } from "../../../common/hooks/useEngineQuery";
import { TextControls } from "../../editor/controls/TextControls";
import type { ToolViewProps } from "../../tools/ToolView";
import { usePicture } from "../hooks/usePicture";
import { CaptionStage } from "../marks/CaptionStage";
import { useCaptionEditor } from "../marks/useCaptionEditor";
import { ImageScreen } from "./ImageScreen";

export function TextOnImageScreen(props: ToolViewProps): ReactElement {
  const { file, form } = props;
  const { t } = useTranslation();
  const isTyping = useKeyboardState(({ isVisible }) => isVisible);
  const picture = usePicture(props);
  const editor = useCaptionEditor(form);
  const { captions, current, updateCaption } = editor;
  const { data: layouts = [] } = useEngineQuery(
    layoutCaptionsQuery,
    file,
    captions,
  );

  const characters = layouts
    .flatMap((layout) => layout.missingCharacters)
    .join(" ");
  const [issue] = form.issues;

  return (
    <ImageScreen
      {...props}
      picture={picture}
      canSave={!characters}
      hint={t("images.text.hint")}
      hasChanges={form.isEdited("captions")}
      renderStage={(stage) => (
        <CaptionStage stage={stage} editor={editor} layouts={layouts} />
      )}
      floatingControls={
        <View style={styles.styleBar}>
          <TextControls
            value={current}
            onChange={(changes) => updateCaption(changes)}
          />
        </View>
      }
    >
      <TextField
        multiline
        isLabelHidden
        label={t("images.text.label")}
        value={current.text}
        maxLength={MAX_STAMP_TEXT_LENGTH}
        selectTextOnFocus={current.text === t("images.text.initial")}
        hint={issue && translateError(t, issue).message}
        error={characters && t("editor.text.missingCharacters", { characters })}
        onChangeText={(text) => updateCaption({ text })}
        trailing={
          isTyping && (
            <IconButton
              icon="check"
              color="primary"
              label={t("common.done")}
              onPress={Keyboard.dismiss}
            />
          )
        }
        style={styles.input}
      />
      <View style={[styles.actions, isTyping && styles.hidden]}>
        <Button
          isCompact
          variant="tonal"
          icon="plus"
          label={t("images.text.add")}
          onPress={editor.addCaption}
          style={styles.add}
        />
        <IconButton
          icon="format-text-variant-outline"
          label={t("images.text.outline")}
          isChecked={current.hasOutline}
          onPress={() => updateCaption({ hasOutline: !current.hasOutline })}
        />
        <IconButton
          icon="trash-can-outline"
          label={t("common.delete")}
          isDisabled={captions.length === 1}
          onPress={editor.deleteCaption}
        />
      </View>
    </ImageScreen>
  );
}

const styles = StyleSheet.create({
  styleBar: {
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 12,
    paddingBottom: 10,
  },
  input: { maxHeight: 72 },
  actions: { flexDirection: "row", alignItems: "center", gap: 4 },
  hidden: { display: "none" },
  add: { marginRight: "auto" },
});
