import { listBlanksQuery } from "@sheaf/common/queries/editorQueries";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../common/components/Button";
import { MAX_BAR_WIDTH } from "../controls/FloatingBar";
import { useCachedQuery } from "../hooks/useCachedQuery";
import { setSelection } from "../state/actions";
import { useEditor } from "../state/Editor";
import type { TypingSelection } from "../state/editorStore";
import { moveToNextBlank } from "./nextBlank";

function NextBlankButton({
  pageIndex,
}: {
  pageIndex: number;
}): ReactElement | null {
  const { t } = useTranslation();
  const editor = useEditor();
  const blanks = useCachedQuery(listBlanksQuery, { pageIndex });
  // Loaded ahead, so that no keystroke arrives while Next turns the page.
  useCachedQuery(listBlanksQuery, {
    pageIndex: Math.min(pageIndex + 1, editor.canvas.pageSizes.length - 1),
  });
  if (!blanks?.length) return null;
  return (
    <Button
      isCompact
      variant="tonal"
      icon="keyboard-tab"
      label={t("editor.text.nextBlank")}
      onPress={() => editor.enqueueTask(() => moveToNextBlank(editor))}
    />
  );
}

export function TypingButtons({
  object,
  isInBlank,
}: TypingSelection): ReactElement {
  const { t } = useTranslation();
  const editor = useEditor();
  return (
    <View style={styles.row}>
      {isInBlank && <NextBlankButton pageIndex={object.page - 1} />}
      <Button
        isCompact
        icon="check"
        label={t("common.done")}
        onPress={() => setSelection(editor, null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    width: MAX_BAR_WIDTH,
    maxWidth: "100%",
    flexDirection: "row",
    justifyContent: "flex-end",
    gap: 8,
    pointerEvents: "box-none",
  },
});
