import type { FormField } from "@sheaf/common/forms/FormField";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../common/components/Button";
import { ListCard } from "../../../common/components/Card";
import { FieldMessage } from "../../../common/components/FieldMessage";
import { RadioList } from "../../../common/components/RadioList";
import { SearchField } from "../../../common/components/SearchField";
import { CheckboxRow } from "../../../common/components/ToggleRows";
import { listOptions } from "../model/listOptions";

const MAX_UNSEARCHED_COUNT = 12;
/** Enough for a list of countries. The rows are not virtualized. */
const MAX_SHOWN_COUNT = 300;

interface OptionListProps {
  field: FormField;
  label: string;
  values: string[];
  onChange(values: string[]): void;
}

export function OptionList({
  field,
  label,
  values,
  onChange,
}: OptionListProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const matches = listOptions(field, query);
  const options = matches.slice(0, MAX_SHOWN_COUNT);
  const customText = field.allowsCustomText ? query.trim() : "";

  function toggleOption(toggledValue: string, isChecked: boolean): void {
    const allValues = listOptions(field, "").map(({ value }) => value);
    onChange(
      allValues.filter((value) =>
        value === toggledValue ? isChecked : values.includes(value),
      ),
    );
  }

  const list = field.allowsMultiple ? (
    <ListCard>
      {options.map((option) => (
        <CheckboxRow
          key={option.value}
          title={option.label}
          value={values.includes(option.value)}
          onChange={(isChecked) => toggleOption(option.value, isChecked)}
        />
      ))}
    </ListCard>
  ) : (
    <RadioList
      label={label}
      choices={options}
      value={values[0] ?? null}
      onChange={(value) => onChange([value])}
    />
  );
  return (
    <>
      {(field.allowsCustomText ||
        field.options.length > MAX_UNSEARCHED_COUNT) && (
        <SearchField
          label={t(
            field.allowsCustomText ? "forms.searchOrType" : "forms.search",
          )}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {customText !== "" && (
        <Button
          variant="tonal"
          label={t("forms.useCustomText", { text: customText })}
          onPress={() => onChange([customText])}
        />
      )}
      {options.length > 0 && list}
      {options.length === 0 && customText === "" && (
        <FieldMessage hint={t("forms.noOptions")} />
      )}
      {matches.length > options.length && (
        <FieldMessage hint={t("forms.moreOptions")} />
      )}
    </>
  );
}
