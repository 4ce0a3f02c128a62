import fc from "fast-check";
import { parseDecimal } from "./parseDecimal";

test("any amount parses alike with a decimal point and a decimal comma", () => {
  fc.assert(
    fc.property(fc.integer(), fc.constantFrom(".", ","), (hundredths, mark) => {
      const amount = hundredths / 100;

      expect(parseDecimal(amount.toFixed(2).replace(".", mark))).toBe(amount);
    }),
  );
});

test.each(["", "1e3", "0x10", "1,2,3", "Infinity", "12 KB"])(
  "%j is not a number",
  (text) => {
    expect(parseDecimal(text)).toBeNaN();
  },
);
