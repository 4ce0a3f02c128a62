import { LINE_HEIGHT_RATIO } from "@sheaf/common/text/textStyle";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, TextInput, type TextStyle } from "react-native";
import { useAppTheme } from "../../../app/theme/theme";
import { PageAnchor } from "../../../common/pageCanvas/PageAnchor";
import { useSettledScale } from "../../../common/pageCanvas/usePageCanvas";
import { withPayload, type EditorObject } from "../model/EditorObject";
import { useEditor } from "../state/Editor";
import { ANCHOR_FRACTIONS, getWrapWidth } from "./fitTextBox";
import { skipPrintedCells } from "./textPlacement";
import { updateTypedObject } from "./typing";
import { useDocumentFont } from "./useDocumentFont";
import { useTypingViewport } from "./useTypingViewport";

/** Room for the letters that the engine has not measured yet, in font sizes. */
const GROWTH_ALLOWANCE = 3;
const MONOSPACE_ADVANCE = 0.6;

/** The input over the text that is being typed, in the same font file and at the same size. */
export function TextEntry({
  object,
}: {
  object: EditorObject<"text">;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const editor = useEditor();
  const { canvas } = editor;
  const { id, rect, payload } = object;
  const { text, fontSize, color, align, cellWidth, printedCellIndexes } =
    payload;
  const pageIndex = object.page - 1;
  const scale = useSettledScale(canvas, pageIndex);
  const fontFamily = useDocumentFont(payload);
  const inputRef = useRef<TextInput>(null);
  const [caret, setCaret] = useState<{
    id: string;
    start: number;
    end: number;
  }>();
  const selection =
    caret?.id === id ? caret : { start: text.length, end: text.length };
  useTypingViewport(object, selection.end);

  // One input serves consecutive texts, so that the keyboard stays open between them.
  useEffect(
    () => inputRef.current?.focus(),
    [id, fontFamily, fontSize, color, align],
  );

  const spacing = cellWidth ? cellWidth - fontSize * MONOSPACE_ADVANCE : 0;
  // Android centres each letter in its spacing; iOS adds the spacing after it.
  const indent = Platform.OS === "android" ? 0 : spacing / 2;
  const roomyWidth = rect.w + fontSize * GROWTH_ALLOWANCE;
  const width = cellWidth
    ? roomyWidth
    : Math.min(roomyWidth, getWrapWidth(object, canvas.getPageSize(pageIndex)));
  const textStyle: TextStyle = {
    width: Math.ceil(width * scale),
    height: Math.ceil(rect.h * scale) + 1,
    fontFamily,
    fontSize: fontSize * scale,
    lineHeight: fontSize * scale * LINE_HEIGHT_RATIO,
    letterSpacing: spacing * scale,
    textAlign: align,
    color,
  };

  return (
    <PageAnchor
      canvas={canvas}
      pageIndex={pageIndex}
      x={rect.x + indent + (rect.w - width) * ANCHOR_FRACTIONS[align]}
      y={rect.y}
    >
      <TextInput
        ref={inputRef}
        aria-label={t("editor.text.input")}
        value={text}
        selection={caret?.id === id ? undefined : selection}
        multiline
        scrollEnabled={false}
        allowFontScaling={false}
        autoCorrect={false}
        autoCapitalize={cellWidth ? "characters" : "sentences"}
        disableFullscreenUI
        textBreakStrategy="simple"
        maxLength={cellWidth ? Math.round(rect.w / cellWidth) : undefined}
        cursorColor={colors.primaryOnPaper}
        onSelectionChange={({ nativeEvent }) =>
          setCaret({ id, ...nativeEvent.selection })
        }
        onChangeText={(typed) =>
          updateTypedObject(
            editor,
            withPayload<"text">(object, {
              text: skipPrintedCells(typed, printedCellIndexes),
            }),
          )
        }
        style={[styles.input, textStyle]}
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
