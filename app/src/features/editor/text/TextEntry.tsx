import { useEffect, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput } from "react-native";
import { useAppTheme } from "../../../app/theme/theme";
import { PageAnchor } from "../../../common/pageCanvas/PageAnchor";
import { useSettledScale } from "../../../common/pageCanvas/usePageCanvas";
import { useEditor } from "../state/Editor";
import type { TypingSelection } from "../state/editorStore";
import { getInputLayout } from "./getInputLayout";
import { skipPrintedCells } from "./textPlacement";
import { changeTypedText } from "./typing";
import { useDocumentFont } from "./useDocumentFont";
import { useTypingViewport } from "./useTypingViewport";

/** The input over the text that is being typed, in the same font file and at the same size. */
export function TextEntry({
  object,
  mergeKey,
  initialCaretIndex,
}: TypingSelection): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const editor = useEditor();
  const { canvas } = editor;
  const { text, fontSize, align, cellWidth, printedCellIndexes } =
    object.payload;
  const pageIndex = object.page - 1;
  const { origin, style } = getInputLayout(
    object,
    canvas.getPageSize(pageIndex),
    useSettledScale(canvas, pageIndex),
  );
  const fontFamily = useDocumentFont(object.payload);

  // One input serves consecutive texts, so that the keyboard stays open between them.
  const inputRef = useRef<TextInput>(null);
  const [caret, setCaret] = useState<{ mergeKey: string; index: number }>();
  const hasReportedCaret = caret?.mergeKey === mergeKey;
  useTypingViewport(object, hasReportedCaret ? caret.index : initialCaretIndex);
  useEffect(
    () => inputRef.current?.focus(),
    [mergeKey, fontFamily, fontSize, align],
  );

  function changeText(typed: string): void {
    const changes = { text: skipPrintedCells(typed, printedCellIndexes) };
    if (!hasReportedCaret) setCaret({ mergeKey, index: typed.length });
    changeTypedText(editor, changes);
  }

  return (
    <PageAnchor canvas={canvas} pageIndex={pageIndex} {...origin}>
      <TextInput
        ref={inputRef}
        aria-label={t("editor.text.input")}
        value={text}
        selection={
          hasReportedCaret
            ? undefined
            : { start: initialCaretIndex, end: initialCaretIndex }
        }
        multiline
        scrollEnabled={false}
        allowFontScaling={false}
        autoCorrect={false}
        autoCapitalize={cellWidth ? "characters" : "sentences"}
        disableFullscreenUI
        textBreakStrategy="simple"
        maxLength={
          cellWidth ? Math.round(object.rect.w / cellWidth) : undefined
        }
        cursorColor={colors.primaryOnPaper}
        onSelectionChange={({ nativeEvent }) =>
          setCaret({ mergeKey, index: nativeEvent.selection.end })
        }
        onChangeText={changeText}
        style={[styles.input, style, { fontFamily }]}
      />
    </PageAnchor>
  );
}

const styles = StyleSheet.create({
  input: {
    padding: 0,
    paddingTop: 0,
    overflow: "hidden",
    includeFontPadding: false,
    textAlignVertical: "top",
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
