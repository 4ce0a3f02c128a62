import { MAX_CANVAS_PIXELS } from "@sheaf/common/limits";
import { imageMeta } from "image-meta";
import { createNumberedPdf, createPdf } from "../support/createPdf";
import {
  createMarkedPicture,
  createOrientedJpeg,
} from "../support/createPictures";
import { encryptPdf } from "../support/encryptPdf";
import { expect, test } from "../support/engineTest";
import { createArticle } from "../support/fromPdfFixtures";
import { decodeImage, getPixel, isSolidRed } from "../support/pixels";
import { createRawPdf } from "../support/rawPdf";

/** Embeds each picture anew, on a page of its own, at a size unlike its own. */
function createAlbum(pictures) {
  return createPdf(async (document) => {
    for (const { name, bytes } of pictures) {
      const data = new Uint8Array(bytes);
      const image = await (name.endsWith("png")
        ? document.embedPng(data)
        : document.embedJpg(data));
      document
        .addPage([300, 300])
        .drawImage(image, { width: 200, height: 200 });
    }
  });
}

for (const type of ["jpg", "png", "webp"]) {
  test(`a page becomes a ${type} picture at the chosen resolution`, async ({
    runTool,
  }) => {
    const { bytes } = await runTool(`pdf-to-${type}`, [await createArticle()], {
      dpi: 72,
    });

    expect(imageMeta(bytes)).toMatchObject({ type, width: 612, height: 792 });
    expect(isSolidRed(getPixel(await decodeImage(bytes), 90, 385))).toBe(true);
  });
}

test("pictures of a page range are named by page, in order", async ({
  runTool,
}) => {
  const pdf = await createPdf((document) => {
    for (let width = 101; width <= 110; width++) document.addPage([width, 50]);
  });

  const { outputs } = await runTool("pdf-to-png", [pdf], {
    dpi: 72,
    pageRanges: "5-",
  });

  expect(outputs.map(({ bytes }) => imageMeta(bytes).width)).toEqual([
    105, 106, 107, 108, 109, 110,
  ]);
  expect(outputs[0].name).toBe("input (05).png");
});

test("a poster is scaled down to the largest canvas", async ({ runTool }) => {
  const { bytes } = await runTool("pdf-to-jpg", [
    await createPdf((document) => void document.addPage([5000, 5000])),
  ]);

  const { width, height } = imageMeta(bytes);
  expect(width * height).toBe(MAX_CANVAS_PIXELS);
});

test("a repeated picture is extracted once, at its own resolution, with its transparency", async ({
  runTool,
}) => {
  const picture = createMarkedPicture("png", "transparent");

  const { outputs, bytes } = await runTool("extract-images", [
    await createAlbum([picture, picture]),
  ]);

  const image = await decodeImage(bytes);
  expect(outputs).toHaveLength(1);
  expect([image.width, image.height]).toEqual([60, 40]);
  expect(getPixel(image, 5, 5)).toEqual([255, 0, 0, 255]);
  expect(getPixel(image, 50, 30)[3]).toBe(0);
});

test("a JPEG is extracted without re-encoding, and without its metadata", async ({
  runTool,
}) => {
  const photo = createOrientedJpeg(1, "GPS 53.27 N");

  const { bytes } = await runTool("extract-images", [
    await createAlbum([photo]),
  ]);

  expect(bytes.subarray(-200)).toEqual(Buffer.from(photo.bytes).subarray(-200));
  expect(bytes.includes("GPS 53.27 N")).toBe(false);
});

/** Adds a 60 × 40 JPEG image whose dictionary also has `entries`. */
function addJpeg({ document: { context } }, entries = {}) {
  return context.register(
    context.stream(createMarkedPicture("jpeg").bytes, {
      Subtype: "Image",
      Width: 60,
      Height: 40,
      BitsPerComponent: 8,
      ColorSpace: "DeviceRGB",
      Filter: "DCTDecode",
      ...entries,
    }),
  );
}

