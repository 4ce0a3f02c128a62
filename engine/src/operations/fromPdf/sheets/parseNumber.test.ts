import fc from "fast-check";
import { detectDecimalMark, parseNumber } from "./parseNumber";

test.each([
  ["1,250.50", ".", 1250.5, "#,##0.00"],
  ["$ (1,200)", ".", -1200, '"$"#,##0;("$"#,##0)'],
  ["5.9%", ".", 0.059, "0.0%"],
  ["(4.2)%", ".", -0.042, "0.0%;(0.0%)"],
  ["CHF 1’234.50", ".", 1234.5, '"CHF "#,##0.00'],
  ["R$ 5,00", ",", 5, '"R$"0.00'],
  ["12,00 EUR", ",", 12, '0.00" EUR"'],
  ["△747", ".", -747, "0"],
  ["12.50-", ".", -12.5, "0.00"],
  ["1,23,456", ".", 123456, "#,##0"],
  ["1.250,50 €", ",", 1250.5, '#,##0.00" €"'],
  ["1 234 567,8", ",", 1234567.8, "#,##0.0"],
])("%s with decimal mark %s is %d", (text, decimalMark, value, format) => {
  expect(parseNumber(text, decimalMark)).toEqual({ value, format });
});

test.each([
  "007",
  "+34600123456",
  "600 123 456",
  "4111111111111111",
  "1-10",
  "1.2.3",
  "03/01",
  "1e5",
  "ISO 9001",
  "1)",
  "",
])('"%s" stays text', (text) => {
  expect(parseNumber(text, ".")).toBeNull();
});

test("unambiguous amounts decide the decimal mark of ambiguous ones", () => {
  expect(detectDecimalMark(["1.234", "12,50"])).toBe(",");
  expect(detectDecimalMark(["1.234", "12.50"])).toBe(".");
});

test("the only separator of a price groups thousands", () => {
  expect(detectDecimalMark(["$ 45.000", "$ 990"])).toBe(",");
  expect(detectDecimalMark(["$45,000", "$990"])).toBe(".");
});

test("an ambiguous number stays text when no amount decides the decimal mark", () => {
  expect(
    parseNumber("45.000", detectDecimalMark(["45.000", "990"])),
  ).toBeNull();
});

test.each([
  ["en-US", "."],
  ["en-IN", "."],
  ["de-DE", ","],
])(
  "any amount printed in %s parses back to its value",
  (locale, decimalMark) => {
    const formatter = new Intl.NumberFormat(locale, {
      minimumFractionDigits: 2,
    });
    fc.assert(
      fc.property(fc.integer(), (cents) => {
        const amount = cents / 100;

        expect(parseNumber(formatter.format(amount), decimalMark).value).toBe(
          amount,
        );
      }),
    );
  },
);
