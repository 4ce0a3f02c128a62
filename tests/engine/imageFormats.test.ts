import { readImageMetadataQuery } from "@sheaf/common/queries/imageToolQueries";
import {
  createMarkedPicture,
  createOrientedJpeg,
} from "../support/createPictures";
import { expect, test } from "../support/engineTest";
import {
  addExifToJpeg,
  addOrientationToPng,
  createAnimatedGif,
  createExif,
  createGrainyPhoto,
  createPicture,
  createSolidPicture,
  createTruncatedJpeg,
  findRedQuarter,
  readCenterPixel,
  readSize,
  toSamsungPanorama,
} from "../support/imageFixtures";

const photo = createGrainyPhoto("jpeg");
const locatedPhoto = addExifToJpeg(photo);
const transparentPng = createSolidPicture("transparent");

for (const [format, signature] of [
  ["jpg", "JFIF"],
  ["png", "PNG"],
  ["webp", "WEBP"],
]) {
  test(`image-to-${format} writes a sideways photo upright in its format`, async ({
    runTool,
  }) => {
    const { bytes } = await runTool(`image-to-${format}`, [
      createOrientedJpeg(6),
    ]);

    expect(bytes.toString("latin1", 0, 12)).toContain(signature);
    expect(await readSize(bytes)).toEqual([40, 60]);
    expect(await findRedQuarter(bytes)).toBe("topRight");
  });
}

test("a PNG that EXIF turns becomes an upright WEBP", async ({ runTool }) => {
  const { bytes } = await runTool("image-to-webp", [
    addOrientationToPng(createMarkedPicture("png"), 6),
  ]);

  expect(await findRedQuarter(bytes)).toBe("topRight");
});

test("transparency becomes white in a JPG", async ({ runTool }) => {
  const { bytes } = await runTool("image-to-jpg", [transparentPng]);

  expect(await readCenterPixel(bytes)).toEqual([255, 255, 255, 255]);
});

test("transparency is kept in a WEBP", async ({ runTool }) => {
  const { bytes } = await runTool("image-to-webp", [transparentPng]);

  expect(await readCenterPixel(bytes)).toEqual([0, 0, 0, 0]);
});

test("a side that WEBP cannot store is refused", async ({ runTool }) => {
  const job = runTool("image-to-webp", [
    createSolidPicture("red", "png", 2, 17_000),
  ]);

  await expect(job).rejects.toMatchObject({ code: "IMAGE_SIDE_TOO_LONG" });
});

test("a picture over 100 megapixels is refused by its header", async ({
  runTool,
}) => {
  const { name, bytes } = createMarkedPicture("png");
  bytes.writeUInt32BE(10_001, 16);
  bytes.writeUInt32BE(10_000, 20);

  await expect(
    runTool("image-to-jpg", [{ name, bytes }]),
  ).rejects.toMatchObject({ code: "IMAGE_TOO_LARGE" });
});

test("a damaged picture is reported, and the others are converted", async ({
  runTool,
}) => {
  const { outputs, report } = await runTool("image-to-png", [
    { ...photo, name: "first.jpg" },
    createTruncatedJpeg(),
    { ...photo, name: "last.jpg" },
  ]);

  expect(outputs.map(({ name }) => name)).toEqual([
    expect.stringMatching(/^first/),
    expect.stringMatching(/^last/),
  ]);
  expect(report.failures).toMatchObject([
    { fileName: "damaged.jpg", code: "IMAGE_UNREADABLE" },
  ]);
});

test("a Job fails when every picture is damaged", async ({ runTool }) => {
  await expect(
    runTool("image-to-png", [createTruncatedJpeg()]),
  ).rejects.toMatchObject({ code: "IMAGE_UNREADABLE" });
});

test("the location, device and date of a photo are read", async ({
  app,
  importFile,
}) => {
  const metadata = await app.engine.runQuery(
    readImageMetadataQuery,
    await importFile(locatedPhoto),
    null,
  );

  expect(metadata).toMatchObject({
    location: { latitude: 40.5, longitude: -3.75 },
    device: "Acme Snap 3",
    date: new Date(2024, 4, 6, 12).toISOString(),
  });
});

