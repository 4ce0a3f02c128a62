import { PDFName, PDFString } from "pdf-lib";
import { createEditOp, createPicture, isRed } from "../support/editOps";
import { expect, test } from "../support/engineTest";
import { decodeImage, findPixelBounds, getPixel } from "../support/pixels";
import {
  createRawPdf,
  readStoredImages,
  readStoredText,
} from "../support/rawPdf";
import { readWidgetValues } from "../support/readNavigation";
import { readPageTexts, renderPdfPage } from "../support/readPdf";

const TOP_HALF = { x: 0, y: 0, w: 600, h: 300 };
const [SECRET_SAMPLE, PUBLIC_SAMPLE] = [17, 90];
const SAMPLES = new Uint8Array(64)
  .fill(SECRET_SAMPLE, 0, 32)
  .fill(PUBLIC_SAMPLE, 32);
const DRAW_IMAGE = "q 600 0 0 600 0 0 cm /Image Do Q";
const DRAW_TEXT = "BT /F 20 Tf 50 500 Td (SECRET) Tj 0 -400 Td (public) Tj ET";
const PATTERN_ENTRIES = {
  PatternType: 1,
  PaintType: 1,
  TilingType: 1,
  BBox: [0, 0, 600, 600],
  XStep: 600,
  YStep: 600,
};

const COVER_OPTIONS = {
  redact: (rect) => ({ regions: [{ page: 1, rect }] }),
  edit: (rect) => ({ editOps: [createEditOp("whiteout", rect)] }),
};

function setEntry({ document }, dict, key, value) {
  dict.set(PDFName.of(key), document.context.obj(value));
}

/** Each gives the first page's Resources, or an object in them, a second holder. */
const SECOND_HOLDERS = {
  "another page": (pdf, { resources }) => pdf.addPage("", resources),
  "the page tree": (pdf, { page, resources }) => {
    page.node.delete(PDFName.Resources);
    setEntry(pdf, page.node.Parent(), "Resources", resources);
  },
  "a form XObject": (pdf, { resources }) =>
    pdf.addPage("/Other Do", {
      XObject: { Other: pdf.addForm("", resources) },
    }),
  "a tiling pattern": (pdf, { resources }) => {
    const Tile = pdf.addStream("0 0 9 9 re f", {
      ...PATTERN_ENTRIES,
      Resources: resources,
    });
    pdf.addPage("/Pattern cs /Tile scn 0 0 99 99 re f", { Pattern: { Tile } });
  },
  "the AcroForm's /DR": (pdf, { page, resources }) => {
    const form = pdf.document.getForm();
    form.createTextField("name").addToPage(page, { x: 300, y: 20 });
    setEntry(pdf, form.acroForm.dict, "DR", resources);
  },
  "the tag tree": (pdf, { xObjects }) => {
    const K = Object.values(xObjects).map((Obj) => ({
      S: "Figure",
      K: { Type: "OBJR", Obj },
    }));
    setEntry(pdf, pdf.document.catalog, "StructTreeRoot", pdf.addObject({ K }));
  },
};

for (const [holderName, addHolder] of Object.entries(SECOND_HOLDERS)) {
  for (const [toolId, getOptions] of Object.entries(COVER_OPTIONS)) {
    test(`${toolId} leaves no original that ${holderName} also holds`, async ({
      runTool,
    }) => {
      const input = await createRawPdf((pdf) => {
        const xObjects = {
          Image: pdf.addImage(SAMPLES, 8),
          Text: pdf.addForm(DRAW_TEXT, { Font: pdf.fonts }),
        };
        const resources = pdf.addObject({ XObject: pdf.addObject(xObjects) });
        const page = pdf.addPage(`${DRAW_IMAGE} /Text Do`, resources);
        addHolder(pdf, { page, resources, xObjects });
      });

      const { bytes } = await runTool(toolId, [input], getOptions(TOP_HALF));

      const samples = (await readStoredImages(bytes)).flatMap((image) => [
        ...image.readSamples(),
      ]);
      expect(samples).toContain(PUBLIC_SAMPLE);
      expect(samples).not.toContain(SECRET_SAMPLE);
      expect(await readStoredText(bytes)).not.toContain("SECRET");
      expect((await readPageTexts(bytes))[0]).toBe("public");
    });
  }
}

