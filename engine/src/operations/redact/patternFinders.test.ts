import { PATTERN_FINDERS } from "./patternFinders";

function findTexts(pattern, text) {
  return PATTERN_FINDERS[pattern](text).map(({ start, end }) =>
    text.slice(start, end),
  );
}

test.each([
  ["email", "ada.lovelace+pdf@mail.example.co.uk"],
  ["email", "josé@correo.es"],
  ["email", "ada@\nexample.com"],
  ["phone", "+44 20 7946 0958"],
  ["phone", "+33 6 12 34 56 78"],
  ["phone", "+49 (0)30 1234567"],
  ["phone", "(202) 555-0143"],
  ["phone", "1-800-555-0143"],
  ["phone", "202.555.0143"],
  ["phone", "612 34 56 78"],
  ["card", "4111 1111 1111 1111"],
  ["card", "4111-1111-1111-1111"],
  ["card", "3782 822463 10005"],
])("the %s pattern finds %j in a sentence", (pattern, text) => {
  expect(findTexts(pattern, `Use ${text}.`)).toEqual([text]);
});

test.each([
  ["email", "follow @sheaf.app"],
  ["phone", "2024-01-15 10:30"],
  ["phone", "2019 2020 2021"],
  ["phone", "1,234,567,890.12"],
  ["phone", "$123456789"],
  ["phone", "192.168.100.200"],
  ["phone", "1234.56 7890.12"],
  ["phone", "4111 1111 1111 1111"],
  ["card", "4111 1111 1111 1112"],
])("the %s pattern ignores %j", (pattern, text) => {
  expect(findTexts(pattern, text)).toEqual([]);
});
