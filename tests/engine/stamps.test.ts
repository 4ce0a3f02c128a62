import { setEntries } from "../support/createLinkedPdf";
import { createNumberedPdf, createPdf } from "../support/createPdf";
import { dumpPdfObjects } from "../support/dumpPdfObjects";
import {
  createRedPicture,
  expectWithinOnePoint,
  findRedRect,
  RED,
} from "../support/editOps";
import { expect, test } from "../support/engineTest";
import {
  addSignatureField,
  createMixedGeometryPdf,
  createSinglePagePdf,
  setContent,
  VARIANT_PAGE_NUMBERS,
} from "../support/layoutFixtures";
import { getPixel } from "../support/pixels";
import { readPages, readPageTexts, renderPdfPage } from "../support/readPdf";

const RED_NUMBER = {
  color: RED,
  template: "Page {page}",
  fontSize: 20,
  position: "topLeft",
};
const NO_HEADER = { topLeft: "", topRight: "", bottomCenter: "" };
const IMAGE_WATERMARK = { kind: "image", imageName: "logo.png", angle: 0 };

const blankPdf = await createSinglePagePdf();
const threePages = await createNumberedPdf("A", 3);
const logo = createRedPicture("logo.png", 40, 20);

test("numbering from page 2 skips the cover and counts only the rest", async ({
  runTool,
}) => {
  const { bytes } = await runTool("page-numbers", [threePages], {
    template: "Page {page} of {total}",
    pageRanges: "2-",
  });

  expect(await readPageTexts(bytes)).toEqual([
    "A1",
    "A2 Page 1 of 2",
    "A3 Page 2 of 2",
  ]);
});

test("Roman numerals count from the start number", async ({ runTool }) => {
  const { bytes } = await runTool("page-numbers", [threePages], {
    numeralStyle: "lowerRoman",
    startNumber: 8,
  });

  expect(await readPageTexts(bytes)).toEqual(["A1 viii", "A2 ix", "A3 x"]);
});

test("a stamp is in the same place on rotated, offset and scaled pages", async ({
  runTool,
}) => {
  const input = await createMixedGeometryPdf({ hasRedBox: false });

  const { bytes } = await runTool("header-footer", [input], {
    ...NO_HEADER,
    bottomRight: "HHHH",
    color: RED,
    fontSize: 20,
  });

  for (const pageNumber of VARIANT_PAGE_NUMBERS)
    expectWithinOnePoint(await findRedRect(bytes, { pageNumber }), {
      x: 320,
      y: 557,
      w: 54.5,
      h: 14,
    });
});

for (const [fault, operators] of [
  ["an unclosed q", "2 0 0 2 30 30 cm q q 0 0 1 1 re W n"],
  ["a Q without a q", "Q Q 2 0 0 2 30 30 cm"],
]) {
  test(`${fault} in the page does not move its number`, async ({ runTool }) => {
    const input = await createSinglePagePdf((page) =>
      setContent(page, operators),
    );

    const { bytes } = await runTool("page-numbers", [input], RED_NUMBER);

    expectWithinOnePoint(await findRedRect(bytes), { x: 25.5, y: 29 });
  });
}

test("a header fills in the file name, date, page and total", async ({
  runTool,
}) => {
  const { bytes } = await runTool("header-footer", [
    { name: "Zażółć (1).pdf", bytes: threePages },
  ]);

  expect((await readPageTexts(bytes))[1]).toMatch(
    /^A2 Zażółć \(1\) \w{3} \d+, \d{4} 2 \/ 3$/,
  );
});

test("a long header wraps before it reaches its neighbor", async ({
  runTool,
}) => {
  const { bytes } = await runTool("header-footer", [blankPdf], {
    ...NO_HEADER,
    topLeft: "long ".repeat(40),
    topRight: "Right",
  });

  const [page] = await readPages(bytes);
  const { items } = await page.getTextContent();
  const lineEnds = items
    .filter(({ str }) => str.includes("long"))
    .map(({ transform, width }) => transform[4] + width);
  expect(Math.max(...lineEnds)).toBeLessThan(
    items.find(({ str }) => str === "Right").transform[4],
  );
});

test("a watermark in several scripts is searchable", async ({ runTool }) => {
  const { bytes } = await runTool("watermark", [blankPdf], {
    text: "Копия\nسري",
    angle: 0,
  });

  expect(await readPageTexts(bytes)).toEqual(["Копия سري"]);
});

test("a character that no font covers is reported", async ({ runTool }) => {
  await expect(
    runTool("watermark", [blankPdf], { text: "A𓀀" }),
  ).rejects.toMatchObject({
    code: "UNSUPPORTED_CHARACTERS",
    details: { characters: "𓀀" },
  });
});

test("a font is embedded once for all pages", async ({ runTool }) => {
  const { bytes } = await runTool("page-numbers", [threePages]);

  expect((await dumpPdfObjects(bytes)).match(/\/FontFile2/g)).toHaveLength(1);
});

test("a tiled picture covers the page and is embedded once", async ({
  runTool,
}) => {
  const { bytes } = await runTool("watermark", [threePages, logo], {
    ...IMAGE_WATERMARK,
    arrangement: "tiled",
    angle: 45,
    opacity: 1,
  });

  expectWithinOnePoint(await findRedRect(bytes, { pageNumber: 3 }), {
    w: 612,
    h: 792,
  });
  expect(bytes.toString("latin1").match(/\/Subtype \/Image/g)).toHaveLength(1);
});

test("a watermark is centred on pages of different sizes that share their resources", async ({
  runTool,
}) => {
  const input = await createPdf((document) => {
    const Resources = document.context.register(document.context.obj({}));
    setEntries(document.addPage([400, 600]).node, { Resources });
    setEntries(document.addPage([600, 400]).node, { Resources });
  });

  const { bytes } = await runTool("watermark", [input, logo], {
    ...IMAGE_WATERMARK,
    opacity: 1,
  });

  const { x, y, w, h } = await findRedRect(bytes);
  expectWithinOnePoint({ x: x + w / 2, y: y + h / 2 }, { x: 200, y: 300 });
});

test("a watermark has the chosen opacity", async ({ runTool }) => {
  const { bytes } = await runTool("watermark", [blankPdf, logo], {
    ...IMAGE_WATERMARK,
    opacity: 0.2,
  });

  const [, green] = getPixel(await renderPdfPage(bytes), 200, 300);
  expect(green / 255).toBeCloseTo(0.8, 1);
});

test("a watermark on a signed file leaves the signed bytes and the page content intact", async ({
  runTool,
}) => {
  const input = await createSinglePagePdf(addSignatureField);

  const { bytes } = await runTool("watermark", [input], {
    color: RED,
    opacity: 1,
  });

  expect(bytes.subarray(0, input.length).equals(input)).toBe(true);
  expect(await readPageTexts(bytes)).toEqual([""]);
  expect((await findRedRect(bytes)).w).toBeGreaterThan(250);
});

test("stamping a file that is certified against annotations asks first", async ({
  runTool,
}) => {
  const input = await createSinglePagePdf((page, document) => {
    addSignatureField(page, document);
    setEntries(document.catalog, {
      Perms: { DocMDP: { Reference: [{ TransformParams: { P: 2 } }] } },
    });
  });

  await expect(runTool("page-numbers", [input])).rejects.toMatchObject({
    code: "SIGNATURE_WOULD_BREAK",
  });
  const { outputs } = await runTool("page-numbers", [input], {
    allowSignatureInvalidation: true,
  });
  expect(outputs).toHaveLength(1);
});
