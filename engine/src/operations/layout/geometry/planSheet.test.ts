import { nUpTool } from "@sheaf/common/tools/layout/geometryTools";
import { planSheet } from "./planSheet";

const PORTRAIT = { width: 600, height: 800 };
const LANDSCAPE = { width: 800, height: 600 };

const createPlan = (pageSizes, options) =>
  planSheet(pageSizes, nUpTool.optionsSchema.parse({ margin: 0, ...options }));

test.each([
  [2, LANDSCAPE],
  [4, PORTRAIT],
  [6, LANDSCAPE],
  [9, PORTRAIT],
  [16, PORTRAIT],
])(
  "%i portrait pages take the sheet on which they are largest",
  (pagesPerSheet, expected) => {
    expect(createPlan([PORTRAIT], { pagesPerSheet }).size).toEqual(expected);
  },
);

test("a cover of another size does not decide the sheet", () => {
  const cover = { width: 2000, height: 900 };

  expect(
    createPlan([cover, PORTRAIT, PORTRAIT], { pagesPerSheet: 4 }).size,
  ).toEqual(PORTRAIT);
});

test.each([
  ["rows", { x: 300, y: 0 }],
  ["columns", { x: 0, y: 400 }],
  ["rightToLeft", { x: 0, y: 0 }],
])("in %s order the second page is at %j", (pageOrder, expected) => {
  expect(
    createPlan([PORTRAIT], { pagesPerSheet: 4, pageOrder }).cells[1],
  ).toMatchObject(expected);
});
