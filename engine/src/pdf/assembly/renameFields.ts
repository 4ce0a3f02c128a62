import { decodeText, encodeText } from "../syntax/textStrings";
import {
  ByteString,
  resolveValue,
  Stream,
  type Dictionary,
  type PdfValue,
} from "../syntax/values";
import { listActions } from "./actions";
import { flattenFields, type FieldNode } from "./copyFields";
import type { NameScope } from "./NameScope";

type Renames = ReadonlyMap<string, string>;

/** The arguments with which form scripts name fields. */
const FIELD_ARGUMENTS =
  /(getField\s*\(|AFSimple_Calculate\s*\([^,]*,)((?:"[^"]*"|'[^']*'|[^)"'])*)/g;
/** The first segment of each field name in a string literal, which may be a comma-separated list. */
const ROOT_NAME = /(["',]\s*)([^"',.]+)/g;

/** A field without a name only groups its children, so their names are the ones that can clash. */
function findNamedRoots(fields: readonly FieldNode[]): [Dictionary, string][] {
  return fields.flatMap(({ dictionary, children }) => {
    const name = dictionary.getString("T");
    return name ? [[dictionary, decodeText(name)]] : findNamedRoots(children);
  });
}

function renameInScript(script: string, renames: Renames): string {
  const renameRoot = (_: string, prefix: string, name: string): string =>
    prefix + (renames.get(name) ?? name);
  return script.replace(
    FIELD_ARGUMENTS,
    (_, call: string, names: string) =>
      call + names.replace(ROOT_NAME, renameRoot),
  );
}

function renameInTarget(target: PdfValue, renames: Renames): PdfValue {
  const fieldName = resolveValue(target);
  if (!(fieldName instanceof ByteString)) return target;
  return encodeText(
    decodeText(fieldName).replace(
      /^[^.]+/,
      (name) => renames.get(name) ?? name,
    ),
  );
}

function renameInAction(action: Dictionary, renames: Renames): void {
  const script = action.getResolved("JS");
  if (script instanceof ByteString || script instanceof Stream)
    action.set("JS", encodeText(renameInScript(decodeText(script), renames)));
  const targetsKey = action.getName("S") === "Hide" ? "T" : "Fields";
  if (action.has(targetsKey))
    action.set(
      targetsKey,
      action
        .getArray(targetsKey)
        .map((target) => renameInTarget(target, renames)),
    );
}

/** Fields with one name share one value, so this renames those that clash, in their actions too. */
export function renameFields(
  fields: readonly FieldNode[],
  scope: NameScope,
): void {
  const roots = findNamedRoots(fields);
  const renames = scope.reserveNames(roots.map(([, name]) => name));
  if (renames.size === 0) return;
  for (const [field, name] of roots)
    field.set("T", encodeText(renames.get(name) ?? name));
  for (const field of flattenFields(fields)) {
    for (const chain of [
      field.get("A"),
      ...(field.getDictionary("AA")?.values() ?? []),
    ])
      listActions(chain).forEach((action) => renameInAction(action, renames));
  }
}
