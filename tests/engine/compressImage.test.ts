import {
  estimateCompressedSizeQuery,
  previewTargetSizeQuery,
} from "@sheaf/common/queries/imageToolQueries";
import { expect, test } from "../support/engineTest";
import {
  createAnimatedGif,
  createGrainyPhoto,
  createPicture,
  readCenterPixel,
  readSize,
} from "../support/imageFixtures";
import { decodeImage, findPixelBounds, getPixel } from "../support/pixels";

const photo = createGrainyPhoto("jpeg");

for (const format of ["jpeg", "png", "webp"]) {
  const input = createGrainyPhoto(format);

  test(`a lower quality gives a smaller ${format} of the same dimensions`, async ({
    runTool,
  }) => {
    const high = await runTool("compress-image", [input], { quality: 0.7 });
    const low = await runTool("compress-image", [input], { quality: 0.2 });

    expect(high.bytes.length).toBeLessThan(input.bytes.length);
    expect(low.bytes.length).toBeLessThan(high.bytes.length);
    expect(await readSize(low.bytes)).toEqual([800, 600]);
  });

  test(`a ${format} uses at least half of a target size, and never more than all`, async ({
    runTool,
  }) => {
    const { bytes } = await runTool("compress-image", [input], {
      mode: "targetSize",
      targetBytes: 20_000,
    });

    expect(bytes.length).toBeGreaterThan(10_000);
    expect(bytes.length).toBeLessThanOrEqual(20_000);
  });
}

test("a photo under the target size is not encoded again", async ({
  runTool,
}) => {
  const { bytes } = await runTool("compress-image", [photo], {
    mode: "targetSize",
    targetBytes: 5_000_000,
  });

  expect(bytes.equals(photo.bytes)).toBe(true);
});

test("a higher quality than the input has does not enlarge it", async ({
  runTool,
}) => {
  const {
    outputs: [small],
  } = await runTool("compress-image", [photo], { quality: 0.2 });

  const { bytes } = await runTool("compress-image", [small], { quality: 0.95 });

  expect(bytes.length).toBeLessThanOrEqual(small.bytes.length);
});

test("a quantized PNG keeps flat colours and a single transparent pixel", async ({
  runTool,
}) => {
  const logo = createPicture("png", 1500, 1500, (context) => {
    context.fillStyle = "#123456";
    context.fillRect(0, 0, 1500, 1500);
    context.clearRect(1, 0, 1, 1);
  });

  const { bytes } = await runTool("compress-image", [logo]);

  expect(bytes.includes("PLTE")).toBe(true);
  expect(await readCenterPixel(bytes)).toEqual([0x12, 0x34, 0x56, 255]);
  expect(getPixel(await decodeImage(bytes), 1, 0)).toEqual([0, 0, 0, 0]);
});

test("a quantized PNG keeps the colours of single pixels", async ({
  runTool,
}) => {
  const colors = [
    [255, 0, 0, 255],
    [0, 160, 0, 255],
    [0, 0, 255, 255],
  ];
  const chart = createPicture("png", 2000, 1500, (context) => {
    context.fillStyle = "white";
    context.fillRect(0, 0, 2000, 1500);
    colors.forEach((color, index) => {
      context.fillStyle = `rgb(${color.slice(0, 3)})`;
      context.fillRect(500 + index, 700, 1, 1);
    });
  });

  const { bytes } = await runTool("compress-image", [chart]);

  const image = await decodeImage(bytes);
  expect(bytes.includes("PLTE")).toBe(true);
  expect(colors.map((_, index) => getPixel(image, 500 + index, 700))).toEqual(
    colors,
  );
});

test("a small target reduces fine stripes to an even grey, without aliasing", async ({
  runTool,
}) => {
  const stripes = createPicture("jpeg", 2400, 2400, (context) => {
    context.fillRect(0, 0, 2400, 2400);
    context.fillStyle = "white";
    for (let x = 0; x < 2400; x += 4) context.fillRect(x, 0, 2, 2400);
  });

  const { bytes } = await runTool("compress-image", [stripes], {
    mode: "targetSize",
    targetBytes: 2000,
  });

  expect(
    findPixelBounds(
      await decodeImage(bytes),
      ([red]) => Math.abs(red - 128) > 40,
    ),
  ).toBeNull();
});

test("an animation is refused instead of being cut to one frame", async ({
  runTool,
}) => {
  await expect(
    runTool("compress-image", [createAnimatedGif()]),
  ).rejects.toMatchObject({ code: "IMAGE_ANIMATED" });
});

test("the estimate for a large photo is within a tenth of its compressed size", async ({
  app,
  importFile,
  runTool,
}) => {
  const {
    outputs: [large],
  } = await runTool("upscale-image", [photo]);

  const estimate = await app.engine.runQuery(
    estimateCompressedSizeQuery,
    await importFile(large),
    { quality: 0.75 },
  );

  const { bytes } = await runTool("compress-image", [large], { quality: 0.75 });
  expect(Math.abs(estimate / bytes.length - 1)).toBeLessThan(0.1);
});

test("the preview of a target size has the reduced dimensions of the output", async ({
  app,
  importFile,
  runTool,
}) => {
  const options = { mode: "targetSize", targetBytes: 4000 };

  const preview = await app.engine.runQuery(
    previewTargetSizeQuery,
    await importFile(photo),
    options,
  );

  const { bytes } = await runTool("compress-image", [photo], options);
  const [width, height] = await readSize(bytes);
  expect(width).toBeLessThan(800);
  expect(preview.outputSize).toEqual({ width, height });
});
