import { degrees } from "pdf-lib";
import { expect, test } from "../support/engineTest";
import { readStoredText } from "../support/rawPdf";
import { readPageTexts } from "../support/readPdf";
import { createLetter, createPages, NAME } from "../support/redactFixtures";

function createWatermarkedLetter(style = {}) {
  return createLetter("The rent is due", (_, page) =>
    page.drawText("Ada Lovelace", {
      x: 20,
      y: 200,
      size: 40,
      rotate: degrees(45),
      ...style,
    }),
  );
}

test("a term in a diagonal watermark is removed, and the text beneath it stays visible", async ({
  runTool,
}) => {
  const input = await createWatermarkedLetter();

  const { bytes } = await runTool("redact", [input], NAME);

  expect(await readPageTexts(bytes)).toEqual(["The rent is due"]);
  expect(await readStoredText(bytes)).not.toMatch(/lovelace|re f/i);
});

test("a term in a translucent watermark that pages share is removed without a black box", async ({
  runTool,
}) => {
  const watermarked = await runTool(
    "watermark",
    [await createPages(["A1", "A2"])],
    { text: "Ada Lovelace", arrangement: "tiled" },
  );

  const { bytes } = await runTool("redact", [watermarked.bytes], NAME);

  expect(await readPageTexts(bytes)).toEqual(["A1", "A2"]);
  expect(await readStoredText(bytes)).not.toContain("re f");
});

test("a term in invisible diagonal text gets a black box", async ({
  runTool,
}) => {
  const input = await createWatermarkedLetter({ opacity: 0 });

  const { bytes } = await runTool("redact", [input], NAME);

  expect(await readStoredText(bytes)).toContain("re f");
});
