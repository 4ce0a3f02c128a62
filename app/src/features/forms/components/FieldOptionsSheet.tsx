import { listValues } from "@sheaf/common/forms/fieldValues";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../common/components/Button";
import { Sheet } from "../../../common/components/Sheet";
import { useEditor } from "../../editor/state/Editor";
import type { FieldSelection } from "../../editor/state/editorStore";
import { useFieldLabel, useFieldValue } from "../hooks/useFieldState";
import { focusField, setFieldValue } from "../state/fieldActions";
import { OptionList } from "./OptionList";

/** The options of the focused drop-down or list. */
export function FieldOptionsSheet(selection: FieldSelection): ReactElement {
  const { field, mergeKey, showsOptions } = selection;
  const { t } = useTranslation();
  const editor = useEditor();
  const { label } = useFieldLabel(selection);
  const values = listValues(useFieldValue(field));
  const closeSheet = (): void => focusField(editor, selection);

  function changeValues(nextValues: string[]): void {
    const value = field.allowsMultiple ? nextValues : (nextValues[0] ?? "");
    setFieldValue(editor, selection, value, mergeKey);
    if (!field.allowsMultiple) closeSheet();
  }

  return (
    <Sheet
      isVisible={showsOptions}
      title={label}
      headerAccessory={
        <Button
          isCompact
          variant="text"
          label={t("common.clear")}
          isDisabled={values.length === 0}
          onPress={() => changeValues([])}
        />
      }
      footer={
        field.allowsMultiple && (
          <Button label={t("common.done")} onPress={closeSheet} />
        )
      }
      onClose={closeSheet}
    >
      <OptionList
        field={field}
        label={label}
        values={values}
        onChange={changeValues}
      />
    </Sheet>
  );
}
