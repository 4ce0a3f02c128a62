import fc from "fast-check";
import { parseDefaultAppearance } from "./parseDefaultAppearance";

const COLOR_OPERATORS = { 1: "g", 3: "rg", 4: "k" };

const appearance = fc.record({
  alias: fc.constantFrom("Helv", "F1", "Arial-Bold#20g"),
  fontSize: fc.nat(400).map((value) => value / 4),
  components: fc.constantFrom([0.5], [1, 0, 0.25], [0, 1, 1, 0]),
});

function listTokens({ alias, fontSize, components }) {
  return [
    `/${alias}`,
    fontSize,
    "Tf",
    ...components,
    COLOR_OPERATORS[components.length],
  ];
}

test("the last font and colour apply, with any white space", () => {
  fc.assert(
    fc.property(
      fc.array(appearance, { minLength: 1 }),
      fc.constantFrom(" ", "\r\n", " \t"),
      (appearances, separator) => {
        const source = appearances.flatMap(listTokens).join(separator);

        expect(parseDefaultAppearance(source)).toEqual(appearances.at(-1));
      },
    ),
  );
});
