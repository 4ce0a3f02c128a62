import { memoize } from "../../memoization/memoize";
import {
  IndirectObject,
  toDictionary,
  type Dictionary,
  type PdfValue,
} from "../syntax/values";
import { retargetActions } from "./actions";
import type { Excerpt, ObjectCopy } from "./Excerpt";
import { getSpanningTree } from "./getSpanningTree";
import type { Source } from "./Source";

export interface FieldNode extends ObjectCopy {
  children: FieldNode[];
}

function isWidget(dictionary: Dictionary): boolean {
  return dictionary.getName("Subtype") === "Widget";
}

export function isSignedField(field: Dictionary): boolean {
  const value =
    field.getDictionary("V") ??
    field.getDictionary("Parent")?.getDictionary("V");
  return value?.has("ByteRange") ?? false;
}

const indexFields = memoize((source: Source) => {
  const parents = new Map<IndirectObject, IndirectObject | null>();
  const fieldsWithoutWidget: IndirectObject[] = [];
  function visitField(field: PdfValue, parent: IndirectObject | null): void {
    const dictionary = toDictionary(field);
    if (!dictionary || !(field instanceof IndirectObject) || parents.has(field))
      return;
    parents.set(field, parent);
    if (
      !dictionary.has("Kids") &&
      !isWidget(dictionary) &&
      !isSignedField(dictionary)
    )
      fieldsWithoutWidget.push(field);
    for (const child of dictionary.getArray("Kids")) visitField(child, field);
  }
  for (const field of source.catalog
    .getDictionary("AcroForm")
    ?.getArray("Fields") ?? [])
    visitField(field, null);
  return { parents, fieldsWithoutWidget };
});

/** A radio group's export values are listed in the order of its Kids, which can differ from the page order. */
function sortAsKids(
  fields: IndirectObject[],
  parent: ObjectCopy | null,
): IndirectObject[] {
  if (!parent?.dictionary.has("Opt")) return fields;
  const kids = parent.dictionary.getArray("Kids");
  return fields.sort(
    (first, second) => kids.indexOf(first) - kids.indexOf(second),
  );
}

/** Copies the fields of an excerpt's widgets, and returns the root fields. */
export function copyFields(excerpt: Excerpt): FieldNode[] {
  const { parents, fieldsWithoutWidget } = indexFields(excerpt.source);
  const widgets = [...excerpt.annotations]
    .filter(({ dictionary }) => isWidget(dictionary))
    .map(({ original }) => original);
  const leaves = excerpt.omitsPages
    ? widgets
    : [...widgets, ...fieldsWithoutWidget];
  // Some writers leave fields out of the form's Fields array; only Parent leads to those.
  const tree = getSpanningTree(leaves, (field) => {
    const parent = parents.get(field) ?? toDictionary(field)?.get("Parent");
    return parent instanceof IndirectObject && !excerpt.source.findPage(parent)
      ? parent
      : null;
  });

  function copyChildren(parent: ObjectCopy | null): FieldNode[] {
    const fields = tree.get(parent?.original ?? null) ?? [];
    return sortAsKids(fields, parent).map((field) => {
      const copy = excerpt.copyObject(field);
      const { dictionary } = copy;
      const children = copyChildren(copy);
      dictionary.set("Parent", parent?.object ?? null);
      dictionary.set(
        "Kids",
        children.length > 0 ? children.map(({ object }) => object) : null,
      );
      retargetActions(excerpt, dictionary);
      return { ...copy, children };
    });
  }
  return copyChildren(null);
}

export function flattenFields(fields: readonly FieldNode[]): Dictionary[] {
  return fields.flatMap(({ dictionary, children }) => [
    dictionary,
    ...flattenFields(children),
  ]);
}
