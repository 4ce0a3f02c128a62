import { collectLicenses } from "./collectLicenses";

const notices = collectLicenses(process.cwd());
const names = notices.map(({ name }) => name);

test("the list has the app's and the engine's libraries", () => {
  expect(names).toEqual(
    expect.arrayContaining(["react-native", "@embedpdf/engine-runtime-wasm32"]),
  );
});

test("the list has an optional dependency that Metro bundles", () => {
  expect(names).toContain("react-native-haptic-feedback");
});

test.each([
  ["@expo-google-fonts/tinos", /SIL Open Font License/i],
  ["FreeType", /The FreeType Project LICENSE/],
  ["Tesseract and its language data", /Apache License/],
])("%s is listed with the text of its licence", (name, expectedText) => {
  expect(notices[names.indexOf(name)].text).toMatch(expectedText);
});

test("every entry has a licence and a text", () => {
  expect(notices.filter(({ license, text }) => !license || !text)).toEqual([]);
});

test.each(["pdf-lib", "metro", "express"])(
  "the list omits %s, which does not ship",
  (name) => {
    expect(names).not.toContain(name);
  },
);

test("no shipped package is available only under a GPL licence", () => {
  const copyleft = notices.filter(({ license }) =>
    license.split(" OR ").every((option) => option.includes("GPL")),
  );

  expect(copyleft.map(({ name }) => name)).toEqual([]);
});
