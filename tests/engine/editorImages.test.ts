import { createPdf } from "../support/createPdf";
import { createEditOp, createRedPicture } from "../support/editOps";
import { expect, test } from "../support/engineTest";
import { getPixel } from "../support/pixels";
import { readImageWidths } from "../support/rawPdf";
import { renderPdfPage } from "../support/readPdf";

const ONE_INCH = { x: 0, y: 0, w: 72, h: 36 };

async function savePicture(runTool, picture, rects, payload = {}) {
  const editOps = rects.map((rect) =>
    createEditOp("image", rect, { attachmentName: picture.name, ...payload }),
  );
  const input = await createPdf((document) => document.addPage([100, 100]));
  return (await runTool("edit", [input, picture], { editOps })).bytes;
}

for (const name of ["photo.jpg", "chart.png"]) {
  test(`${name} is downsampled to 300 dpi`, async ({ runTool }) => {
    expect(
      await readImageWidths(
        await savePicture(runTool, createRedPicture(name, 1000, 500), [
          ONE_INCH,
        ]),
      ),
    ).toEqual([300]);
  });
}

test("a small picture is not enlarged", async ({ runTool }) => {
  expect(
    await readImageWidths(
      await savePicture(runTool, createRedPicture("logo.jpg", 80, 40), [
        ONE_INCH,
      ]),
    ),
  ).toEqual([80]);
});

test("a duplicated picture is stored once, for its largest copy", async ({
  runTool,
}) => {
  const rects = [{ ...ONE_INCH, w: 36, h: 18 }, ONE_INCH];

  expect(
    await readImageWidths(
      await savePicture(
        runTool,
        createRedPicture("photo.jpg", 1000, 500),
        rects,
      ),
    ),
  ).toEqual([300]);
});

test("opacity blends a picture with the page", async ({ runTool }) => {
  const bytes = await savePicture(
    runTool,
    createRedPicture("logo.png", 8, 4),
    [ONE_INCH],
    { opacity: 0.4 },
  );

  expect(getPixel(await renderPdfPage(bytes), 30, 20)).toEqual([
    255, 153, 153, 255,
  ]);
});

test("a picture that is not attached fails the save", async ({ runTool }) => {
  const saving = savePicture(
    runTool,
    createRedPicture("logo.png", 8, 4),
    [ONE_INCH],
    { attachmentName: "other.png" },
  );

  await expect(saving).rejects.toMatchObject({ code: "FILE_UNREADABLE" });
});

test("a picture hides a pen stroke of an earlier save", async ({ runTool }) => {
  const points = [
    { x: 0, y: 20 },
    { x: 60, y: 20 },
  ];
  const { bytes: input } = await runTool(
    "edit",
    [await createPdf((document) => document.addPage([100, 100]))],
    { editOps: [createEditOp("ink", ONE_INCH, { points, strokeWidth: 6 })] },
  );
  const picture = createRedPicture("logo.png", 8, 4);

  const { bytes } = await runTool("edit", [input, picture], {
    editOps: [
      createEditOp("image", ONE_INCH, { attachmentName: picture.name }),
    ],
  });

  expect(getPixel(await renderPdfPage(bytes), 30, 20)).toEqual([
    255, 0, 0, 255,
  ]);
});
