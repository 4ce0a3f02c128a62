import {
  createMarkedPicture,
  createOrientedJpeg,
} from "../support/createPictures";
import { expect, test } from "../support/engineTest";
import {
  createPicture,
  createSolidPicture,
  findRedQuarter,
  readCenterPixel,
  readSize,
} from "../support/imageFixtures";
import {
  decodeImage,
  findPixelBounds,
  getPixel,
  isSolidRed,
} from "../support/pixels";

const picture = createMarkedPicture("png");

for (const [options, expectedSize] of [
  [{ percent: 50 }, [30, 20]],
  [{ width: 90 }, [90, 60]],
  [{ height: 10 }, [15, 10]],
  [{ width: 30, height: 30 }, [30, 20]],
  [{ width: 30, height: 30, keepsAspectRatio: false }, [30, 30]],
]) {
  test(`resizing 60 × 40 with ${JSON.stringify(options)} gives ${expectedSize.join(" × ")}`, async ({
    runTool,
  }) => {
    const { bytes } = await runTool("resize-image", [picture], options);

    expect(await readSize(bytes)).toEqual(expectedSize);
  });
}

test("reducing fine stripes gives an even grey, without aliasing", async ({
  runTool,
}) => {
  const stripes = createPicture("png", 1200, 1200, (context) => {
    context.fillRect(0, 0, 1200, 1200);
    context.fillStyle = "white";
    for (let x = 0; x < 1200; x += 4) context.fillRect(x, 0, 2, 1200);
  });

  const { bytes } = await runTool("resize-image", [stripes], { width: 70 });

  expect(
    findPixelBounds(
      await decodeImage(bytes),
      ([red]) => Math.abs(red - 128) > 20,
    ),
  ).toBeNull();
});

for (const [options, expectedQuarter] of [
  [{ degrees: 90 }, "topRight"],
  [{ degrees: 180 }, "bottomRight"],
  [{ degrees: 270 }, "bottomLeft"],
  [{ degrees: 0, flipsHorizontally: true }, "topRight"],
  [{ degrees: 0, flipsVertically: true }, "bottomLeft"],
  [{ degrees: 90, flipsVertically: true }, "bottomRight"],
]) {
  test(`rotating with ${JSON.stringify(options)} moves the top left to ${expectedQuarter}`, async ({
    runTool,
  }) => {
    const { bytes } = await runTool("rotate-image", [picture], options);

    expect(await findRedQuarter(bytes)).toBe(expectedQuarter);
  });
}

test("a photo larger than the largest canvas keeps its resolution", async ({
  runTool,
}) => {
  const photo = createPicture("jpeg", 4800, 3600, (context) => {
    context.fillStyle = "red";
    context.fillRect(0, 1800, 2400, 1800);
  });

  const image = await decodeImage(
    (await runTool("rotate-image", [photo])).bytes,
  );

  expect([image.width, image.height]).toEqual([3600, 4800]);
  expect(isSolidRed(getPixel(image, 0, 0))).toBe(true);
});

test("a crop box applies to the upright photo", async ({ runTool }) => {
  const { bytes } = await runTool("crop-image", [createOrientedJpeg(6)], {
    box: { x: 0.5, y: 0, w: 0.5, h: 0.5 },
  });

  expect(await readSize(bytes)).toEqual([20, 30]);
  expect(isSolidRed(await readCenterPixel(bytes))).toBe(true);
});

test("cropping copies pixels without resampling them", async ({ runTool }) => {
  const { bytes } = await runTool("crop-image", [picture], {
    box: { x: 0.251, y: 0, w: 0.5, h: 1 },
  });

  const image = await decodeImage(bytes);
  expect([getPixel(image, 14, 5), getPixel(image, 15, 5)]).toEqual([
    [255, 0, 0, 255],
    [0, 0, 255, 255],
  ]);
});

test("a circle crop of a JPEG is a square with transparent corners", async ({
  runTool,
}) => {
  const { bytes } = await runTool("circle-crop", [
    createSolidPicture("white", "jpeg"),
  ]);

  expect(await readSize(bytes)).toEqual([300, 300]);
  expect(getPixel(await decodeImage(bytes), 40, 40)[3]).toBe(0);
  expect(await readCenterPixel(bytes)).toEqual([255, 255, 255, 255]);
});

test("the edge of a circle crop is antialiased", async ({ runTool }) => {
  const { bytes } = await runTool("circle-crop", [createSolidPicture("white")]);

  const edge = findPixelBounds(
    await decodeImage(bytes),
    ([, , , alpha]) => alpha > 50 && alpha < 200,
  );
  expect(edge).toEqual({ x: 0, y: 0, w: 300, h: 300 });
});

for (const factor of [2, 4]) {
  test(`upscaling ${factor}× enlarges the content with the picture`, async ({
    runTool,
  }) => {
    const { bytes } = await runTool("upscale-image", [picture], { factor });

    expect(await readSize(bytes)).toEqual([60 * factor, 40 * factor]);
    expect(await findRedQuarter(bytes)).toBe("topLeft");
  });
}

test("upscaling leaves no seam between strips", async ({ runTool }) => {
  const stripes = createPicture("png", 8, 600, (context) => {
    context.fillRect(0, 0, 8, 600);
    context.fillStyle = "silver";
    for (let y = 0; y < 600; y += 8) context.fillRect(0, y, 8, 4);
  });

  const image = await decodeImage(
    (await runTool("upscale-image", [stripes])).bytes,
  );

  const redSamples = Array.from(
    { length: 1100 },
    (_, y) => getPixel(image, 8, y + 32)[0],
  );
  expect(redSamples.slice(16)).toEqual(redSamples.slice(0, -16));
});

test("upscaling gives no dark fringe to a shape on transparency", async ({
  runTool,
}) => {
  const shape = createPicture("png", 40, 40, (context) => {
    context.fillStyle = "white";
    context.fillRect(10, 10, 20, 20);
  });

  const image = await decodeImage(
    (await runTool("upscale-image", [shape])).bytes,
  );

  expect(
    findPixelBounds(image, ([red, , , alpha]) => alpha > 30 && red < 235),
  ).toBeNull();
});

test("upscaling beyond 50 megapixels is refused", async ({ runTool }) => {
  const job = runTool(
    "upscale-image",
    [createSolidPicture("red", "jpeg", 2000, 1600)],
    { factor: 4 },
  );

  await expect(job).rejects.toMatchObject({ code: "IMAGE_OUTPUT_TOO_LARGE" });
});

test("a picture that is wider than any canvas is refused", async ({
  runTool,
}) => {
  const { name, bytes } = createMarkedPicture("png");
  bytes.writeUInt32BE(40_000, 16);

  await expect(
    runTool("rotate-image", [{ name, bytes }]),
  ).rejects.toMatchObject({ code: "IMAGE_TOO_WIDE" });
});
