import { renderImageQuery } from "@sheaf/common/queries/imageQueries";
import {
  createMarkedPicture,
  createOrientedJpeg,
} from "../support/createPictures";
import { expect, test } from "../support/engineTest";
import { addChunkToPng } from "../support/imageFixtures";
import { findPixelBounds, getPixel, isSolidRed } from "../support/pixels";
import { readPages, renderPdfPage } from "../support/readPdf";
import { renderPreview } from "../support/renderPreview";

const FULL_PAGE = { pageSize: "fit", margin: "none" };
const ORIENTED_PHOTOS = [1, 2, 3, 4, 5, 6, 7, 8].map((orientation) =>
  createOrientedJpeg(orientation),
);
const EXPECTED_MARKS = [
  "wide top left",
  "wide top right",
  "wide bottom right",
  "wide bottom left",
  "tall top left",
  "tall top right",
  "tall bottom right",
  "tall bottom left",
];

function describeMark(image) {
  const { x, y } = findPixelBounds(image, isSolidRed);
  return [
    image.width > image.height ? "wide" : "tall",
    y < image.height / 4 ? "top" : "bottom",
    x < image.width / 4 ? "left" : "right",
  ].join(" ");
}

async function describePages(bytes) {
  return Promise.all(
    (await readPages(bytes)).map(async ({ pageNumber }) =>
      describeMark(await renderPdfPage(bytes, { pageNumber, scale: 0.1 })),
    ),
  );
}

function decodeFixture(name, base64) {
  return { name, bytes: Buffer.from(base64, "base64") };
}

test("each EXIF orientation gives an upright page", async ({ runTool }) => {
  const { bytes } = await runTool("jpg-to-pdf", ORIENTED_PHOTOS, FULL_PAGE);

  expect(await describePages(bytes)).toEqual(EXPECTED_MARKS);
});

test("each EXIF orientation gives an upright preview", async ({
  app,
  importFile,
}) => {
  const marks = [];
  for (const photo of ORIENTED_PHOTOS) {
    const file = await importFile(photo);
    const preview = await renderPreview(app, renderImageQuery, file, {
      maxSidePixels: 30,
    });
    marks.push(describeMark(preview));
  }

  expect(marks).toEqual(EXPECTED_MARKS);
});

test("JPEG data is embedded without re-encoding", async ({ runTool }) => {
  const photo = createOrientedJpeg(6);
  const scanData = photo.bytes.subarray(photo.bytes.indexOf("ffda", "hex"));

  const { bytes } = await runTool("jpg-to-pdf", [photo]);

  expect(bytes.includes(scanData)).toBe(true);
});

test("metadata before and after the JPEG data is dropped", async ({
  runTool,
}) => {
  const photo = createOrientedJpeg(1, "GPS 59.91N");
  photo.bytes = Buffer.concat([photo.bytes, Buffer.from("video at 59.91N")]);

  const { bytes } = await runTool("jpg-to-pdf", [photo]);

  expect(bytes.includes("59.91N")).toBe(false);
});

test("a mix of formats and colour models keeps its colours", async ({
  runTool,
}) => {
  const pictures = [
    ...["png", "webp", "avif"].map((format) => createMarkedPicture(format)),
    decodeFixture(
      "palette.png",
      "iVBORw0KGgoAAAANSUhEUgAAACAAAAAQCAMAAABA3o1rAAAABlBMVEX/AAAAAP9sof2OAAAAF0lEQVQoz2NgQAOMaIBhhChgJABGiAIASB8BgZ7068cAAAAASUVORK5CYII=",
    ),
    decodeFixture(
      "16-bit.png",
      "iVBORw0KGgoAAAANSUhEUgAAACAAAAAQEAIAAACo8jZNAAAAO0lEQVRIx+3UgQkAMAzDsGT//7xdEczAeqA1hfbeTLXJcsbZrr9nAM0AmgG0Jts/vfb9BQygGUAzgPYAHXIGGyvSPMAAAAAASUVORK5CYII=",
    ),
    decodeFixture(
      "cmyk.jpg",
      "/9j/7gAOQWRvYmUAZAAAAAAC/9sAQwAGBAUGBQQGBgUGBwcGCAoQCgoJCQoUDg8MEBcUGBgXFBYWGh0lHxobIxwWFiAsICMmJykqKRkfLTAtKDAlKCko/9sAQwEHBwcKCAoTCgoTKBoWGigoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgo/8AAFAgAEAAgBAEiAAIRAQMRAQQiAP/EABcAAQADAAAAAAAAAAAAAAAAAAAGBwj/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFQEBAQAAAAAAAAAAAAAAAAAABgf/xAAZEQACAwEAAAAAAAAAAAAAAAAAF2Si4qP/2gAOBAEAAhEDEQQAAD8AsQT8DmxE6YASylU2apAAEeKqAH//2Q==",
    ),
  ];

  const { bytes } = await runTool("png-to-pdf", pictures, FULL_PAGE);

  expect(await describePages(bytes)).toEqual(
    pictures.map(() => "wide top left"),
  );
});

test("a PNG with linear samples is converted to sRGB", async ({ runTool }) => {
  const gray = decodeFixture(
    "gray.png",
    "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGMwNzcHAAFOAKat0j1FAAAAAElFTkSuQmCC",
  );
  const linearGamma = Buffer.from("000186a0", "hex");

  const { bytes } = await runTool(
    "png-to-pdf",
    [addChunkToPng(gray, "gAMA", linearGamma)],
    FULL_PAGE,
  );

  // A linear sample of 55 is 128 in sRGB.
  const [red] = getPixel(await renderPdfPage(bytes, { scale: 0.1 }), 20, 20);
  expect(Math.abs(red - 128)).toBeLessThan(4);
});

test("transparency shows the white page", async ({ runTool }) => {
  const { bytes } = await runTool(
    "png-to-pdf",
    [createMarkedPicture("png", "transparent")],
    FULL_PAGE,
  );

  const page = await renderPdfPage(bytes, { scale: 0.1 });
  expect(getPixel(page, 70, 50)).toEqual([255, 255, 255, 255]);
});

test("five photos at four per page fill two pages", async ({ runTool }) => {
  const { bytes } = await runTool("jpg-to-pdf", ORIENTED_PHOTOS.slice(0, 5), {
    photosPerPage: 4,
  });

  expect(await readPages(bytes)).toHaveLength(2);
});

test("a truncated photo is named in the error", async ({ runTool }) => {
  const photo = createMarkedPicture("jpeg");
  const truncated = { name: "cut.jpg", bytes: photo.bytes.subarray(0, -20) };

  await expect(runTool("jpg-to-pdf", [photo, truncated])).rejects.toMatchObject(
    {
      code: "NAMED_IMAGE_UNREADABLE",
      details: { fileName: "cut.jpg" },
    },
  );
});

test("a picture over 100 megapixels is refused by its header", async ({
  runTool,
}) => {
  const picture = createMarkedPicture("png");
  picture.bytes.writeUInt32BE(10_001, 16);
  picture.bytes.writeUInt32BE(10_000, 20);

  await expect(runTool("png-to-pdf", [picture])).rejects.toMatchObject({
    code: "NAMED_IMAGE_TOO_LARGE",
  });
});
