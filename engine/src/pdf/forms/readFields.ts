import type { PdfDict } from "@libpdf/core";
import { appendToGroup } from "@sheaf/common/collections/appendToGroup";
import {
  isToggleField,
  type FieldKind,
  type FormField,
} from "@sheaf/common/forms/FormField";
import type { ObjectModel, PageNode } from "../objects/ObjectModel";
import { getResolver, readObjectText } from "../objects/readObjects";
import type { AcroField, WidgetLocation } from "./AcroField";
import { applySignatureLocks } from "./applySignatureLocks";
import {
  findAcroForm,
  listAncestry,
  readInheritedNumber,
  readInheritedText,
} from "./fieldEntries";
import { needsAppearance } from "./needsAppearance";
import { readChoiceOptions, readFieldValue } from "./readFieldValue";
import { findWidgets, readWidgets } from "./readWidgets";

const FIELD_FLAGS = {
  readOnly: 1 << 0,
  required: 1 << 1,
  multiline: 1 << 12,
  password: 1 << 13,
  radio: 1 << 15,
  pushButton: 1 << 16,
  combo: 1 << 17,
  edit: 1 << 18,
  multiSelect: 1 << 21,
  comb: 1 << 24,
} as const;

const DATE_SCRIPT = /AFDate_Format(?:Ex\(\s*["']([^"']+))?/;
const PHONE_SCRIPT = /AFSpecial_Format\(\s*2/;
const NUMBER_SCRIPT = /AF(Number|Percent|Special)_Format/;

type FlagReader = (flag: keyof typeof FIELD_FLAGS) => boolean;
type WidgetGroup = [WidgetLocation, ...WidgetLocation[]];

/** Returns null for a push button, which holds no value. */
function getFieldKind(type: string, hasFlag: FlagReader): FieldKind | null {
  if (type === "Tx") return "text";
  if (type === "Sig") return "signature";
  if (type === "Ch") return hasFlag("combo") ? "dropDown" : "list";
  if (type !== "Btn" || hasFlag("pushButton")) return null;
  return hasFlag("radio") ? "radioGroup" : "checkBox";
}

function findFieldDict(pdf: ObjectModel, widget: PdfDict): PdfDict {
  return listAncestry(pdf, widget).find((node) => node.has("T")) ?? widget;
}

function readFormat(
  pdf: ObjectModel,
  fieldDict: PdfDict,
): Pick<FormField, "format" | "datePattern"> {
  const resolver = getResolver(pdf);
  const action = fieldDict.getDict("AA", resolver)?.getDict("F", resolver);
  const script = readObjectText(pdf, action?.get("JS"));
  const dateMatch = DATE_SCRIPT.exec(script);
  if (dateMatch) return { format: "date", datePattern: dateMatch[1] ?? null };
  if (PHONE_SCRIPT.test(script)) return { format: "phone", datePattern: null };
  const format = NUMBER_SCRIPT.test(script) ? "number" : null;
  return { format, datePattern: null };
}

function readField(
  pdf: ObjectModel,
  name: string,
  locations: WidgetGroup,
): AcroField | null {
  const [{ dict }] = locations;
  const flags = readInheritedNumber(pdf, dict, "Ff") ?? 0;
  const hasFlag: FlagReader = (flag) => (flags & FIELD_FLAGS[flag]) !== 0;
  const kind = getFieldKind(readInheritedText(pdf, dict, "FT"), hasFlag);
  if (!kind) return null;

  const widgets = readWidgets(pdf, locations, kind);
  const isText = kind === "text";
  const maxLength = isText ? readInheritedNumber(pdf, dict, "MaxLen") : 0;
  const hasMaxLength = maxLength !== undefined && maxLength > 0;
  // Check boxes that share a name and differ in state exclude each other.
  const isExclusive =
    kind === "checkBox" &&
    new Set(widgets.map(({ onState }) => onState)).size > 1;
  const field = {
    name,
    kind: isExclusive ? "radioGroup" : kind,
    widgets,
    dicts: [...new Set(widgets.map(({ dict }) => findFieldDict(pdf, dict)))],
    description: readInheritedText(pdf, dict, "TU").trim(),
    isReadOnly: hasFlag("readOnly"),
    isRequired: hasFlag("required"),
    isMultiline: isText && hasFlag("multiline"),
    isPassword: isText && hasFlag("password"),
    isComb: hasMaxLength && hasFlag("comb") && !hasFlag("multiline"),
    maxLength: hasMaxLength ? maxLength : null,
    options: isToggleField({ kind })
      ? widgets.map(({ exportValue, onState }) => ({
          value: exportValue,
          label: onState,
        }))
      : readChoiceOptions(pdf, dict),
    allowsCustomText: kind === "dropDown" && hasFlag("edit"),
    allowsMultiple: kind === "list" && hasFlag("multiSelect"),
    ...readFormat(pdf, findFieldDict(pdf, dict)),
  };
  const value = readFieldValue(pdf, dict, field);
  return {
    ...field,
    value,
    needsAppearance: needsAppearance(pdf, { kind, widgets, value }),
  };
}

/** Returns the fields that have a widget on `pages`, in the order of their /Annots. */
export function readFields(
  pdf: ObjectModel,
  pages: readonly PageNode[] = pdf.getPages(),
): AcroField[] {
  const groups = new Map<string, WidgetGroup>();
  for (const location of findWidgets(pdf, pages)) {
    const partialNames = listAncestry(pdf, location.dict)
      .filter((node) => node.has("T"))
      .map((node) => readObjectText(pdf, node.get("T")));
    const name =
      partialNames.reverse().join(".") ||
      `#${location.pageIndex}-${location.annotationIndex}`;
    appendToGroup(groups, name, location);
  }
  return applySignatureLocks(
    pdf,
    [...groups].flatMap(([name, group]) => readField(pdf, name, group) ?? []),
  );
}

export function isXfaOnly(pdf: ObjectModel, fields: AcroField[]): boolean {
  return fields.length === 0 && findAcroForm(pdf)?.has("XFA") === true;
}
