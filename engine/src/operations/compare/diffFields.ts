import {
  mapVersions,
  type Change,
  type PageArea,
  type Versions,
} from "@sheaf/common/compare/Comparison";
import {
  areValuesEqual,
  getValueText,
  listValues,
} from "@sheaf/common/forms/fieldValues";
import { isToggleField, type FormField } from "@sheaf/common/forms/FormField";
import type { FieldValue } from "@sheaf/common/forms/formValuePayload";
import { readFields } from "../../pdf/forms/readFields";
import type { ObjectModel } from "../../pdf/objects/ObjectModel";
import type { Word } from "./ComparedPage";
import { listWordChanges, matchWords } from "./diffWords";

export interface ComparedField {
  name: string;
  value: FieldValue;
  /** Empty if the field does not display its value as text. */
  words: Word[];
  areas: Word["areas"];
}

function listDisplayedWords(field: FormField): string[] {
  if (field.isPassword || isToggleField(field)) return [];
  return listValues(field.value).flatMap(
    (value) => getValueText(field, value).match(/\S+/g) ?? [],
  );
}

/** Returns the visible fields. Rendering misses a value that has no current appearance or overflows its box. */
export function readComparedFields(pdf: ObjectModel): ComparedField[] {
  return readFields(pdf).flatMap((field) => {
    const [first, ...others] = field.widgets
      .filter(({ isVisible }) => isVisible)
      .map(({ pageIndex, rect }): PageArea => ({ pageIndex, rect }));
    if (!first) return [];
    const areas: Word["areas"] = [first, ...others];
    const words = listDisplayedWords(field).map((text): Word => ({
      text,
      separator: " ",
      areas,
    }));
    return { name: field.name, value: field.value, words, areas };
  });
}

function diffField(fields: Versions<ComparedField>): Change[] {
  if (areValuesEqual(fields.original.value, fields.revised.value)) return [];
  const words = mapVersions((version) => fields[version].words);
  const anchors = mapVersions((version) => fields[version].areas[0]);
  if (words.original.length + words.revised.length > 0)
    return listWordChanges(words, matchWords(words), anchors);
  const sides = mapVersions((version) => ({
    text: "",
    areas: fields[version].areas,
    anchor: anchors[version],
  }));
  return [{ kind: "visual", ...sides }];
}

/** Compares the values of the fields that have the same name in both files. */
export function diffFields(fields: Versions<ComparedField[]>): Change[] {
  const originalByName = new Map(
    fields.original.map((field) => [field.name, field]),
  );
  return fields.revised.flatMap((revised) => {
    const original = originalByName.get(revised.name);
    return original ? diffField({ original, revised }) : [];
  });
}
