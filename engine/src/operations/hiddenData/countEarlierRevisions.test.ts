import fc from "fast-check";
import { createTextArbitrary } from "../../../../tests/support/arbitraries";
import { countEarlierRevisions } from "./countEarlierRevisions";

test("each revision but the last is counted, whatever it contains", () => {
  const revision = createTextArbitrary([
    "%",
    "%%EO ",
    " %EOF",
    "\n",
    "1 0 obj",
  ]);
  fc.assert(
    fc.property(fc.array(revision, { minLength: 1 }), (revisions) => {
      const text = revisions.map((body) => `${body}\n%%EOF\n`).join("");

      expect(countEarlierRevisions(Buffer.from(text))).toBe(
        revisions.length - 1,
      );
    }),
  );
});
