import { TOOLS } from "@sheaf/common/tools/catalog";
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

describe.each([
  ["English", en],
  ["Spanish", es],
])("in %s", (_language, { tools }) => {
  test("every tool has names, a hint and keywords", () => {
    const missingPaths = TOOLS.flatMap(({ id }) =>
      ["shortName", "name", "hint", "keywords"]
        .filter((key) => !tools[id]?.[key])
        .map((key) => `${id}.${key}`),
    );

    expect(missingPaths).toEqual([]);
  });

  test("no two tools have the same name", () => {
    expect(new Set(TOOLS.map(({ id }) => tools[id].name)).size).toBe(
      TOOLS.length,
    );
  });

  test("every field has a label", () => {
    const missingPaths = TOOLS.flatMap(({ id, fields }) =>
      fields
        .filter(({ name }) => !tools[id].fields?.[name]?.label)
        .map(({ name }) => `${id}.${name}`),
    );

    expect(missingPaths).toEqual([]);
  });

  test("every choice other than a number has a label", () => {
    const missingPaths = TOOLS.flatMap(({ id, fields }) =>
      fields.flatMap(({ name, values = [] }) =>
        values
          .filter((value) => typeof value === "string")
          .filter((value) => !tools[id].fields[name].choices?.[value])
          .map((value) => `${id}.${name}.${value}`),
      ),
    );

    expect(missingPaths).toEqual([]);
  });
});
