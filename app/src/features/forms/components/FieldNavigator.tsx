import { isWidgetChecked } from "@sheaf/common/forms/fieldValues";
import type { FieldValue } from "@sheaf/common/forms/formValuePayload";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../../common/components/IconButton";
import { joinCaption } from "../../../common/formatting/useFormatters";
import { Hint } from "../../editor/components/Hint";
import { FloatingPanel } from "../../editor/controls/FloatingBar";
import { setSelection } from "../../editor/state/actions";
import { useEditor } from "../../editor/state/Editor";
import {
  useFieldLabel,
  useFieldValue,
  useRemainingFields,
  useWidgetPreview,
} from "../hooks/useFieldState";
import { findFieldIndex, type FieldTarget } from "../model/fieldTargets";
import { moveFocus } from "../state/fieldActions";
import { activateField } from "../state/handleFieldTap";
import { BarSummary } from "./BarSummary";

/** Does within thumb reach what a tap on the field does. */
function FieldAction({
  value,
  ...target
}: FieldTarget & { value: FieldValue }): ReactElement | null {
  const { t } = useTranslation();
  const editor = useEditor();
  const onPress = (): void =>
    editor.enqueueTask(() => activateField(editor, target));
  const isChecked = isWidgetChecked(target.widget, value);
  switch (target.field.kind) {
    case "checkBox":
      return (
        <IconButton
          icon={isChecked ? "checkbox-marked" : "checkbox-blank-outline"}
          label={t("forms.toggle")}
          isChecked={isChecked}
          onPress={onPress}
        />
      );
    case "dropDown":
    case "list":
      return (
        <IconButton
          icon="format-list-bulleted"
          label={t("forms.showOptions")}
          onPress={onPress}
        />
      );
    case "signature":
      return (
        <IconButton
          icon="signature-freehand"
          label={t("forms.signHere")}
          onPress={onPress}
        />
      );
    default:
      return null;
  }
}

/** The bar above the keyboard: the focused field's label, with Previous and Next. */
export function FieldNavigator(target: FieldTarget): ReactElement {
  const { field } = target;
  const { t } = useTranslation();
  const editor = useEditor();
  const fields = useRemainingFields();
  const value = useFieldValue(field);
  const characters = useWidgetPreview(target, value)?.missingCharacters.join(
    " ",
  );
  const position = findFieldIndex(fields, field) + 1;
  const caption = joinCaption(
    t("forms.position", { position, fieldCount: fields.length }),
    field.isRequired && t("forms.required"),
    field.maxLength !== null && `${String(value).length}/${field.maxLength}`,
  );
  return (
    <>
      {characters ? (
        <Hint
          isWarning
          text={t("editor.text.missingCharacters", { characters })}
        />
      ) : null}
      <FloatingPanel isWide>
        <BarSummary title={useFieldLabel(target).label} caption={caption} />
        <FieldAction {...target} value={value} />
        <IconButton
          icon="chevron-up"
          label={t("forms.previous")}
          isDisabled={position === 1}
          onPress={() => moveFocus(editor, field, -1)}
        />
        <IconButton
          icon="chevron-down"
          label={t("forms.next")}
          isDisabled={position === fields.length}
          onPress={() => moveFocus(editor, field, 1)}
        />
        <IconButton
          icon="check"
          color="primary"
          label={t("common.done")}
          onPress={() => setSelection(editor, null)}
        />
      </FloatingPanel>
    </>
  );
}
