import { createPdf } from "../support/createPdf";
import { expect, test } from "../support/engineTest";
import { createSolidPicture } from "../support/imageFixtures";
import { getPixel } from "../support/pixels";
import {
  createRawPdf,
  PATTERN_ENTRIES,
  readImageWidths,
  readStoredImages,
} from "../support/rawPdf";
import { renderPdfPage } from "../support/readPdf";
import { COVER_OPTIONS } from "../support/removalFixtures";

const RECT = { x: 60, y: 83, w: 100, h: 50 };

for (const [toolId, createOptions] of Object.entries(COVER_OPTIONS)) {
  test(`${toolId} does not rasterize a page with a large 72 dpi JPEG`, async ({
    runTool,
  }) => {
    const input = await createPdf(async (document) => {
      const photo = createSolidPicture("#000000", "jpeg", 1600, 1600);
      const image = await document.embedJpg(new Uint8Array(photo.bytes));
      document
        .addPage([1600, 1600])
        .drawImage(image, { width: 1600, height: 1600 });
    });

    const { bytes } = await runTool(toolId, [input], createOptions(RECT));

    expect(await readImageWidths(bytes)).toEqual([1600]);
  });
}

test("an edited black and white scan becomes JBIG2 with the same pixels", async ({
  runTool,
}) => {
  let state = 1;
  const rows = Uint8Array.from({ length: (600 * 600) / 8 }, () => {
    state = (state * 48_271) % (2 ** 31 - 1);
    return state | (state >> 8) | (state >> 16);
  });
  const input = await createRawPdf(({ addPage, addImage }) =>
    addPage("600 0 0 600 0 0 cm /Scan Do", {
      XObject: { Scan: addImage(rows, 600, { BitsPerComponent: 1 }) },
    }),
  );

  const { bytes } = await runTool("edit", [input], COVER_OPTIONS.edit(RECT));

  const readRow = (page) =>
    Array.from({ length: 600 }, (_, x) => getPixel(page, x, 400));
  expect(await readStoredImages(bytes)).toMatchObject([
    { filter: "/JBIG2Decode" },
  ]);
  expect(readRow(await renderPdfPage(bytes))).toEqual(
    readRow(await renderPdfPage(input)),
  );
});

for (const [description, isDark, expectedPageIndexes] of [
  ["a title bar", (_x, y) => y < 100, []],
  ["a barcode", (x) => x % 7 < 3, [0]],
  ["a corner", (x, y) => x < 100 && y < 100, [0]],
]) {
  test(`covering ${description} in a pattern's picture rasterizes ${expectedPageIndexes.length} pages`, async ({
    runTool,
  }) => {
    const samples = Uint8Array.from({ length: 600 * 600 }, (_, index) =>
      isDark(index % 600, Math.floor(index / 600)) ? 60 : 220,
    );
    const input = await createRawPdf(({ addPage, addImage, addStream }) => {
      const Background = addStream("600 0 0 600 0 0 cm /Image Do", {
        ...PATTERN_ENTRIES,
        Resources: { XObject: { Image: addImage(samples, 600) } },
      });
      addPage("/Pattern cs /Background scn 0 0 600 600 re f", {
        Pattern: { Background },
      });
    });

    const { report } = await runTool("edit", [input], COVER_OPTIONS.edit(RECT));

    expect(report.rasterizedPageIndexes).toEqual(expectedPageIndexes);
  });
}
