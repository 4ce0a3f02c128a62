import { PDFString } from "pdf-lib";
import { expect, test } from "../support/engineTest";
import { createRawPdf } from "../support/rawPdf";

const ANNOTATION_AREA = {
  Rect: [118, 394, 218, 413],
  QuadPoints: [118, 413, 218, 413, 118, 394, 218, 394],
};

function toUtf16Hex(text) {
  return Buffer.from(text, "utf16le").swap16().toString("hex");
}

/** Adds a font without a program, in which each character of `text` is one em wide. */
function addUnembeddedFont({ addObject, addStream }, text) {
  const codes = [...new Set(text)].map(toUtf16Hex);
  const mappings = codes.map((code) => `<${code}> <${code}>`).join(" ");
  const names = { Type: "Font", BaseFont: "STSong-Light" };
  return addObject({
    ...names,
    Subtype: "Type0",
    Encoding: "Identity-H",
    ToUnicode: addStream(`${codes.length} beginbfchar ${mappings} endbfchar`),
    DescendantFonts: [
      {
        ...names,
        Subtype: "CIDFontType0",
        CIDSystemInfo: {
          Registry: PDFString.of("Adobe"),
          Ordering: PDFString.of("Identity"),
          Supplement: 0,
        },
        FontDescriptor: {
          FontName: names.BaseFont,
          Flags: 6,
          FontBBox: [0, -200, 1000, 880],
          Ascent: 880,
          Descent: -120,
        },
      },
    ],
  });
}

/** Converts a page with a label, then `text` at x = 120 between the operators `before` and `after`. */
async function convertToText(
  runTool,
  text,
  { before = "", after = "", annotation },
) {
  const pdf = await createRawPdf((builder) => {
    const page = builder.addPage(
      `BT /F 12 Tf 72 450 Td (Name) Tj ET ${before} BT /U 12 Tf 120 400 Td <${toUtf16Hex(text)}> Tj ET ${after}`,
      {
        Font: { ...builder.fonts, U: addUnembeddedFont(builder, text) },
        ExtGState: { Multiply: { BM: "Multiply" }, Translucent: { ca: 0.4 } },
        XObject: {
          Opaque: builder.addImage(Uint8Array.of(90), 1),
          Scan: builder.addImage(Uint8Array.of(0, 255, 255, 0), 2),
          Transparent: builder.addImage(Uint8Array.of(90), 1, {
            SMask: builder.addImage(Uint8Array.of(0), 1),
          }),
        },
      },
    );
    if (annotation)
      page.node.addAnnot(
        builder.addObject({ ...ANNOTATION_AREA, ...annotation }),
      );
  });
  const { bytes } = await runTool("pdf-to-text", [pdf]);
  return bytes.toString().replace("Name", "").trim();
}

const BOX = "118 398 100 12 re f";
const IMAGE_MATRIX = "100 0 0 20 118 394 cm";

for (const [script, name] of [
  ["Chinese", "王小明"],
  ["Korean", "김민준"],
  ["Cyrillic", "Иванов"],
  ["Hebrew", "דוד"],
  ["Thai", "สมศักดิ์"],
  ["Armenian", "Արամ"],
  ["Polish", "Łukasz"],
]) {
  test(`${script} text in an unembedded font is omitted under a box`, async ({
    runTool,
  }) => {
    expect(await convertToText(runTool, name, { after: BOX })).toBe("");
  });

  test(`${script} text in an unembedded font is kept under a highlight`, async ({
    runTool,
  }) => {
    const after = `/Multiply gs 1 1 0 rg ${BOX}`;

    expect(await convertToText(runTool, name, { after })).toBe(name);
  });
}

const NAME = "王小明";

for (const [description, operators, expectedText] of [
  ["omitted under a white box", { after: `1 g ${BOX}` }, ""],
  ["omitted under a plain image", { after: `${IMAGE_MATRIX} /Opaque Do` }, ""],
  ["omitted under a black highlight", { after: `/Multiply gs ${BOX}` }, ""],
  [
    "omitted under a rectangle annotation",
    { annotation: { Subtype: "Square", C: [0, 0, 1], IC: [0, 0, 1] } },
    "",
  ],
  ["omitted in red on a red box", { before: `1 0 0 rg ${BOX}` }, ""],
  ["omitted in white on paper", { before: "1 g" }, ""],
  ["omitted if invisible on blank paper", { before: "3 Tr" }, ""],
  [
    "kept under a highlight annotation",
    { annotation: { Subtype: "Highlight", C: [1, 1, 0] } },
    NAME,
  ],
  ["kept under a translucent box", { after: `/Translucent gs ${BOX}` }, NAME],
  [
    "kept under a transparent image",
    { after: `${IMAGE_MATRIX} /Transparent Do` },
    NAME,
  ],
  [
    "kept inside a frame",
    { after: "110 390 120 30 re 112 392 116 26 re f*" },
    NAME,
  ],
  [
    "kept under an image that it may transcribe",
    { after: `${IMAGE_MATRIX} /Scan Do` },
    NAME,
  ],
  ["kept in white with an outline", { before: "1 g 2 Tr" }, NAME],
  [
    "kept between an opaque box and a translucent one",
    { before: `${BOX} 1 g`, after: `/Translucent gs ${BOX}` },
    NAME,
  ],
])
  test(`text in an unembedded font is ${description}`, async ({ runTool }) => {
    expect(await convertToText(runTool, NAME, operators)).toBe(expectedText);
  });

test("a covered name is omitted from a sentence that has no spaces", async ({
  runTool,
}) => {
  const text = await convertToText(runTool, `本合同由${NAME}在北京签署。`, {
    after: "168 398 36 12 re f",
  });

  expect(text.replace(/\s/g, "")).toBe("本合同由在北京签署。");
});
