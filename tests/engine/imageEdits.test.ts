import { previewEditQuery } from "@sheaf/common/queries/imageToolQueries";
import { FILTER_NAMES } from "@sheaf/common/tools/images/colorTools";
import { createMarkedPicture } from "../support/createPictures";
import { expect, test } from "../support/engineTest";
import {
  createGrainyPhoto,
  createSolidPicture,
  readCenterPixel,
} from "../support/imageFixtures";
import {
  decodeImage,
  findPixelBounds,
  getPixel,
  isSolidRed,
} from "../support/pixels";
import { renderPreview } from "../support/renderPreview";

const brownPicture = createSolidPicture("rgb(160 120 80)");
const white = createSolidPicture("white");
const logo = { ...createSolidPicture("red"), name: "logo.png" };
const redCaption = { text: "HHHH", color: "#ff0000", hasOutline: false };

async function findRedBounds({ bytes }) {
  return findPixelBounds(await decodeImage(bytes), isSolidRed);
}

test("neutral adjustments change no pixel", async ({ runTool }) => {
  const input = createGrainyPhoto("png");

  const { bytes } = await runTool("adjust-image", [input]);

  const [expected, actual] = await Promise.all(
    [input.bytes, bytes].map(decodeImage),
  );
  expect(Buffer.from(actual.data).equals(Buffer.from(expected.data))).toBe(
    true,
  );
});

for (const [name, effect, hasEffect] of [
  [
    "brightness",
    "raises every channel",
    ([red, green, blue]) => red > 170 && green > 130 && blue > 90,
  ],
  [
    "contrast",
    "moves channels away from mid-grey",
    ([red, green, blue]) => red > 165 && green < 120 && blue < 75,
  ],
  ["saturation", "spreads the channels", ([red, , blue]) => red - blue === 120],
  [
    "warmth",
    "adds red and removes blue",
    ([red, , blue]) => red > 165 && blue < 75,
  ],
]) {
  test(`more ${name} ${effect}`, async ({ runTool }) => {
    const { bytes } = await runTool("adjust-image", [brownPicture], {
      [name]: 50,
    });

    const pixel = await readCenterPixel(bytes);
    expect(hasEffect(pixel), String(pixel)).toBe(true);
  });
}

test("sharpness changes only the pixels beside an edge", async ({
  runTool,
}) => {
  const { bytes } = await runTool(
    "adjust-image",
    [createMarkedPicture("png", "#a0a0a0")],
    { sharpness: 100 },
  );

  const image = await decodeImage(bytes);
  expect(getPixel(image, 30, 10)[1]).toBeGreaterThan(0xb0);
  expect(getPixel(image, 40, 10)[1]).toBe(0xa0);
});

test("the mono filter gives grey", async ({ runTool }) => {
  const { bytes } = await runTool("image-filters", [brownPicture], {
    filter: "mono",
  });

  const [red, green, blue] = await readCenterPixel(bytes);
  expect([green, blue]).toEqual([red, red]);
});

test("a filter keeps transparency", async ({ runTool }) => {
  const { bytes } = await runTool(
    "image-filters",
    [createSolidPicture("#a0785080")],
    { filter: "vintage" },
  );

  expect((await readCenterPixel(bytes))[3]).toBe(0x80);
});

async function readPreviewColor(app, file, options) {
  const image = await renderPreview(app, previewEditQuery, file, {
    toolId: "image-filters",
    options,
  });
  return getPixel(image, image.width / 2, image.height / 2);
}

test("no two filters give the same colour", async ({ app, importFile }) => {
  const file = await importFile(brownPicture);

  const colors = new Set();
  for (const filter of FILTER_NAMES) {
    colors.add(String(await readPreviewColor(app, file, { filter })));
  }

  expect(colors.size).toBe(FILTER_NAMES.length);
});

test("the preview of a filter has the colour of its output", async ({
  app,
  importFile,
  runTool,
}) => {
  const options = { filter: "vintage", intensity: 0.7 };

  const color = await readPreviewColor(
    app,
    await importFile(brownPicture),
    options,
  );

  const output = await runTool("image-filters", [brownPicture], options);
  const expected = await readCenterPixel(output.bytes);
  expect(color).toEqual(expected.map((level) => expect.closeTo(level, -0.7)));
});

test("a caption is centred on its position", async ({ runTool }) => {
  const captions = [{ ...redCaption, center: { x: 0.25, y: 0.85 } }];

  const { x, y, w, h } = await findRedBounds(
    await runTool("text-on-image", [white], { captions }),
  );

  expect([x + w / 2, y + h / 2]).toEqual([
    expect.closeTo(100, -0.7),
    expect.closeTo(255, -0.7),
  ]);
});

test("a caption covers the same share of a picture at any resolution", async ({
  runTool,
}) => {
  const options = { captions: [redCaption] };

  const small = await findRedBounds(
    await runTool("text-on-image", [white], options),
  );
  const large = await findRedBounds(
    await runTool(
      "text-on-image",
      [createSolidPicture("white", "png", 1200, 900)],
      options,
    ),
  );

  expect(large.w / 3).toBeCloseTo(small.w, -0.7);
});

test("a caption turned by 90° is taller than wide", async ({ runTool }) => {
  const { w, h } = await findRedBounds(
    await runTool("text-on-image", [white], {
      captions: [{ ...redCaption, rotation: 90 }],
    }),
  );

  expect(h).toBeGreaterThan(3 * w);
});

test("a character that no font has is reported", async ({ runTool }) => {
  const job = runTool("text-on-image", [white], { captions: [{ text: "𓀀" }] });

  await expect(job).rejects.toMatchObject({ code: "UNSUPPORTED_CHARACTERS" });
});

test("a text watermark sits in the bottom-right corner by default", async ({
  runTool,
}) => {
  const { x, y } = await findRedBounds(
    await runTool("watermark-image", [white], { color: "#ff0000", opacity: 1 }),
  );

  expect(x).toBeGreaterThan(200);
  expect(y).toBeGreaterThan(225);
});

test("a tiled watermark spans the picture", async ({ runTool }) => {
  const options = {
    kind: "image",
    imageName: logo.name,
    arrangement: "tiled",
    opacity: 1,
  };

  const { w, h } = await findRedBounds(
    await runTool("watermark-image", [white, logo], options),
  );

  expect(w * h).toBeGreaterThan(0.8 * 400 * 300);
});

test("a logo is blended by its opacity", async ({ runTool }) => {
  const options = {
    kind: "image",
    imageName: logo.name,
    position: "center",
    opacity: 0.4,
  };

  const { bytes } = await runTool("watermark-image", [white, logo], options);

  expect((await readCenterPixel(bytes))[1]).toBeCloseTo(0.6 * 255, -0.7);
});
