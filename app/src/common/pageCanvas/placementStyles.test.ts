import { getDashedBorderStyle } from "./placementStyles";

test.each([
  ["a page at full width", 390, 505, "dashed"],
  ["a page at 8x zoom", 3120, 4040, "solid"],
])("the border of %s, %d by %d pixels, is %s", (_, width, height, expected) => {
  expect(getDashedBorderStyle(width, height).borderStyle).toBe(expected);
});
