import { PDFName, PDFString } from "pdf-lib";
import { setEntries } from "../support/createLinkedPdf";
import { createRedPicture } from "../support/editOps";
import { expect, test } from "../support/engineTest";
import { decodeImage, getPixel, isRed } from "../support/pixels";
import {
  createRawPdf,
  PATTERN_ENTRIES,
  readStoredImages,
  readStoredText,
} from "../support/rawPdf";
import { readPageTexts, renderPdfPage } from "../support/readPdf";
import { COVER_OPTIONS, TOP_HALF } from "../support/removalFixtures";

const [SECRET_SAMPLE, PUBLIC_SAMPLE] = [17, 90];
const SAMPLES = new Uint8Array(64)
  .fill(SECRET_SAMPLE, 0, 32)
  .fill(PUBLIC_SAMPLE, 32);
const DRAW_IMAGE = "q 600 0 0 600 0 0 cm /Image Do Q";
const DRAW_TEXT = "BT /F 20 Tf 50 500 Td (SECRET) Tj 0 -400 Td (public) Tj ET";
/** Each gives the first page's Resources, or an object in them, a second holder. */
const SECOND_HOLDERS = {
  "another page": (pdf, { resources }) => pdf.addPage("", resources),
  "the page tree": (pdf, { page, resources }) => {
    page.node.delete(PDFName.Resources);
    setEntries(page.node.Parent(), { Resources: resources });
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
    setEntries(form.acroForm.dict, { DR: resources });
  },
  "the tag tree": (pdf, { xObjects }) => {
    const K = Object.values(xObjects).map((Obj) => ({
      S: "Figure",
      K: { Type: "OBJR", Obj },
    }));
    setEntries(pdf.document.catalog, { StructTreeRoot: pdf.addObject({ K }) });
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
      new Uint8Array(createRedPicture("red.jpg", 64, 64).bytes),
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
    setEntries(page.node, { StructParents: 0 });
    setEntries(pdf.document.catalog, {
      StructTreeRoot: pdf.addObject({
        K: tag,
        ParentTree: { Nums: [0, [tag]] },
      }),
    });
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
