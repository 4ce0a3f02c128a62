import fc from "fast-check";
import { findZeroSizeStrings } from "./findZeroSizeStrings";

const VISIBLE_STATES = [
  "",
  "0 1 -1 0 9 9 Tm",
  "50 Tz",
  "/F .01 Tf 900 0 0 900 0 0 Tm",
];
const ZERO_SIZE_STATES = [
  "/F 0 Tf",
  "0 Tz",
  "1 0 0 0 9 9 Tm",
  "0 0 0 0 0 0 cm",
];

test("exactly the strings that are shown at zero size are found", () => {
  const state = fc.constantFrom(...VISIBLE_STATES, ...ZERO_SIZE_STATES);
  fc.assert(
    fc.property(
      fc.array(fc.tuple(state, fc.constantFrom("(a(Q)\\))", "<4F 4B>"))),
      (runs) => {
        const content = runs
          .map(
            ([operators, string]) =>
              `q BT /F 9 Tf ${operators} ${string} Tj ET Q`,
          )
          .join("\n");

        const strings = findZeroSizeStrings(
          Buffer.from(content),
          [1, 0, 0, 1, 0, 0],
        );

        expect(
          strings.map(({ start, end }) => content.slice(start, end)),
        ).toEqual(
          runs
            .filter(([operators]) => ZERO_SIZE_STATES.includes(operators))
            .map(([, string]) => string),
        );
      },
    ),
  );
});
