import { useEffect, useRef, type ReactElement } from "react";
import { StyleSheet, TextInput } from "react-native";
import { useStore } from "zustand";
import { useAppTheme } from "../../../app/theme/theme";
import { PageAnchor } from "../../../common/pageCanvas/PageAnchor";
import { useSettledScale } from "../../../common/pageCanvas/usePageCanvas";
import { useEditor } from "../../editor/state/Editor";
import type { FieldSelection } from "../../editor/state/editorStore";
import { useDocumentFont } from "../../editor/text/useDocumentFont";
import {
  useFieldLabel,
  useFieldValue,
  useWidgetPreview,
} from "../hooks/useFieldState";
import { hasVisibleContent } from "../model/editedValues";
import { getInputStyle } from "../model/getInputStyle";
import { getInputTraits } from "../model/getInputTraits";
import { moveFocus, setFieldValue } from "../state/fieldActions";
import { revealField } from "../state/revealField";

/** The input over the focused text field. It serves consecutive fields, so that the keyboard stays open. */
export function FieldInput(selection: FieldSelection): ReactElement {
  const { field, widget, mergeKey } = selection;
  const { pageIndex, rect, style } = widget;
  const { colors } = useAppTheme();
  const editor = useEditor();
  const { canvas } = editor;
  const inputRef = useRef<TextInput>(null);
  const { label } = useFieldLabel(selection);
  const text = String(useFieldValue(field));
  const preview = useWidgetPreview(selection, text);
  const scale = useSettledScale(canvas, pageIndex);
  const layout = useStore(canvas.store, (state) => state.layout);
  // Only a monospaced font can be spaced to the cells of a comb.
  const fontFamily = useDocumentFont(
    field.isComb ? { fontFamily: "mono" } : style,
  );
  const backgroundColor = hasVisibleContent(field)
    ? (style.backgroundColor ?? colors.paper)
    : colors.transparent;

  useEffect(() => inputRef.current?.focus(), [mergeKey]);
  useEffect(
    () => revealField(canvas, { field, widget }, preview?.textEnd),
    [canvas, layout, field, widget, preview],
  );

  return (
    <PageAnchor canvas={canvas} pageIndex={pageIndex} x={rect.x} y={rect.y}>
      <TextInput
        // iOS replaces the native view, and loses its focus, when `multiline` changes.
        key={String(field.isMultiline)}
        ref={inputRef}
        aria-label={label}
        value={text}
        multiline={field.isMultiline}
        maxLength={field.maxLength ?? undefined}
        allowFontScaling={false}
        autoCorrect={false}
        disableFullscreenUI
        cursorColor={colors.primaryOnPaper}
        {...getInputTraits(field, label)}
        {...(!field.isMultiline && {
          returnKeyType: "next",
          submitBehavior: "submit",
          blurOnSubmit: false,
          onSubmitEditing: () => moveFocus(editor, field, 1),
        })}
        onChangeText={(typed) =>
          setFieldValue(editor, selection, typed, mergeKey)
        }
        style={[
          styles.input,
          getInputStyle(selection, preview?.fontSize, scale),
          { fontFamily, backgroundColor },
        ]}
      />
    </PageAnchor>
  );
}

const styles = StyleSheet.create({
  input: {
    paddingTop: 0,
    paddingBottom: 0,
    includeFontPadding: false,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
