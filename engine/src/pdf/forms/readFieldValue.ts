import { PdfArray, type PdfDict } from "@libpdf/core";
import type { FieldOption } from "@sheaf/common/forms/FormField";
import type { FieldValue } from "@sheaf/common/forms/formValuePayload";
import { normalizeLineBreaks } from "@sheaf/common/forms/parseFieldValue";
import type { ObjectModel } from "../objects/ObjectModel";
import {
  findInherited,
  readArray,
  readObjectText,
  resolveObject,
} from "../objects/readObjects";
import type { AcroField, AcroWidget } from "./AcroField";
import { readInheritedText } from "./fieldEntries";
import { DEFAULT_ON_STATE } from "./readWidgets";

/** Reads /Opt, whose items are a text or an `[exportValue, label]` pair. */
export function readChoiceOptions(
  pdf: ObjectModel,
  dict: PdfDict,
): FieldOption[] {
  return readArray(pdf, findInherited(pdf, dict, "Opt")).map((item) => {
    const parts = item instanceof PdfArray ? readArray(pdf, item) : [item];
    const [value = "", label = value] = parts.map((part) =>
      readObjectText(pdf, part),
    );
    return { value, label };
  });
}

function readChoiceValues(pdf: ObjectModel, dict: PdfDict): string[] {
  const value = resolveObject(pdf, findInherited(pdf, dict, "V"));
  return (value instanceof PdfArray ? readArray(pdf, value) : [value])
    .map((item) => readObjectText(pdf, item))
    .filter((text) => text !== "");
}

/** /AS is what readers display, so it overrides a /V that disagrees. */
function readState(pdf: ObjectModel, { dict }: AcroWidget): string {
  return (
    readObjectText(pdf, dict.get("AS")) || readInheritedText(pdf, dict, "V")
  );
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
      const values = readChoiceValues(pdf, dict);
      return field.allowsMultiple ? values : (values[0] ?? "");
    }
    case "signature":
      return resolveObject(pdf, findInherited(pdf, dict, "V"))?.type === "dict";
  }
}
