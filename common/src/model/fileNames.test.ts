import fc from "fast-check";
import { createTextArbitrary } from "../../../tests/support/arbitraries";
import {
  FileNameAllocator,
  sanitizeBaseName,
  splitFileName,
} from "./fileNames";

test.each([
  ["Report.pdf", "Report", ".pdf"],
  ["SCAN.PDF", "SCAN", ".PDF"],
  ["No extension", "No extension", ""],
  ["Minutes 12.03.2026", "Minutes 12.03.2026", ""],
  [".profile", ".profile", ""],
])("%j splits into %j and %j", (name, baseName, extension) => {
  expect(splitFileName(name)).toEqual({ baseName, extension });
});

test("a sanitized name keeps #, % and emoji", () => {
  expect(sanitizeBaseName("50% off #1 🎉")).toBe("50% off #1 🎉");
});

test("a sanitized name has no path separator or leading dot", () => {
  expect(sanitizeBaseName("../a/b\\c")).toBe("a b c");
});

test("a name of reserved characters only becomes the fallback name", () => {
  expect(sanitizeBaseName("???")).toBe("File");
});

test("a long name is truncated by UTF-8 bytes between code points", () => {
  expect(sanitizeBaseName("🎉".repeat(100))).toBe("🎉".repeat(55));
});

test("an allocated name skips existing names of any letter case", () => {
  const allocator = new FileNameAllocator(["REPORT.pdf", "report (2).pdf"]);

  expect(allocator.allocateName("Report.pdf")).toBe("Report (3).pdf");
});

test("any sanitized name is a visible file name of at most 220 bytes", () => {
  const name = fc.oneof(
    fc.fullUnicodeString({ maxLength: 120, size: "max" }),
    createTextArbitrary([..."a./\\: \n\0"]),
  );
  fc.assert(
    fc.property(name, (text) => {
      const sanitized = sanitizeBaseName(text);

      expect(sanitized).toMatch(/^(?![. ])[^/\\:\n\0]+$/);
      expect(Buffer.byteLength(sanitized)).toBeLessThanOrEqual(220);
    }),
  );
});
