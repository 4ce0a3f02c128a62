import { createCanvas } from "@napi-rs/canvas";
import { degrees, PDFDocument } from "pdf-lib";
import {
  createLinkedPdf,
  setEntries,
  signFirstField,
} from "../support/createLinkedPdf";
import { createNumberedPdf, createPdf } from "../support/createPdf";
import { dumpPdfObjects } from "../support/dumpPdfObjects";
import { expect, test } from "../support/engineTest";
import { getPixel } from "../support/pixels";
import {
  readAnnotationsOfType,
  readBookmarkTargets,
  readLinkTargets,
  readWidgetValues,
} from "../support/readNavigation";
import { readPages, readPageTexts, renderPdfPage } from "../support/readPdf";

const SECOND_PAGE_MARKER = /-A2|\(A2\)/;

test("a removed page leaves nothing, even where private data refers to it and to its annotations", async ({
  runTool,
}) => {
  const input = await createLinkedPdf("A", (document) => {
    const [first, second] = document.getPages();
    setEntries(first.node, {
      Private: [
        second.ref,
        second.node.Annots(),
        document.context.trailerInfo.Root,
      ],
    });
  });

  const { bytes } = await runTool("remove-pages", [input], { pageRanges: "2" });

  expect(await readPageTexts(bytes)).toEqual(["A1", "A3"]);
  expect(await dumpPdfObjects(bytes)).not.toMatch(SECOND_PAGE_MARKER);
});

test("removing a page drops its picture from the metadata", async ({
  runTool,
}) => {
  const xml =
    "<dc:title>Plan</dc:title><xmp:Thumbnails>picture-A2</xmp:Thumbnails>";
  const input = await createWithXmp(xml);

  const { bytes } = await runTool("remove-pages", [input], { pageRanges: "2" });

  expect(await dumpPdfObjects(bytes)).toMatch(/<dc:title>Plan<\/dc:title>$/m);
});

test("removing a page drops the links and bookmarks to it, and keeps the others", async ({
  runTool,
}) => {
  const { bytes } = await runTool(
    "remove-pages",
    [await createLinkedPdf("A")],
    { pageRanges: "2" },
  );

  expect(await readLinkTargets(bytes)).toEqual([1]);
  expect(await readBookmarkTargets(bytes)).toEqual({
    "bookmark-A1": 1,
    "bookmark-A3": 2,
  });
});

test("removing every page is refused", async ({ runTool }) => {
  const job = runTool("remove-pages", [await createNumberedPdf("A", 2)], {
    pageRanges: "2, 1",
  });

  await expect(job).rejects.toMatchObject({ code: "NO_PAGES_LEFT" });
});

test("extracted pages are in the order typed", async ({ runTool }) => {
  const { bytes } = await runTool(
    "extract-pages",
    [await createNumberedPdf("A", 4)],
    { pageRanges: "4, 1-2" },
  );

  expect(await readPageTexts(bytes)).toEqual(["A4", "A1", "A2"]);
});

test("an extracted page keeps a resource that only a form without resources names", async ({
  runTool,
}) => {
  const input = await createPdf((document) => {
    const { context } = document;
    const createForm = (content) =>
      context.register(
        context.stream(content, { Subtype: "Form", BBox: [0, 0, 9, 9] }),
      );
    setEntries(document.addPage([9, 9]).node, {
      Contents: context.register(context.stream("/Outer Do")),
      Resources: {
        XObject: {
          Outer: createForm("/Inner#20form Do"),
          "Inner form": createForm("1 0 0 rg 0 0 9 9 re f"),
        },
      },
    });
    document.addPage();
  });

  const { bytes } = await runTool("extract-pages", [input], {
    pageRanges: "1",
  });

  expect(getPixel(await renderPdfPage(bytes), 4, 4)).toEqual([255, 0, 0, 255]);
});

test("links follow their pages when the order is reversed", async ({
  runTool,
}) => {
  const { bytes } = await runTool("reverse-pages", [
    await createLinkedPdf("A"),
  ]);

  expect(await readPageTexts(bytes)).toEqual(["A3", "A2", "A1"]);
  expect(await readLinkTargets(bytes)).toEqual([3, 1, 2]);
});

test("a radio group across reversed pages keeps its widgets in the order of its export values", async ({
  runTool,
}) => {
  const input = await createPdf((document) => {
    const group = document.getForm().createRadioGroup("size");
    group.addOptionToPage("small", document.addPage(), {
      x: 100,
      borderWidth: 0,
    });
    group.addOptionToPage("large", document.addPage(), {
      x: 200,
      borderWidth: 0,
    });
  });

  const { bytes } = await runTool("reverse-pages", [input]);

  const { acroField } = (await PDFDocument.load(bytes))
    .getForm()
    .getRadioGroup("size");
  expect(
    acroField.getWidgets().map((widget) => widget.getRectangle().x),
  ).toEqual([100, 200]);
});

