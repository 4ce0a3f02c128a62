import { getCountryName } from "./getCountryName";

test("a country is named in the app's language", () => {
  expect(getCountryName("NO", "en")).toBe("Norway");
  expect(getCountryName("NO", "es")).toBe("Noruega");
});

test("an unlisted code is shown as it is", () => {
  expect(getCountryName("ZZ", "en")).toBe("ZZ");
});
