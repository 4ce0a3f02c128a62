import fc from "fast-check";
import { stripXmpThumbnails } from "./stripXmpThumbnails";

const THUMBNAILS = [
  "<xmp:Thumbnails>\n/9j/4AAQ</xmp:Thumbnails>",
  "<xap:PageInfo><rdf:li>/9j/</rdf:li></xap:PageInfo>",
];
const OTHER_PARTS = ["<dc:title>Zoë 港</dc:title>", "\n", "Thumbnails"];

test("thumbnails are removed and every other byte is kept", () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...THUMBNAILS, ...OTHER_PARTS)),
      (parts) => {
        const stripped = stripXmpThumbnails(Buffer.from(parts.join("")));

        expect(Buffer.from(stripped).toString()).toBe(
          parts.filter((part) => OTHER_PARTS.includes(part)).join(""),
        );
      },
    ),
  );
});
