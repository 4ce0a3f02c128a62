import { formatOrdinal } from "./formatOrdinal";

test("an ordinal has as many digits as the count", () => {
  expect(formatOrdinal(6, 120)).toBe("007");
});

test("a single file has no ordinal", () => {
  expect(formatOrdinal(0, 1)).toBe("");
});
