import fc from "fast-check";
import { createTextArbitrary } from "../../../../tests/support/arbitraries";
import { parseRunningText } from "./parseRunningText";

test("any three texts parse back from their header notation", () => {
  const text = createTextArbitrary([...'&LCP1é" \n']);
  fc.assert(
    fc.property(fc.record({ L: text, C: text, R: text }), (sections) => {
      const notation = Object.entries(sections)
        .map(
          ([code, value]) =>
            `&${code}&"Arial,Bold"${value.replaceAll("&", "&&")}`,
        )
        .join("");

      expect(parseRunningText(notation, {})).toEqual(sections);
    }),
  );
});
