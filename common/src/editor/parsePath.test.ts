import fc from "fast-check";
import { parsePath } from "./parsePath";
import { getPolylinePath } from "./paths";

test("any polyline parses back to its points", () => {
  const coordinate = fc
    .integer({ min: -1e9, max: 1e9 })
    .map((hundredths) => hundredths / 100);
  const polyline = fc.array(fc.record({ x: coordinate, y: coordinate }));
  fc.assert(
    fc.property(polyline, (expected) => {
      const segments = parsePath(getPolylinePath(expected));

      expect(segments.flatMap(({ points }) => points)).toEqual(expected);
    }),
  );
});
