import { strToU8 } from "fflate";
import { formatName } from "../syntax/formatTokens";
import { Lexer } from "../syntax/Lexer";
import {
  ByteString,
  createDictionary,
  Dictionary,
  type PdfValue,
} from "../syntax/values";
import { copyFields, flattenFields } from "./copyFields";
import type { Excerpt } from "./Excerpt";
import { NameScope } from "./NameScope";
import { renameFields } from "./renameFields";

/** Defaults for every field, which differ between the merged forms. */
const DEFAULT_KEYS = ["DA", "Q"];
const FONT_OPERAND = /\/[^\s/]+(?=\s+\S+\s+Tf)/;
/** Viewers draw check marks with this font, whether or not a field names it. */
const CHECK_MARK_FONT = "ZaDb";

interface FormPart {
  form: Dictionary;
  fields: PdfValue[];
  fonts: [string, PdfValue][];
  calculationOrder: PdfValue[];
}

function getFontName(owner: Dictionary): string {
  const operand =
    FONT_OPERAND.exec(owner.getString("DA")?.binary ?? "")?.[0] ?? "";
  return new Lexer(strToU8(operand, true)).readName();
}

/** Returns the fonts that the default appearances of `owners` name, renaming those that clash. */
function copyFonts(
  form: Dictionary,
  owners: Set<Dictionary>,
  scope: NameScope,
): [string, PdfValue][] {
  const usedNames = new Set([CHECK_MARK_FONT, ...[...owners].map(getFontName)]);
  const fonts = [
    ...(form.getDictionary("DR")?.getDictionary("Font") ?? []),
  ].filter(([name]) => usedNames.has(name));
  const renames = scope.reserveNames(
    fonts.map(([name]) => name).filter((name) => name !== CHECK_MARK_FONT),
  );
  for (const owner of owners) {
    const newName = renames.get(getFontName(owner));
    const appearance = owner.getString("DA")?.binary;
    if (newName && appearance)
      owner.set(
        "DA",
        new ByteString(
          appearance.replace(FONT_OPERAND, () => formatName(newName)),
        ),
      );
  }
  return fonts.map(([name, font]) => [renames.get(name) ?? name, font]);
}

function copyForm(
  excerpt: Excerpt,
  fieldScope: NameScope,
  fontScope: NameScope,
): FormPart[] {
  const fields = copyFields(excerpt);
  if (fields.length === 0) return [];
  const form =
    excerpt.source.catalog.getDictionary("AcroForm") ?? new Dictionary();
  for (const { dictionary } of fields) {
    for (const key of DEFAULT_KEYS)
      dictionary.set(key, dictionary.get(key) ?? form.get(key) ?? null);
  }
  renameFields(fields, fieldScope);
  return [
    {
      form,
      fields: fields.map(({ object }) => object),
      fonts: copyFonts(form, new Set(flattenFields(fields)), fontScope),
      calculationOrder: form
        .getArray("CO")
        .flatMap((field) => excerpt.findCopy(field)?.object ?? []),
    },
  ];
}

/** Returns the AcroForm. It has no XFA, which would describe the source's pages instead of the output's. */
export function createAcroForm(
  excerpts: readonly Excerpt[],
): Dictionary | undefined {
  const [fieldScope, fontScope] = [new NameScope(), new NameScope()];
  const parts = excerpts.flatMap((excerpt) =>
    copyForm(excerpt, fieldScope, fontScope),
  );
  if (parts.length === 0) return undefined;
  return createDictionary({
    Fields: parts.flatMap(({ fields }) => fields),
    CO: parts.flatMap(({ calculationOrder }) => calculationOrder),
    DA: parts[0]?.form.get("DA"),
    DR: createDictionary({
      Font: new Dictionary(parts.flatMap(({ fonts }) => fonts)),
    }),
    NeedAppearances: parts.some(
      ({ form }) => form.getResolved("NeedAppearances") === true,
    ),
  });
}