/** Each hides the blue bottom-right quarter, and shows the red top-left one. */
const MASK_FACTORIES = {
  "soft mask": ({ addImage }) => ({
    SMask: addImage(Uint8Array.of(255, 255, 255, 0), 2),
  }),
  "stencil mask": ({ addImage }) => ({
    Mask: addImage(Uint8Array.of(0, 0b0100_0000), 2, {
      ImageMask: true,
      BitsPerComponent: 1,
      ColorSpace: undefined,
    }),
  }),
  "colour key mask": () => ({ Mask: [0, 40, 0, 40, 200, 255] }),
};

/** Returns a page that draws one JPEG twice: without a mask, then with one inside a form. */
function createMaskedPair(createMask) {
  return createRawPdf((builder) =>
    builder.addPage("200 0 0 200 0 0 cm /Opaque Do /Form Do", {
      XObject: {
        Opaque: addJpeg(builder),
        Form: builder.addForm("1 0 0 1 1 0 cm /Masked Do", {
          XObject: { Masked: addJpeg(builder, createMask(builder)) },
        }),
      },
    }),
  );
}

function listImageTypes(outputs) {
  return outputs.map(({ bytes }) => imageMeta(bytes).type);
}

for (const [maskName, createMask] of Object.entries(MASK_FACTORIES))
  test(`a JPEG with a ${maskName} becomes a transparent PNG`, async ({
    runTool,
  }) => {
    const { outputs } = await runTool("extract-images", [
      await createMaskedPair(createMask),
    ]);

    expect(listImageTypes(outputs)).toEqual(["jpg", "png"]);
    expect(getPixel(await decodeImage(outputs[1].bytes), 58, 38)[3]).toBe(0);
  });

test("a JPEG in an encrypted file keeps its mask", async ({ runTool }) => {
  const pdf = await createMaskedPair(MASK_FACTORIES["soft mask"]);

  const { outputs } = await runTool("extract-images", [
    await encryptPdf(pdf, ""),
  ]);

  expect(listImageTypes(outputs)).toEqual(["jpg", "png"]);
});

test("a JPEG in a file without cross-references keeps its mask", async ({
  runTool,
}) => {
  const pdf = Buffer.from(await createMaskedPair(MASK_FACTORIES["soft mask"]));

  const { outputs } = await runTool("extract-images", [
    pdf.subarray(0, pdf.lastIndexOf("startxref")),
  ]);

  expect(listImageTypes(outputs)).toEqual(["jpg", "png"]);
});

test("a JPEG without a mask is copied even if the page draws it translucent", async ({
  runTool,
}) => {
  const pdf = await createRawPdf((builder) =>
    builder.addPage("/Translucent gs 200 0 0 200 0 0 cm /Image Do", {
      ExtGState: { Translucent: { ca: 0.5 } },
      XObject: { Image: addJpeg(builder) },
    }),
  );

  const { outputs } = await runTool("extract-images", [pdf]);

  expect(listImageTypes(outputs)).toEqual(["jpg"]);
});

test("a file with no picture fails with NO_IMAGES_FOUND", async ({
  runTool,
}) => {
  await expect(
    runTool("extract-images", [await createNumberedPdf("Page ", 1)]),
  ).rejects.toMatchObject({ code: "NO_IMAGES_FOUND" });
});

test("a data URL holds the whole file in Base64", async ({ runTool }) => {
  const pdf = await createPdf((document) => {
    document.addPage();
    document.context.register(
      document.context.stream(
        Uint8Array.from({ length: 500_000 }, (_, index) => index),
      ),
    );
  });

  const { bytes } = await runTool("pdf-to-base64", [pdf], { isDataUrl: true });

  expect(
    bytes.equals(
      Buffer.from(
        `data:application/pdf;base64,${Buffer.from(pdf).toString("base64")}`,
      ),
    ),
  ).toBe(true);
});