test("a duplicated page has its own fields and notes, and shares its content", async ({
  runTool,
}) => {
  const { bytes } = await runTool("organize", [await createLinkedPdf("A")], {
    pages: [{ page: 2 }, { page: 2 }],
  });

  const notes = await readAnnotationsOfType(bytes, "Text");
  expect(new Set(notes.map(({ id }) => id)).size).toBe(2);
  expect(await readWidgetValues(bytes)).toEqual({
    "form.field2": "value-A2",
    "form_2.field2": "value-A2",
  });
  expect((await dumpPdfObjects(bytes)).match(/drawing-A2/g)).toHaveLength(1);
});

test("a listed blank page has nothing of the page that gives its size", async ({
  runTool,
}) => {
  const { bytes } = await runTool("organize", [await createLinkedPdf("A")], {
    pages: [{ page: 1 }, { page: 2, isBlank: true }],
  });

  expect(await readPageTexts(bytes)).toEqual(["A1", ""]);
  expect(await dumpPdfObjects(bytes)).not.toMatch(SECOND_PAGE_MARKER);
});

test("rotation adds to the rotation that a page inherits", async ({
  runTool,
}) => {
  const input = await createLinkedPdf("A", ({ catalog }) =>
    setEntries(catalog.Pages(), { Rotate: 270 }),
  );

  const { bytes } = await runTool("rotate", [input], {
    degrees: 180,
    pageRanges: "2",
  });

  expect((await readPages(bytes)).map(({ rotate }) => rotate)).toEqual([
    270, 90, 270,
  ]);
});

test("an added blank page has the displayed size of a cropped, rotated and scaled page", async ({
  runTool,
}) => {
  const input = await createPdf((document) => {
    const page = document.addPage();
    page.setCropBox(10, 20, 100, 200);
    page.setRotation(degrees(90));
    setEntries(page.node, { UserUnit: 2 });
  });

  const { bytes } = await runTool("add-pages", [input]);

  const [, blankPage] = await readPages(bytes);
  expect(blankPage.getViewport({ scale: 1 })).toMatchObject({
    width: 400,
    height: 200,
  });
});

test("another PDF's pages are added after the chosen page", async ({
  runTool,
}) => {
  const inputs = [
    await createNumberedPdf("A", 2),
    await createNumberedPdf("B", 3),
  ];

  const { bytes } = await runTool("add-pages", inputs, {
    position: "afterPage",
    afterPage: 1,
    sourceRanges: "2-",
  });

  expect(await readPageTexts(bytes)).toEqual(["A1", "B2", "B3", "A2"]);
});

test("adding the pages of a signed PDF asks first", async ({ runTool }) => {
  const signed = await createLinkedPdf("B", signFirstField);

  const job = runTool("add-pages", [await createNumberedPdf("A", 1), signed]);

  await expect(job).rejects.toMatchObject({ code: "SIGNATURE_WOULD_BREAK" });
});

test("a landscape photo is added on the document's paper, turned to landscape", async ({
  runTool,
}) => {
  const canvas = createCanvas(40, 20);
  canvas.getContext("2d").fillRect(0, 0, 40, 20);
  const photo = { name: "photo.png", bytes: await canvas.encode("png") };

  const { bytes } = await runTool(
    "add-pages",
    [await createNumberedPdf("A", 1), photo],
    { position: "start" },
  );

  const firstPage = await renderPdfPage(bytes);
  expect([firstPage.width, firstPage.height]).toEqual([792, 612]);
  expect(getPixel(firstPage, 5, 306)).toEqual([0, 0, 0, 255]);
});

function createWithXmp(xml) {
  return createLinkedPdf("A", ({ catalog, context }) =>
    setEntries(catalog, {
      Metadata: context.register(context.flateStream(xml)),
    }),
  );
}

const PDFA_1 = '<rdf:Description pdfaid:part="1" pdfaid:conformance="B"/>';
const PDFA_2 = "<pdfaid:part>2</pdfaid:part>";

for (const [description, packets, expected] of [
  ["two PDF/A-2 files claim PDF/A", [PDFA_2, PDFA_2], true],
  ["PDF/A-2 and another file claim no PDF/A", [PDFA_2, "<dc:title/>"], false],
  ["two PDF/A-1 files claim no PDF/A", [PDFA_1, PDFA_1], false],
])
  test(`once merged, ${description}`, async ({ runTool }) => {
    const { bytes } = await runTool(
      "merge",
      await Promise.all(packets.map(createWithXmp)),
    );

    expect((await dumpPdfObjects(bytes)).includes("pdfaid:")).toBe(expected);
  });

test("a file with damaged XMP is merged", async ({ runTool }) => {
  const input = await createLinkedPdf("A", ({ catalog, context }) =>
    setEntries(catalog, {
      Metadata: context.register(
        context.stream("damaged", { Filter: "FlateDecode" }),
      ),
    }),
  );

  const { bytes } = await runTool("merge", [input, await createNumberedPdf(1)]);

  expect((await readPageTexts(bytes))[0]).toContain("A1");
});
