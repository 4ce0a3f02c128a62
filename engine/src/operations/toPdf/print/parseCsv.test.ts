import fc from "fast-check";
import { createTextArbitrary } from "../../../../../tests/support/arbitraries";
import { getOutcome } from "../../../../../tests/support/getOutcome";
import { parseCsv } from "./parseCsv";

const EXPECTED_ROWS = [
  ["Item", "Price"],
  ["Tea", "1,50"],
  ["Jam", "2,00"],
];

test.each([
  ["quoted commas", 'Item,Price\nTea,"1,50"\nJam,"2,00"'],
  [
    "spaces around quoted cells",
    ' "Item", "Price"\nTea, "1,50" \nJam,  "2,00" ',
  ],
  ["semicolons", "Item;Price\nTea;1,50\nJam;2,00\n"],
  ["tabs", "Item\tPrice\nTea\t1,50\nJam\t2,00"],
  ["a delimiter declaration", "sep=;\nItem;Price\nTea;1,50\nJam;2,00"],
  ["empty rows and columns", "\nItem;Price;;\n;;;\nTea;1,50;;\n\nJam;2,00;;"],
])("a file with %s gives the same table", (_description, source) => {
  expect(parseCsv(source)).toEqual({ titleLines: [], rows: EXPECTED_ROWS });
});

test("a title row is not taken for the header", () => {
  expect(parseCsv("Prices, March\n\nItem;Price\nTea;1,50\nJam;2,00")).toEqual({
    titleLines: ["Prices, March"],
    rows: EXPECTED_ROWS,
  });
});

test("cells stay as typed", () => {
  expect(parseCsv("007,1e5,TRUE,=A1, x ").rows).toEqual([
    ["007", "1e5", "TRUE", "=A1", " x "],
  ]);
});

test("a quote that does not enclose its cell stays text", () => {
  expect(parseCsv('Ann, "Red" label, 5" nail').rows).toEqual([
    ["Ann", ' "Red" label', ' 5" nail'],
  ]);
});

test("a record longer than the header keeps its cells", () => {
  expect(parseCsv("a,b\n1,2\n3,4,5").rows).toEqual([
    ["a", "b", ""],
    ["1", "2", ""],
    ["3", "4", "5"],
  ]);
});

test("an unclosed quote is reported with its line", () => {
  expect(() => parseCsv('a,b\n1,2\n3,"x\n5,6')).toThrow(
    expect.objectContaining({ code: "CSV_MALFORMED", details: { line: 3 } }),
  );
});

test("any quoted table parses back to its cells, with any delimiter", () => {
  const cell = createTextArbitrary([...'é1 ,;|\t\n"']).map(
    (text) => `a${text}`,
  );
  const table = fc.array(fc.tuple(cell, cell, cell), { minLength: 2 });
  const quoteCell = (text) => `"${text.replaceAll('"', '""')}"`;
  fc.assert(
    fc.property(table, fc.constantFrom(...",;|\t"), (rows, delimiter) => {
      const source = rows
        .map((row) => row.map(quoteCell).join(delimiter))
        .join("\n");

      expect(parseCsv(source).rows).toEqual(rows);
    }),
  );
});

test("any text is a table or is refused with its cause", () => {
  fc.assert(
    fc.property(createTextArbitrary(["sep=", ...'a ,;\t\n"']), (source) => {
      expect(["parsed", "CSV_MALFORMED", "NOTHING_TO_PRINT"]).toContain(
        getOutcome(() => parseCsv(source)),
      );
    }),
  );
});

test("a single column keeps its decimal commas", () => {
  expect(parseCsv("Betrag\n1,50\n3\n1.022,75 €\n").rows).toEqual([
    ["Betrag"],
    ["1,50"],
    ["3"],
    ["1.022,75 €"],
  ]);
});
