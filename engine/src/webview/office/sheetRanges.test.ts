import fc from "fast-check";
import { createTextArbitrary } from "../../../../tests/support/arbitraries";
import { listPrintAreas } from "./sheetRanges";

const EXTENT = { top: 1, left: 1, bottom: 100, right: 40 };

function createSheet(formula) {
  return { definedNames: [{ name: "_xlnm.Print_Area", formula }] };
}

test.each([
  ["Sheet1!$B$2:$AA$9", { top: 2, left: 2, bottom: 9, right: 27 }],
  ["Sheet1!$C:$Z", { top: 1, left: 3, bottom: 100, right: 26 }],
  ["'Sheet1 (2)'!$B$2", { top: 2, left: 2, bottom: 2, right: 2 }],
  ["OFFSET(Sheet1!$A$1,0,0,COUNTA(Sheet1!$A:$A),3)", EXTENT],
  ["Sheet1!$5:$7", { top: 5, left: 1, bottom: 7, right: 40 }],
])("parses the print area %s", (formula, expected) => {
  expect(listPrintAreas(createSheet(formula), EXTENT)).toEqual([expected]);
});

test("the print areas of any formula lie inside the extent", () => {
  const formulas = createTextArbitrary([..."!$:,09AZ", "Sheet1!$B$2"]);
  fc.assert(
    fc.property(formulas, (formula) => {
      const areasOutside = listPrintAreas(createSheet(formula), EXTENT).filter(
        ({ top, left, bottom, right }) =>
          top < EXTENT.top ||
          left < EXTENT.left ||
          bottom > EXTENT.bottom ||
          right > EXTENT.right,
      );

      expect(areasOutside).toEqual([]);
    }),
  );
});
