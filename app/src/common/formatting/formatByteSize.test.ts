import fc from "fast-check";
import { formatByteSize } from "./formatByteSize";

test.each([
  [0, "en", "0\u00a0B"],
  [84_200, "en", "84\u00a0KB"],
  [999_700, "en", "1\u00a0MB"],
  [2_400_000, "en", "2.4\u00a0MB"],
  [2_400_000, "es", "2,4\u00a0MB"],
  [190_400_000, "en", "190\u00a0MB"],
])("%d bytes in %s is %j", (byteCount, locale, expected) => {
  expect(formatByteSize(byteCount, locale)).toBe(expected);
});

test("any displayed size is within 5% of its byte count", () => {
  const bytesByUnit = { B: 1, KB: 1e3, MB: 1e6, GB: 1e9 };
  const byteCounts = fc
    .tuple(fc.integer({ min: 1, max: 9999 }), fc.nat(7))
    .map(([digits, exponent]) => digits * 10 ** exponent);
  fc.assert(
    fc.property(byteCounts, (byteCount) => {
      const [amount, unit] = formatByteSize(byteCount, "en").split(/\s/);

      expect((Number(amount) * bytesByUnit[unit]) / byteCount).toBeCloseTo(
        1,
        1,
      );
    }),
  );
});
