import jsQR from "jsqr";
import { expect, test } from "../support/engineTest";
import { decodeImage, findPixelBounds } from "../support/pixels";

for (const format of ["png", "svg"]) {
  test(`a ${format} QR code decodes to its text`, async ({ runTool }) => {
    const text = "https://example.com/menú?a=<b>&c=🎉";

    const { data, width, height } = await decodeImage(
      (
        await runTool("qr-code", [], {
          text,
          format,
          color: "#15803d",
          sizePixels: 512,
        })
      ).bytes,
    );

    expect({ width, text: jsQR(data, width, height).data }).toEqual({
      width: 512,
      text,
    });
  });
}

test("a long text still decodes at the smallest size", async ({ runTool }) => {
  const text = "tide table ".repeat(150);

  const { data, width, height } = await decodeImage(
    (await runTool("qr-code", [], { text, sizePixels: 256 })).bytes,
  );

  expect(jsQR(data, width, height).data).toBe(text);
});

test("a code of 21 modules has a quiet zone of 4", async ({ runTool }) => {
  const image = await decodeImage(
    (await runTool("qr-code", [], { text: "A", sizePixels: 290 })).bytes,
  );

  expect(findPixelBounds(image, ([red]) => red < 128)).toEqual({
    x: 40,
    y: 40,
    w: 210,
    h: 210,
  });
});

for (const [options, code] of [
  [{}, "QR_TEXT_EMPTY"],
  [{ text: "a".repeat(3000) }, "QR_TEXT_TOO_LONG"],
  [{ text: "a", color: "#facc15" }, "QR_COLOR_TOO_LIGHT"],
]) {
  test(`invalid options fail with ${code}`, async ({ runTool }) => {
    await expect(runTool("qr-code", [], options)).rejects.toMatchObject({
      code,
    });
  });
}
