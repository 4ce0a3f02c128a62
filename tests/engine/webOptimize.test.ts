import { randomBytes } from "node:crypto";
import { createNumberedPdf } from "../support/createPdf";
import { encryptPdf } from "../support/encryptPdf";
import { expect, test } from "../support/engineTest";
import { createRawPdf } from "../support/rawPdf";
import { openPdf, readPageTexts } from "../support/readPdf";

async function isLinearized(bytes, password?) {
  const { info } = await (await openPdf(bytes, password)).getMetadata();
  return info.IsLinearized;
}

test("the output is linearized and has the same pages", async ({ runTool }) => {
  const { bytes } = await runTool("web-optimize", [
    await createNumberedPdf("A", 2),
  ]);

  expect(await isLinearized(bytes)).toBe(true);
  expect(await readPageTexts(bytes)).toEqual(["A1", "A2"]);
});

test("a file with a wrong cross-reference offset is linearized too", async ({
  runTool,
}) => {
  const input = Buffer.concat([
    await createNumberedPdf("A", 2),
    Buffer.from("\nstartxref\n9\n%%EOF"),
  ]);

  const { bytes } = await runTool("web-optimize", [input]);

  expect(await isLinearized(bytes)).toBe(true);
});

test("a linearized file keeps its password", async ({ runTool }) => {
  const input = await encryptPdf(await createNumberedPdf("A", 1), "abc12345");

  const { bytes } = await runTool(
    "web-optimize",
    [input],
    {},
    { password: "abc12345" },
  );

  await expect(openPdf(bytes)).rejects.toThrow("No password given");
  expect(await isLinearized(bytes, "abc12345")).toBe(true);
});

test("an output that fits in the reserved buffer is linearized", async ({
  runTool,
}) => {
  const scan = await createRawPdf(({ addPage, addImage }) =>
    addPage("600 0 0 600 0 0 cm /Scan Do", {
      XObject: { Scan: addImage(randomBytes(400 ** 2), 400) },
    }),
  );

  const { bytes } = await runTool("web-optimize", [scan]);

  expect(await isLinearized(bytes)).toBe(true);
});
