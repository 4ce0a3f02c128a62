import fc from "fast-check";
import { createTextArbitrary } from "../../../../tests/support/arbitraries";
import { scanContent } from "./scanContent";

function scanText(content) {
  return scanContent(Buffer.from(content, "latin1"));
}

function listNames(content) {
  return scanText(content).map(({ category, name }) => `${category}/${name}`);
}

test("each operator's name is listed under its resource category", () => {
  expect(listNames("/A gs/B Do BT/C 9 Tf ET /D sh /OC /E BDC")).toEqual([
    "ExtGState/A",
    "XObject/B",
    "Font/C",
    "Shading/D",
    "Properties/E",
  ]);
});

test("matrices nest, and Q restores the outer one", () => {
  const references = scanText(
    "2 0 0 2 0 0 cm q .5 0 0 3 10 -1 cm /A Do Q /B Do",
  );

  expect(references.map(({ getMatrix }) => getMatrix())).toEqual([
    [1, 0, 0, 6, 20, -2],
    [2, 0, 0, 2, 0, 0],
  ]);
});

test("strings, comments and inline images hide no operator and add none", () => {
  const content =
    "(a (/X Do) \\) b) Tj % /Y Do\nBI /W 1 ID \xff(/Z Do EI Q /A Do";

  expect(listNames(content)).toEqual(["XObject/A"]);
});

test("an escaped name is decoded", () => {
  expect(listNames("/Im#20#C3#A9 Do")).toEqual(["XObject/Im é"]);
});

test("any name is decoded from its escapes", () => {
  fc.assert(
    fc.property(fc.fullUnicodeString(), (name) => {
      const escapedName = Buffer.from(name)
        .toString("hex")
        .replace(/../g, "#$&");

      expect(listNames(`/Im${escapedName} Do`)).toEqual([`XObject/Im${name}`]);
    }),
  );
});

test("no string or comment changes the names around it", () => {
  const text = createTextArbitrary(["/X Do ", " ID ", " Q ", ..."()\\%"]);
  fc.assert(
    fc.property(text, text, (string, comment) => {
      const literal = `(${string.replace(/[()\\]/g, "\\$&")})`;

      expect(listNames(`/A Do ${literal} Tj %${comment}\n/B Do`)).toEqual([
        "XObject/A",
        "XObject/B",
      ]);
    }),
  );
});
