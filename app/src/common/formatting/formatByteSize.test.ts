import { formatByteSize } from "./formatByteSize";

test.each([
  [0, "en", "0 B"],
  [84_200, "en", "84 KB"],
  [999_700, "en", "1 MB"],
  [2_400_000, "en", "2.4 MB"],
  [2_400_000, "es", "2,4 MB"],
  [190_400_000, "en", "190 MB"],
])("%d bytes in %s is %j", (byteCount, locale, expected) => {
  expect(formatByteSize(byteCount, locale)).toBe(expected);
});
