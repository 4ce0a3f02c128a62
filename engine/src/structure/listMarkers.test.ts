import fc from "fast-check";
import { parseListMarker } from "./listMarkers";

const formatters = fc.constantFrom(
  (counter) => `${counter}.`,
  (counter) => `${counter})`,
  (counter) => `(${counter})`,
);

test("any number below 100 is its marker's ordinal", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 99 }),
      formatters,
      (ordinal, formatMarker) => {
        expect(parseListMarker(formatMarker(ordinal))).toMatchObject({
          format: "decimal",
          ordinal,
        });
      },
    ),
  );
});

test("any letter continues a lettered list, even if it is a Roman numeral", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 2, max: 26 }),
      formatters,
      (ordinal, formatMarker) => {
        const previous = { format: "lowerLetter", ordinal: ordinal - 1 };
        const text = formatMarker(String.fromCharCode(96 + ordinal));

        expect(parseListMarker(text, previous)).toMatchObject({
          format: "lowerLetter",
          ordinal,
        });
      },
    ),
  );
});
