import fc from "fast-check";
import { parseCanvasFont } from "./fontSubstitution";

test("any style is read from its CSS font, whatever unknown families come first", () => {
  const style = fc.record({
    fontSize: fc.double({ min: 0.01, max: 2000, noNaN: true }),
    bold: fc.boolean(),
    italic: fc.boolean(),
  });
  const unknownFamilies = fc.subarray([
    '"Gothic 720 bold"',
    "'italic 8px Pixel'",
    "Segoe",
  ]);
  fc.assert(
    fc.property(style, unknownFamilies, (expected, families) => {
      const modifiers = `${expected.italic ? "italic " : ""}${expected.bold ? "bold " : ""}`;
      const familyList = [...families, '"Calibri"', "serif"].join(", ");

      expect(
        parseCanvasFont(`${modifiers}${expected.fontSize}px ${familyList}`),
      ).toEqual({ ...expected, fontFamily: "carlito" });
    }),
  );
});
