import { createNumberedPdf } from "../support/createPdf";
import { encryptPdf } from "../support/encryptPdf";
import { expect, test } from "../support/engineTest";
import { getPixel } from "../support/pixels";
import {
  createRawPdf,
  readImageWidths,
  readStoredImages,
} from "../support/rawPdf";
import { readPageTexts, renderPdfPage } from "../support/readPdf";

const SIDE = 600;
/** Two inches square, so 300 dpi, in the top-left corner. */
const DRAW_IMAGE = "q 144 0 0 144 0 456 cm /Image Do Q";

/** Returns samples near `color`, with noise that Flate cannot compress. */
function createNoise(color) {
  let state = 1;
  return Uint8Array.from({ length: SIDE * SIDE * color.length }, (_, index) => {
    state = (state * 48_271) % (2 ** 31 - 1);
    return color[index % color.length] + (state % 24);
  });
}

function createBilevelPdf(isWhite) {
  const bits = new Uint8Array((SIDE * SIDE) / 8);
  for (let index = 0; index < SIDE * SIDE; index++)
    bits[index >> 3] |= Number(isWhite(index)) << (7 - (index % 8));
  return createRawPdf(({ addPage, addImage }) =>
    addPage(DRAW_IMAGE, {
      XObject: { Image: addImage(bits, SIDE, { BitsPerComponent: 1 }) },
    }).setCropBox(0, 456, 288, 144),
  );
}

function createPhotoPdf() {
  return createRawPdf(({ addPage, addImage, fonts }) =>
    addPage(`${DRAW_IMAGE} BT /F 20 Tf 50 50 Td (Caption) Tj ET`, {
      Font: fonts,
      XObject: { Image: addImage(createNoise([100]), SIDE) },
    }),
  );
}

for (const [level, dpi] of Object.entries({
  light: 150,
  recommended: 110,
  strong: 72,
})) {
  test(`${level} downsamples to ${dpi} dpi and keeps text as text`, async ({
    runTool,
  }) => {
    const { bytes } = await runTool("compress", [await createPhotoPdf()], {
      level,
    });

    expect(await readImageWidths(bytes)).toEqual([2 * dpi]);
    expect(await readPageTexts(bytes)).toEqual(["Caption"]);
  });
}

test("a shared image stays shared, at the resolution of its largest use inside a form", async ({
  runTool,
}) => {
  const input = await createRawPdf(({ addPage, addImage, addForm }) => {
    const resources = {
      XObject: { Image: addImage(createNoise([100]), SIDE) },
    };
    addPage(DRAW_IMAGE, resources);
    addPage("2 0 0 2 0 0 cm /Form Do", {
      XObject: {
        Form: addForm(DRAW_IMAGE, resources, {
          Matrix: [1.5, 0, 0, 1.5, 0, -684],
        }),
      },
    });
  });

  const { bytes } = await runTool("compress", [input], { level: "strong" });

  expect(await readImageWidths(bytes)).toEqual([432]);
});

test("duplicate and unused images are dropped", async ({ runTool }) => {
  const input = await createRawPdf(({ addPage, addImage }) => {
    for (const gray of [10, 20])
      addPage(DRAW_IMAGE, {
        XObject: {
          Image: addImage(createNoise([100]), SIDE),
          Unused: addImage(new Uint8Array(4).fill(gray), 2),
        },
      });
  });

  const { bytes } = await runTool("compress", [input]);

  expect(await readStoredImages(bytes)).toHaveLength(1);
});

test("a soft mask is downsampled and still hides its half of the image", async ({
  runTool,
}) => {
  const input = await createRawPdf(({ addPage, addImage }) => {
    const alpha = createNoise([232]).map((value, index) =>
      index % SIDE < SIDE / 2 ? 0 : value,
    );
    const Image = addImage(createNoise([0]), SIDE, {
      SMask: addImage(alpha, SIDE),
    });
    addPage(`0 1 0 rg 0 0 600 600 re f ${DRAW_IMAGE}`, { XObject: { Image } });
  });

  const { bytes } = await runTool("compress", [input], { level: "strong" });

  const page = await renderPdfPage(bytes);
  expect(await readImageWidths(bytes)).toEqual([144, 144]);
  expect(getPixel(page, 30, 70)).toEqual([0, 255, 0, 255]);
  expect(getPixel(page, 110, 70)[1]).toBeLessThan(40);
});

