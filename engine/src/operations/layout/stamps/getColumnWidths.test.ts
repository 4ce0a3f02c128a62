import { getColumnWidths } from "./getColumnWidths";

test("a text that is alone in its row may use the whole row", () => {
  expect(getColumnWidths([900, 0, 0], 500, 10)[0]).toBe(500);
});

test("a long left text stops before a short right text", () => {
  expect(getColumnWidths([900, 0, 60], 500, 10)[0]).toBe(430);
});

test("three long texts share the row equally", () => {
  expect(getColumnWidths([900, 900, 900], 500, 10)).toEqual([160, 160, 160]);
});
