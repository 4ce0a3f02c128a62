import { PDFHexString, PDFString } from "pdf-lib";
import { createLinkedPdf, setEntries } from "../support/createLinkedPdf";
import { dumpPdfObjects } from "../support/dumpPdfObjects";
import { expectWithinOnePoint, findRedRect } from "../support/editOps";
import { expect, test } from "../support/engineTest";
import { addAnnotation, createSinglePagePdf } from "../support/layoutFixtures";
import { readPages, readPageTexts } from "../support/readPdf";

const HIDDEN_FLAG = 2;
const linkedPdf = await createLinkedPdf("A");

async function readStoredSubtypes(bytes) {
  const annotations = await (
    await readPages(bytes)
  )[0].getAnnotations({ intent: "any" });
  return new Set(annotations.map(({ subtype }) => subtype));
}

/** The stamp's appearance is turned by its matrix, and only half of it is red. */
function createStampedPdf(entries = {}) {
  return createSinglePagePdf((page, { context }) => {
    const form = { BBox: [0, 0, 10, 20], Matrix: [0, 1, -1, 0, 0, 0] };
    const N = context.register(context.stream("1 0 0 rg 0 0 10 10 re f", form));
    addAnnotation(page, {
      Subtype: "Stamp",
      Rect: [100, 450, 200, 500],
      AP: { N },
      ...entries,
    });
  });
}

test("flattening turns field values into page text and leaves only links", async ({
  runTool,
}) => {
  const { bytes, report } = await runTool("flatten", [linkedPdf]);

  expect((await readPageTexts(bytes))[0]).toContain("value-A1");
  expect(await readStoredSubtypes(bytes)).toEqual(new Set(["Link"]));
  expect(await dumpPdfObjects(bytes)).not.toMatch(/AcroForm|Widget/);
  expect(report).toEqual({ annotationCount: 6 });
});

test("flattening only annotations keeps the fields editable", async ({
  runTool,
}) => {
  const { bytes } = await runTool("flatten", [linkedPdf], {
    flattensFields: false,
  });

  expect(await readStoredSubtypes(bytes)).toEqual(new Set(["Link", "Widget"]));
});

test("a flattened stamp is where the annotation was", async ({ runTool }) => {
  const { bytes } = await runTool("flatten", [await createStampedPdf()]);

  expect(await readStoredSubtypes(bytes)).toEqual(new Set());
  expectWithinOnePoint(await findRedRect(bytes), {
    x: 150,
    y: 100,
    w: 50,
    h: 50,
  });
});

test("flattening does not reveal a hidden annotation", async ({ runTool }) => {
  const { bytes } = await runTool("flatten", [
    await createStampedPdf({ F: HIDDEN_FLAG }),
  ]);

  expect(await findRedRect(bytes)).toBeNull();
});

test("values, text boxes and highlights that have no appearance are drawn", async ({
  runTool,
}) => {
  const input = await createSinglePagePdf((page) => {
    addAnnotation(page, {
      Subtype: "Widget",
      FT: "Tx",
      T: PDFString.of("name"),
      V: PDFHexString.fromText("Жук"),
      Rect: [50, 500, 200, 520],
    });
    addAnnotation(page, {
      Subtype: "FreeText",
      Contents: PDFHexString.fromText("Zażółć"),
      Rect: [50, 400, 200, 420],
    });
    addAnnotation(page, {
      Subtype: "Highlight",
      C: [1, 0, 0],
      Rect: [0, 0, 10, 90],
      QuadPoints: [50, 320, 150, 320, 50, 300, 150, 300],
    });
  });

  const { bytes } = await runTool("flatten", [input]);

  expect((await readPageTexts(bytes))[0]).toMatch(/Жук\s*Zażółć/);
  expect(await readStoredSubtypes(bytes)).toEqual(new Set());
  expectWithinOnePoint(await findRedRect(bytes), {
    x: 50,
    y: 280,
    w: 100,
    h: 20,
  });
});

test("removing annotations keeps links and fields, and no comment stays in the file", async ({
  runTool,
}) => {
  const { bytes } = await runTool("remove-annotations", [linkedPdf]);

  expect(await readStoredSubtypes(bytes)).toEqual(new Set(["Link", "Widget"]));
  expect(await dumpPdfObjects(bytes)).not.toContain("note-A");
});

test("a removed comment leaves with its popup, although the tag tree refers to it", async ({
  runTool,
}) => {
  const input = await createSinglePagePdf((page, { catalog }) => {
    const note = addAnnotation(page, {
      Subtype: "Text",
      Rect: [0, 0, 20, 20],
      Contents: PDFString.of("private"),
      StructParent: 0,
    });
    addAnnotation(page, {
      Subtype: "Popup",
      Rect: [0, 0, 90, 90],
      Parent: note,
    });
    setEntries(catalog, {
      StructTreeRoot: { K: { S: "Annot", K: { Type: "OBJR", Obj: note } } },
    });
  });

  const { bytes, report } = await runTool("remove-annotations", [input]);

  expect(await dumpPdfObjects(bytes)).not.toMatch(/private|Popup|OBJR/);
  expect(report).toEqual({ annotationCount: 1 });
});

test("removing fields removes the form with its values", async ({
  runTool,
}) => {
  const { bytes } = await runTool("remove-annotations", [linkedPdf], {
    removesFields: true,
  });

  expect(await dumpPdfObjects(bytes)).not.toMatch(/AcroForm|\/V /);
});

test("a text box without an appearance stays upright on a rotated page", async ({
  runTool,
}) => {
  const input = await createSinglePagePdf((page) => {
    setEntries(page.node, { Rotate: 90 });
    addAnnotation(page, {
      Subtype: "FreeText",
      Contents: PDFString.of("Paid in full"),
      Rect: [50, 100, 70, 300],
      Rotate: 90,
    });
  });

  const { bytes } = await runTool("flatten", [input]);

  const { items } = await (await readPages(bytes))[0].getTextContent();
  expect(items.map(({ str }) => str)).toEqual(["Paid in full"]);
  expect(items[0].transform.slice(0, 2)).toEqual([
    expect.closeTo(0),
    expect.closeTo(12),
  ]);
});
