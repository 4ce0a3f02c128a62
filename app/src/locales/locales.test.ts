import { en } from "./en";
import { es } from "./es";

/** Returns `[path, text]` for every string in a locale. */
function flattenStrings(strings, prefix = "") {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, value]]
      : flattenStrings(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByPath(strings) {
  return Object.fromEntries(
    flattenStrings(strings).map(([path, text]) => [
      path,
      new Set(text.match(/{{.+?}}/g)),
    ]),
  );
}

test("every English string has a Spanish one with the same placeholders", () => {
  expect(getPlaceholdersByPath(es)).toEqual(getPlaceholdersByPath(en));
});

test("no string has a straight apostrophe or quotation mark", () => {
  expect(
    flattenStrings({ en, es }).filter(([, text]) => /['"]/.test(text)),
  ).toEqual([]);
});
