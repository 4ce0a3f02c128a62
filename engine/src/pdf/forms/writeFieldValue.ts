import { PdfArray, PdfName, PdfString, type PdfObject } from "@libpdf/core";
import { isWidgetChecked, listValues } from "@sheaf/common/forms/fieldValues";
import { isToggleField } from "@sheaf/common/forms/FormField";
import type { FieldValue } from "@sheaf/common/forms/formValuePayload";
import { normalizeLineBreaks } from "@sheaf/common/forms/parseFieldValue";
import type { ObjectModel } from "../objects/ObjectModel";
import { createNumberArray, readObjectText } from "../objects/readObjects";
import { OFF_STATE, type AcroField } from "./AcroField";
import { getOptionExportValue } from "./readFieldValue";

/** The value, its rich text copy, and the selected indexes. */
const VALUE_KEYS = ["V", "RV", "I"];

type Entries = Record<string, PdfObject>;

function getChoiceEntries({ options }: AcroField, value: FieldValue): Entries {
  const values = listValues(value);
  const strings = values.map((text) => {
    const option = options.find((candidate) => candidate.value === text);
    return PdfString.fromString(option ? getOptionExportValue(option) : text);
  });
  const indexes = values
    .map((text) => options.findIndex((option) => option.value === text))
    .filter((index) => index >= 0)
    .sort((first, second) => first - second);
  return {
    ...(strings[0] && { V: strings[1] ? new PdfArray(strings) : strings[0] }),
    ...(indexes.length > 0 && { I: createNumberArray(indexes) }),
  };
}

function getValueEntries(field: AcroField, value: FieldValue): Entries {
  if (field.kind === "text") return { V: PdfString.fromString(String(value)) };
  if (!isToggleField(field)) return getChoiceEntries(field, value);
  const checked = field.widgets.find((widget) =>
    isWidgetChecked(widget, value),
  );
  return { V: PdfName.of(checked?.onState ?? OFF_STATE) };
}

/** Replaces `field.value` and every copy of it, except in the appearance streams. */
export function writeFieldValue(
  pdf: ObjectModel,
  field: AcroField,
  value: FieldValue,
): void {
  const widgetDicts = field.widgets.map(({ dict }) => dict);
  for (const dict of [...field.dicts, ...widgetDicts]) {
    for (const key of VALUE_KEYS) dict.delete(key);
    // macOS Preview and LibreOffice also store typed text as the default value.
    const defaultText = normalizeLineBreaks(
      readObjectText(pdf, dict.get("DV")),
      field.isMultiline,
    );
    if (field.kind === "text" && defaultText === field.value) dict.delete("DV");
  }
  for (const dict of field.dicts) {
    for (const [key, entry] of Object.entries(getValueEntries(field, value)))
      dict.set(key, entry);
  }
}
