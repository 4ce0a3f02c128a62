import fc from "fast-check";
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
  ["email", "ada@exam\nple.com"],
  ["email", "ada@example.\ncom"],
  ["email", "ada@example.c\nom"],
  ["email", "ada\n@example.com"],
  ["email", "ada\n.lovelace@example.com"],
  ["email", "ada\n_king@exa\nmple.com"],
  ["email", "ada_\nking-\nnoel@exam\nple.com"],
  ["phone", "+44 20\n7946 0958"],
  ["phone", "(202)\n555-0143"],
  ["phone", "+1 (202) 555 - 0143"],
  ["phone", "030/12345678"],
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
  ["card", "4111 1111 11\n11 1111"],
  ["card", "4111 11\n11 1111\n1111"],
  ["card", "4111-1111-\n1111-1111"],
  ["card", "4111-1111\n-1111-1111"],
  ["card", "41111111111\n11111"],
  ["card", "4111111\n1111111\n11"],
  ["card", "4111-\n1111-\n1111-\n1111"],
  ["card", "3782 822\n463 10005"],
])("the %s pattern finds %j in a sentence", (pattern, text) => {
  expect(findTexts(pattern, `Use ${text}.`)).toEqual([text]);
});

test.each([
  ["email", "ada@example.com.\nand more", ["ada@example.com"]],
  ["email", "ada@example.com\nexample.org", ["ada@example.com"]],
  [
    "email",
    "ada@example.com.\nbob@example.com",
    ["ada@example.com", "bob@example.com"],
  ],
  ["email", "To: ada.\nking@example.com", ["ada.\nking@example.com"]],
  ["email", "Acme Inc.\nada@example.com", ["ada@example.com"]],
  ["email", "for your order.\nada@example.com", ["ada@example.com"]],
  ["email", "Ada\nada@example.com", ["ada@example.com"]],
  ["email", "メールはtaro@example.jpまで", ["taro@example.jp"]],
  ["email", "문의는 min@example.kr로", ["min@example.kr"]],
  ["phone", "电话13812345678请", ["13812345678"]],
  ["phone", "電話０３－１２３４－５６７８です", ["０３－１２３４－５６７８"]],
  ["phone", "الهاتف ٠٥٠١٢٣٤٥٦٧ شكرا", ["٠٥٠١٢٣٤٥٦٧"]],
  ["phone", "NY 10001 212-555-0177", ["212-555-0177"]],
  ["phone", "2024-01-15 202-555-0121 12 min", ["202-555-0121"]],
  ["phone", "202-555-0111 202-555-0112", ["202-555-0111", "202-555-0112"]],
  ["phone", "202-555-0111/202-555-0112", ["202-555-0111", "202-555-0112"]],
  ["phone", "202-555-0117x12", ["202-555-0117"]],
  ["phone", "+44 20 7946 0958\n12 High Street", ["+44 20 7946 0958"]],
  ["card", "15 Jan 2024 4111 1111 1111 1111", ["4111 1111 1111 1111"]],
  ["card", "Room 4120 4111 1111 1111 1111", ["4111 1111 1111 1111"]],
  ["card", "7,4111111111111111,Visa", ["4111111111111111"]],
])(
  "the %s pattern separates its matches from the rest of %j",
  (pattern, text, expected) => {
    expect(findTexts(pattern, text)).toEqual(expected);
  },
);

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
  ["card", "41\n11\n11\n11\n11\n11\n11\n11"],
  ["card", "10000000\n00000008"],
])("the %s pattern ignores %j", (pattern, text) => {
  expect(findTexts(pattern, text)).toEqual([]);
});

test.each([
  ["email", /^[a-z]{1,9}([._+-][a-z0-9]{1,9})?@([a-z]{1,9}\.){1,3}[a-z]{2,6}$/],
  ["phone", /^\+[1-9][0-9]?( [0-9]{3,4}){3}$/],
])("any %s is found whole between two words", (pattern, format) => {
  fc.assert(
    fc.property(fc.stringMatching(format), (text) => {
      expect(findTexts(pattern, `Use ${text} today`)).toEqual([text]);
    }),
  );
});

test("any 15 digits make a card number with exactly one check digit", () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[1-9][0-9]{14}$/), (prefix) => {
      const numbers = [..."0123456789"].map((digit) => prefix + digit);

      expect(findTexts("card", numbers.join(" or "))).toHaveLength(1);
    }),
  );
});
