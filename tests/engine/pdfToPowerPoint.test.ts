import { unzipSync } from "fflate";
import { createNumberedPdf } from "../support/createPdf";
import { expect, test } from "../support/engineTest";
import {
  createArticle,
  findElements,
  readOfficeParts,
  stripTags,
} from "../support/fromPdfFixtures";
import { decodeImage, findPixelBounds, isSolidRed } from "../support/pixels";

const EMUS_PER_POINT = 12_700;

test("PowerPoint has one slide per page, with its text in position", async ({
  runTool,
}) => {
  const { bytes } = await runTool("pdf-to-powerpoint", [
    await createNumberedPdf("Page ", 2),
  ]);

  const slides = Object.entries(readOfficeParts(bytes))
    .filter(([path]) => /slides\/slide\d+\.xml$/.test(path))
    .map(([, xml]) => xml);
  const [, x, y] = /<a:off x="(\d+)" y="(\d+)"/.exec(
    findElements(slides[1], "p:sp")[0],
  );
  expect(slides.map((xml) => findElements(xml, "a:t").map(stripTags))).toEqual([
    ["Page 1"],
    ["Page 2"],
  ]);
  expect(x / EMUS_PER_POINT).toBeCloseTo(72, 0);
  expect(y / EMUS_PER_POINT).toBeCloseTo(66, 0);
});

test("a slide's background has the page's graphics and none of its text", async ({
  runTool,
}) => {
  const { bytes } = await runTool("pdf-to-powerpoint", [await createArticle()]);

  const [, picture] = Object.entries(unzipSync(bytes)).find(([path]) =>
    path.startsWith("ppt/media/"),
  );
  const background = await decodeImage(picture);
  // The red line of text lies above the picture's red corner.
  expect(
    (findPixelBounds(background, isSolidRed).y * 792) / background.height,
  ).toBeCloseTo(372, -1);
});