test("a form and an image that another page draws stay whole on that page", async ({
  runTool,
}) => {
  const input = await createRawPdf(({ addPage, addImage, addForm, fonts }) => {
    const XObject = {
      Image: addImage(SAMPLES, 8),
      Text: addForm(DRAW_TEXT, { Font: fonts }),
    };
    addPage(`${DRAW_IMAGE} /Text Do`, { XObject });
    addPage(`${DRAW_IMAGE} /Text Do`, { XObject });
  });

  const { bytes } = await runTool(
    "redact",
    [input],
    COVER_OPTIONS.redact(TOP_HALF),
  );

  expect(await readPageTexts(bytes)).toEqual(["public", "SECRET public"]);
  expect(
    getPixel(await renderPdfPage(bytes, { pageNumber: 2 }), 400, 50)[0],
  ).toBe(SECRET_SAMPLE);
});

test("a stored JPEG loses the covered pixels and keeps the rest", async ({
  runTool,
}) => {
  const input = await createRawPdf(async ({ document, addPage }) => {
    const { ref } = await document.embedJpg(
      new Uint8Array(createPicture("red.jpg", 64, 64).bytes),
    );
    addPage(DRAW_IMAGE, { XObject: { Image: ref } });
  });

  const { bytes } = await runTool(
    "redact",
    [input],
    COVER_OPTIONS.redact(TOP_HALF),
  );

  const images = await readStoredImages(bytes);
  const pixels = await decodeImage(images[0].encodedBytes);
  expect(images).toHaveLength(1);
  expect([10, 54].map((y) => isRed(getPixel(pixels, 32, y)))).toEqual([
    false,
    true,
  ]);
});

test("the covered part of a path leaves the content stream", async ({
  runTool,
}) => {
  const input = await createRawPdf(({ addPage }) =>
    addPage("100 100 m 345.5 567.5 l 500 100 l f", {}),
  );

  const { bytes } = await runTool(
    "edit",
    [input],
    COVER_OPTIONS.edit(TOP_HALF),
  );

  expect(await readStoredText(bytes)).not.toContain("567.5");
  expect(getPixel(await renderPdfPage(bytes), 300, 450)).toEqual([
    0, 0, 0, 255,
  ]);
});

test("a white-out removes the ActualText of covered content and of its tag", async ({
  runTool,
}) => {
  const input = await createRawPdf((pdf) => {
    const content =
      "/Span <</MCID 0 /ActualText (SECRET)>> BDC BT /F 20 Tf 50 500 Td (xxxxxx) Tj ET EMC";
    const page = pdf.addPage(content, { Font: pdf.fonts });
    const tag = pdf.addObject({
      S: "Span",
      Pg: page.ref,
      K: 0,
      ActualText: PDFString.of("SECRET"),
    });
    setEntry(pdf, page.node, "StructParents", 0);
    setEntry(
      pdf,
      pdf.document.catalog,
      "StructTreeRoot",
      pdf.addObject({ K: tag, ParentTree: { Nums: [0, [tag]] } }),
    );
  });

  const { bytes } = await runTool(
    "edit",
    [input],
    COVER_OPTIONS.edit(TOP_HALF),
  );

  expect(await readStoredText(bytes)).not.toContain("SECRET");
});

const UNREACHABLE_PICTURES = {
  "a tiling pattern": ({ addPage, addStream }, Resources) =>
    addPage("/Pattern cs /Tile scn 0 0 600 600 re f", {
      Pattern: {
        Tile: addStream(DRAW_IMAGE, { ...PATTERN_ENTRIES, Resources }),
      },
    }),
  "a soft mask": ({ addPage, addForm }, resources) => {
    const G = addForm(DRAW_IMAGE, resources, {
      Group: { S: "Transparency", CS: "DeviceGray" },
    });
    addPage("/Masked gs 0 0 600 600 re f", {
      ExtGState: { Masked: { SMask: { S: "Luminosity", G } } },
    });
  },
};

for (const [containerName, addPage] of Object.entries(UNREACHABLE_PICTURES)) {
  for (const [toolId, createOptions] of Object.entries(COVER_OPTIONS))
    test(`${toolId} rasterizes and reports a page whose covered picture is inside ${containerName}`, async ({
      runTool,
    }) => {
      const stripes = Uint8Array.from({ length: 600 * 600 }, (_, index) =>
        index % 20 < 10 ? 0 : 255,
      );
      const input = await createRawPdf((pdf) =>
        addPage(pdf, { XObject: { Image: pdf.addImage(stripes, 600) } }),
      );

      const { bytes, report } = await runTool(
        toolId,
        [input],
        createOptions(TOP_HALF),
      );

      expect(report.rasterizedPageIndexes).toEqual([0]);
      expect((await readStoredImages(bytes)).map(({ width }) => width)).toEqual(
        [1667],
      );
    });
}

