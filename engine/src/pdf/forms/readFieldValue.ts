import { PdfArray, type PdfDict } from "@libpdf/core";
import type { FieldOption } from "@sheaf/common/forms/FormField";
import type { FieldValue } from "@sheaf/common/forms/formValuePayload";
import { normalizeLineBreaks } from "@sheaf/common/forms/parseFieldValue";
import type { ObjectModel } from "../objects/ObjectModel";
import {
  findInherited,
  readArray,
  readNumbers,
  readObjectText,
  resolveObject,
} from "../objects/readObjects";
import { OFF_STATE, type AcroField, type AcroWidget } from "./AcroField";
import { readInheritedText } from "./fieldEntries";
import { DEFAULT_ON_STATE } from "./readWidgets";

/** Reads /Opt, whose items are a text or an `[exportValue, label]` pair. Several can export one value, such as a price. */
export function readChoiceOptions(
  pdf: ObjectModel,
  dict: PdfDict,
): FieldOption[] {
  const firstLabelByValue = new Map<string, string>();
  return readArray(pdf, findInherited(pdf, dict, "Opt")).map((item) => {
    const parts = item instanceof PdfArray ? readArray(pdf, item) : [item];
    const [value = "", label = value] = parts.map((part) =>
      readObjectText(pdf, part),
    );
    if (!firstLabelByValue.has(value)) firstLabelByValue.set(value, label);
    return firstLabelByValue.get(value) === label
      ? { value, label }
      : { value: `${value}\n${label}`, label, sharedExportValue: value };
  });
}

export function getOptionExportValue(option: FieldOption): string {
  return option.sharedExportValue ?? option.value;
}

/** /I tells apart the options that share an export value. */
function readChoiceValues(
  pdf: ObjectModel,
  dict: PdfDict,
  options: readonly FieldOption[],
): string[] {
  const value = resolveObject(pdf, findInherited(pdf, dict, "V"));
  const indexedOptions = readNumbers(
    pdf,
    findInherited(pdf, dict, "I"),
  ).flatMap((index) => options[index] ?? []);
  const values = (value instanceof PdfArray ? readArray(pdf, value) : [value])
    .map((item) => readObjectText(pdf, item))
    .flatMap((text) => {
      const matches = indexedOptions.filter(
        (option) => getOptionExportValue(option) === text,
      );
      return matches.length > 0 ? matches.map((match) => match.value) : text;
    });
  return [...new Set(values)].filter((text) => text !== "");
}

/**
 * /AS is what readers display, so it overrides a /V that disagrees, unless it names no
 * state: LibreOffice writes a question mark there for each letter outside ASCII.
 */
function readState(pdf: ObjectModel, { dict, onState }: AcroWidget): string {
  const state = readObjectText(pdf, dict.get("AS"));
  return [onState, DEFAULT_ON_STATE, OFF_STATE].includes(state)
    ? state
    : readInheritedText(pdf, dict, "V");
}

export function readFieldValue(
  pdf: ObjectModel,
  dict: PdfDict,
  field: Omit<AcroField, "value" | "needsAppearance">,
): FieldValue {
  switch (field.kind) {
    case "text":
      return normalizeLineBreaks(
        readInheritedText(pdf, dict, "V"),
        field.isMultiline,
      );
    case "checkBox":
      // LibreOffice writes /Yes for a ticked box, whatever its on state is named.
      return field.widgets.some((widget) =>
        [widget.onState, DEFAULT_ON_STATE].includes(readState(pdf, widget)),
      );
    case "radioGroup":
      return (
        field.widgets.find(
          (widget) => readState(pdf, widget) === widget.onState,
        )?.exportValue ?? ""
      );
    case "dropDown":
    case "list": {
      const values = readChoiceValues(pdf, dict, field.options);
      return field.allowsMultiple ? values : (values[0] ?? "");
    }
    case "signature":
      return resolveObject(pdf, findInherited(pdf, dict, "V"))?.type === "dict";
  }
}
