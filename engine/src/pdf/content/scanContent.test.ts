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
  expect(listNames("/Im#20#E9 Do")).toEqual(["XObject/Im é"]);
});

test("any name is decoded from its escapes", () => {
  fc.assert(
    fc.property(fc.uint8Array(), (bytes) => {
      const name = Buffer.from(bytes);
      const escapedName = name.toString("hex").replace(/../g, "#$&");

      expect(listNames(`/Im${escapedName} Do`)).toEqual([
        `XObject/Im${name.toString("latin1")}`,
      ]);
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

const imageText = createTextArbitrary([
  "EI\n",
  " EI Q ",
  "/X Do ",
  "abcdefgh",
  ..."(%",
]);

test.each([
  ["ASCII85", (data) => `/W 9 /H 9 /F [/A85 /Fl] ID ${data}~>`],
  [
    "uncompressed gray",
    (data) => `/W ${data.length} /H 1 /BPC 8 /CS /G ID ${data}`,
  ],
  [
    "uncompressed RGB",
    (data) =>
      `/Width ${data.length}/Height 1/BPC 8/CS/DeviceRGB ID ${data.repeat(3)}`,
  ],
])("no %s inline image changes the names around it", (_, formatImage) => {
  fc.assert(
    fc.property(imageText, (data) => {
      expect(listNames(`/A Do q BI ${formatImage(data)}\nEI Q /B Do`)).toEqual([
        "XObject/A",
        "XObject/B",
      ]);
    }),
  );
});

test("a matrix is read through any white space and comments", () => {
  const separator = fc.constantFrom(" ", "\r\n", "\t ", " % 7 8\n", "%9\n");
  const operand = fc.tuple(fc.integer({ min: 1, max: 9999 }), separator);
  fc.assert(
    fc.property(
      fc.array(operand, { minLength: 6, maxLength: 6 }),
      (operands) => {
        const text = operands
          .map(([value, gap]) => `${value / 8}${gap}`)
          .join("");

        expect(scanText(`5 w(3)Tj ${text}cm /A Do`)[0].getMatrix()).toEqual(
          operands.map(([value]) => value / 8),
        );
      },
    ),
  );
});