test("a box that brushes the descenders of the line above keeps that line", async ({
  runTool,
}) => {
  const input = await createRawPdf(({ addPage, fonts }) =>
    addPage("BT /F 20 Tf 50 500 Td (gypsy jig) Tj 0 -20 Td (SECRET) Tj ET", {
      Font: fonts,
    }),
  );

  const { bytes } = await runTool(
    "edit",
    [input],
    COVER_OPTIONS.edit({ x: 40, y: 102, w: 200, h: 24 }),
  );

  expect(await readPageTexts(bytes)).toEqual(["gypsy jig"]);
});

test("a white-out removes the field that it covers and keeps the others", async ({
  runTool,
}) => {
  const input = await createRawPdf(({ document, addPage }) => {
    const page = addPage("", {});
    for (const [name, value, y] of [
      ["upper", "SECRET", 500],
      ["lower", "public", 100],
    ]) {
      const field = document.getForm().createTextField(name);
      field.setText(value);
      field.addToPage(page, { x: 50, y });
    }
  });

  const { bytes } = await runTool(
    "edit",
    [input],
    COVER_OPTIONS.edit(TOP_HALF),
  );

  expect(await readWidgetValues(bytes)).toEqual({ lower: "public" });
  expect(await readStoredText(bytes)).not.toContain("SECRET");
});

function createNestedFormPdf() {
  return createRawPdf(({ addPage, addForm, fonts }) => {
    const content =
      "1 0 0 rg 0 400 600 200 re f 0 g BT /F 20 Tf 50 500 Td [(SECRET) -14000 (public)] TJ ET";
    const Inner = addForm(content, { Font: fonts });
    addPage("/Outer Do", {
      XObject: { Outer: addForm("/Inner Do", { XObject: { Inner } }) },
    });
  });
}

test("replacing part of a text run in nested forms keeps the rest and the background", async ({
  runTool,
}) => {
  const replacedArea = { page: 1, rect: { x: 48, y: 80, w: 90, h: 26 } };
  const editOps = [
    createEditOp(
      "text",
      { x: 50, y: 400, w: 90, h: 26 },
      { text: "new", replacedArea },
    ),
  ];

  const { bytes } = await runTool("edit", [await createNestedFormPdf()], {
    editOps,
  });

  expect(await readPageTexts(bytes)).toEqual(["public new"]);
  expect(await readStoredText(bytes)).not.toContain("SECRET");
  expect(getPixel(await renderPdfPage(bytes), 90, 93)).toEqual([
    255, 0, 0, 255,
  ]);
});

test("cropping removes the outside part of a text run in nested forms", async ({
  runTool,
}) => {
  const { bytes } = await runTool("crop", [await createNestedFormPdf()], {
    box: { x: 0.5, y: 0, w: 0.5, h: 1 },
  });

  expect(await readPageTexts(bytes)).toEqual(["public"]);
  expect(await readStoredText(bytes)).not.toContain("SECRET");
});

test("a slanted picture loses no pixel outside the box", async ({
  runTool,
}) => {
  const input = await createRawPdf(({ addPage, addImage }) =>
    addPage("900 270 -270 900 0 -270 cm /Image Do", {
      XObject: { Image: addImage(new Uint8Array(900 ** 2), 900) },
    }),
  );
  const rect = { x: 200, y: 200, w: 120, h: 60 };

  const { bytes } = await runTool("edit", [input], {
    editOps: [createEditOp("whiteout", rect, { color: "#000000" })],
  });

  const halo = findPixelBounds(
    await renderPdfPage(bytes),
    ([red], x, y) => red > 128 && (x < 197 || x > 323 || y < 197 || y > 263),
  );
  expect(halo).toBeNull();
});

test("the uncovered part of a hairline stays as dark as it was", async ({
  runTool,
}) => {
  const input = await createRawPdf(({ addPage }) =>
    addPage("0.1 w 100.5 100 200 467.5 re S", {}),
  );

  const { bytes } = await runTool(
    "edit",
    [input],
    COVER_OPTIONS.edit(TOP_HALF),
  );

  expect(await readStoredText(bytes)).not.toMatch(/[45]67\.5/);
  expect(getPixel(await renderPdfPage(bytes), 100, 400)).toEqual(
    getPixel(await renderPdfPage(input), 100, 400),
  );
});