for (const [cause, exifOptions, field] of [
  ["an unset clock", { date: "0000:00:00 00:00:00" }, "date"],
  ["a missing GPS fix", { hasGpsFix: false }, "location"],
]) {
  test(`the zeros of ${cause} are not read as a ${field}`, async ({
    app,
    importFile,
  }) => {
    const metadata = await app.engine.runQuery(
      readImageMetadataQuery,
      await importFile(addExifToJpeg(photo, createExif(exifOptions))),
      null,
    );

    expect(metadata).toMatchObject({ device: "Acme Snap 3", [field]: null });
  });
}

test("a Samsung panorama without an EOI marker is read, and loses its trailer", async ({
  runTool,
}) => {
  const { bytes } = await runTool("remove-image-metadata", [
    toSamsungPanorama(photo),
  ]);

  expect(bytes.equals(photo.bytes)).toBe(true);
});

test("an animation with an EXIF orientation keeps its frames without its metadata", async ({
  runTool,
}) => {
  const twoFrames = {
    name: "animation.webp",
    bytes: Buffer.from(
      "UklGRqIAAABXRUJQVlA4WAoAAAAaAAAAAAAAAAAAQU5JTQYAAAAAAAAAAABBTk1GJgAAAAAAAAAAAAAAAAAAAGQAAABWUDhMDQAAAC8AAAAQBxAREYiI/gcAQU5NRiYAAAAAAAAAAAAAAAAAAABkAAAAVlA4TA0AAAAvAAAAEAcQERGIiP4HAEVYSUYaAAAATU0AKgAAAAgAAQESAAMAAAABAAYAAAAAAAA=",
      "base64",
    ),
  };

  const { bytes } = await runTool("remove-image-metadata", [twoFrames]);

  expect(bytes.toString("latin1").match(/ANMF|EXIF/g)).toEqual([
    "ANMF",
    "ANMF",
  ]);
});

test("removing metadata leaves the other bytes of a JPEG unchanged", async ({
  runTool,
}) => {
  const { bytes } = await runTool("remove-image-metadata", [locatedPhoto]);

  expect(bytes.equals(photo.bytes)).toBe(true);
});

test("a sideways JPEG stays upright without its metadata", async ({
  runTool,
}) => {
  const { bytes } = await runTool("remove-image-metadata", [
    createOrientedJpeg(6, "secret"),
  ]);

  expect(bytes.includes("secret")).toBe(false);
  expect(await findRedQuarter(bytes)).toBe("topRight");
});

test("a GIF loses its comment and keeps its frames", async ({ runTool }) => {
  const gif = createAnimatedGif();

  const { bytes } = await runTool("remove-image-metadata", [gif]);

  expect(bytes.toString("latin1")).toBe(
    gif.bytes.toString("latin1").replace("!\xfe\x06secret\0", ""),
  );
});

for (const toolId of [
  "compress-image",
  "resize-image",
  "image-to-jpg",
  "image-to-webp",
]) {
  test(`${toolId} drops the metadata of a photo`, async ({ runTool }) => {
    const { bytes } = await runTool(toolId, [locatedPhoto]);

    expect(bytes.includes("Acme")).toBe(false);
  });
}

test("dark text on a transparent picture is recognized", async ({
  runTool,
}) => {
  const { bytes: png } = await runTool(
    "text-on-image",
    [createPicture("png", 900, 400, () => {})],
    {
      captions: [
        {
          text: "The harbour opens at nine",
          color: "#000000",
          hasOutline: false,
        },
      ],
    },
  );

  const { bytes } = await runTool("image-to-text", [
    { name: "sign.png", bytes: png },
  ]);

  expect(bytes.toString()).toBe("The harbour opens at nine\n");
});

test("a picture without text says so", async ({ runTool }) => {
  await expect(
    runTool("image-to-text", [createSolidPicture("teal")]),
  ).rejects.toMatchObject({ code: "IMAGE_HAS_NO_TEXT" });
});