test("an inverted CMYK image keeps its colour", async ({ runTool }) => {
  const input = await createRawPdf(({ addPage, addImage }) => {
    const entries = {
      ColorSpace: "DeviceCMYK",
      Decode: [1, 0, 1, 0, 1, 0, 1, 0],
    };
    addPage(DRAW_IMAGE, {
      XObject: {
        Image: addImage(createNoise([220, 60, 40, 220]), SIDE, entries),
      },
    });
  });

  const { bytes } = await runTool("compress", [input]);

  const expected = getPixel(await renderPdfPage(input), 70, 70);
  expect(await readStoredImages(bytes)).toMatchObject([
    { width: 220, colorSpace: "/DeviceCMYK" },
  ]);
  getPixel(await renderPdfPage(bytes), 70, 70).forEach((value, channel) =>
    expect(Math.abs(value - expected[channel])).toBeLessThan(8),
  );
});

test("a bilevel scan at 300 dpi becomes smaller without changing a pixel", async ({
  runTool,
}) => {
  const input = await createBilevelPdf(
    (index) =>
      Math.hypot((index % SIDE) + 50, Math.floor(index / SIDE)) % 23 > 6,
  );

  const { bytes } = await runTool("compress", [input], { level: "light" });

  const renderPixels = async (pdf) =>
    Buffer.from((await renderPdfPage(pdf, { scale: 300 / 72 })).data);
  expect(bytes.length).toBeLessThan(0.75 * input.length);
  expect(await readStoredImages(bytes)).toMatchObject([
    { bitsPerComponent: 1 },
  ]);
  expect((await renderPixels(bytes)).equals(await renderPixels(input))).toBe(
    true,
  );
});

test("a finely ruled bilevel image is no larger at Recommended than at Light", async ({
  runTool,
}) => {
  const input = await createBilevelPdf(
    (index) =>
      Math.hypot((index % SIDE) + 2000, Math.floor(index / SIDE)) % 3 > 1.5,
  );

  const light = await runTool("compress", [input], { level: "light" });
  const recommended = await runTool("compress", [input], {
    level: "recommended",
  });

  const [[lightImage], [image]] = await Promise.all(
    [light, recommended].map(({ bytes }) => readStoredImages(bytes)),
  );
  expect(image.encodedBytes.length).toBeLessThanOrEqual(
    lightImage.encodedBytes.length,
  );
});

test("a halftone keeps its tone when it is downsampled", async ({
  runTool,
}) => {
  // The noise runs from 0 to 23, so a quarter of the pixels are black.
  const noise = createNoise([0]);
  const input = await createBilevelPdf((index) => noise[index] >= 6);

  const { bytes } = await runTool("compress", [input], { level: "strong" });

  const page = await renderPdfPage(bytes, { scale: 200 / 72 });
  const blackCount = page.data.filter((value) => value < 128).length / 3;
  expect(await readImageWidths(bytes)).toEqual([400]);
  expect(blackCount / 400 ** 2).toBeCloseTo(0.25, 2);
});

test("an image that cannot be decoded is left as it is", async ({
  runTool,
}) => {
  const input = await createRawPdf(({ addPage, addImage }) =>
    addPage(DRAW_IMAGE, {
      XObject: {
        Image: addImage(createNoise([100]), SIDE, { ColorSpace: "Unknown" }),
      },
    }),
  );

  const { bytes } = await runTool("compress", [input]);

  expect(await readImageWidths(bytes)).toEqual([SIDE]);
});

test("a target size is met with more detail than Strong when there is room", async ({
  runTool,
}) => {
  const { bytes } = await runTool("compress", [await createPhotoPdf()], {
    level: "targetSize",
    targetBytes: 30_000,
  });

  expect(bytes.length).toBeLessThanOrEqual(30_000);
  expect((await readImageWidths(bytes))[0]).toBeGreaterThanOrEqual(300);
});

test("an unreachable target gives the smallest file, and the report names the target", async ({
  runTool,
}) => {
  const { bytes, report } = await runTool(
    "compress",
    [await createPhotoPdf()],
    { level: "targetSize", targetBytes: 100 },
  );

  expect(await readImageWidths(bytes)).toEqual([100]);
  expect(report).toEqual({ isSmaller: true, targetBytes: 100 });
});

test("a file that does not get smaller is returned byte for byte", async ({
  runTool,
}) => {
  const { bytes: input } = await runTool("compress", [
    await createNumberedPdf("A", 1),
  ]);

  const { bytes, report } = await runTool("compress", [input]);

  expect(report.isSmaller).toBe(false);
  expect(bytes.equals(input)).toBe(true);
});

test("a compressed file keeps its password", async ({ runTool }) => {
  const input = await encryptPdf(await createPhotoPdf(), "abc12345");

  const { bytes, report } = await runTool(
    "compress",
    [input],
    {},
    { password: "abc12345" },
  );

  expect(report.isSmaller).toBe(true);
  await expect(readPageTexts(bytes)).rejects.toThrow("No password given");
  expect(await readPageTexts(bytes, "abc12345")).toEqual(["Caption"]);
});
