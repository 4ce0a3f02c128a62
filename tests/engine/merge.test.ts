import { PDFString } from "pdf-lib";
import {
  createLinkedPdf,
  setEntries,
  signFirstField,
} from "../support/createLinkedPdf";
import { createNumberedPdf } from "../support/createPdf";
import { dumpPdfObjects } from "../support/dumpPdfObjects";
import { encryptPdf } from "../support/encryptPdf";
import { expect, test } from "../support/engineTest";
import {
  readAnnotationsOfType,
  readBookmarkTargets,
  readLinkTargets,
  readWidgetValues,
} from "../support/readNavigation";
import { openPdf, readPages, readPageTexts } from "../support/readPdf";

async function mergeLinkedPdfs(runTool, edit?) {
  const inputs = [await createLinkedPdf("A"), await createLinkedPdf("B", edit)];
  return runTool("merge", inputs, { allowSignatureInvalidation: true });
}

test("the pages follow the order of the files", async ({ runTool }) => {
  const { bytes } = await runTool("merge", [
    await createNumberedPdf("B", 2),
    await createNumberedPdf("A", 1),
  ]);

  expect(await readPageTexts(bytes)).toEqual(["B1", "B2", "A1"]);
});

test("the bookmarks of every file open their own pages", async ({
  runTool,
}) => {
  const { bytes } = await mergeLinkedPdfs(runTool);

  expect(await readBookmarkTargets(bytes)).toEqual({
    "bookmark-A1": 1,
    "bookmark-A2": 2,
    "bookmark-A3": 3,
    "bookmark-B1": 4,
    "bookmark-B2": 5,
    "bookmark-B3": 6,
  });
});

test("links stay within their file when two files use the same destination names", async ({
  runTool,
}) => {
  const { bytes } = await mergeLinkedPdfs(runTool);

  expect(await readLinkTargets(bytes)).toEqual([2, 3, 1, 5, 6, 4]);
});

test("fields with the same name stay independent", async ({ runTool }) => {
  const { bytes } = await mergeLinkedPdfs(runTool);

  expect(await readWidgetValues(bytes)).toMatchObject({
    "form.field1": "value-A1",
    "form_2.field1": "value-B1",
  });
});

test("a renamed field does not take a name that an earlier merge gave", async ({
  runTool,
}) => {
  const merged = await mergeLinkedPdfs(runTool);

  const { bytes } = await runTool("merge", [
    await createLinkedPdf("C"),
    merged.bytes,
  ]);

  expect(Object.keys(await readWidgetValues(bytes))).toHaveLength(9);
});

test("a calculation refers to the renamed fields of its own form", async ({
  runTool,
}) => {
  const script =
    'AFSimple_Calculate("SUM", new Array("form.field1", "form.field2")); getField("form.field1").value = "form"';

  const { bytes } = await mergeLinkedPdfs(runTool, (document) =>
    setEntries(document.getForm().getField("form.field3").acroField.dict, {
      AA: { C: { S: "JavaScript", JS: PDFString.of(script) } },
    }),
  );

  const widgets = await readAnnotationsOfType(bytes, "Widget");
  expect(new Map(widgets.at(-1).actions).get("Calculate")).toEqual([
    script.replaceAll("form.", "form_2."),
  ]);
});

test("hidden layers stay hidden", async ({ runTool }) => {
  const { bytes } = await mergeLinkedPdfs(runTool);

  const layers = await (await openPdf(bytes)).getOptionalContentConfig();
  expect([...layers].map(([, layer]) => layer.visible)).toEqual(
    Array(6).fill(false),
  );
});

test("every page keeps its own tags", async ({ runTool }) => {
  const { bytes } = await mergeLinkedPdfs(runTool);

  const trees = await Promise.all(
    (await readPages(bytes)).map((page) => page.getStructTree()),
  );
  expect(
    trees.map(({ children }) => children.map(({ alt }) => alt).join()),
  ).toEqual(["tag-A1", "tag-A2", "tag-A3", "tag-B1", "tag-B2", "tag-B3"]);
});

test("table cells name the headers of their own file", async ({ runTool }) => {
  const { bytes } = await mergeLinkedPdfs(runTool);

  expect(await dumpPdfObjects(bytes)).toMatch(
    /\/ID \(node0_2\)[^>]*\/Headers \[ \(node0_2\)/,
  );
});

test("attachments with the same name are both kept", async ({ runTool }) => {
  const { bytes } = await mergeLinkedPdfs(runTool);

  const attachments = await (await openPdf(bytes)).getAttachments();
  expect([...attachments.values()].map(({ filename }) => filename)).toEqual([
    "data.txt",
    "data.txt",
  ]);
});

test("labelled pages keep their labels", async ({ runTool }) => {
  const { bytes } = await mergeLinkedPdfs(runTool, ({ catalog }) =>
    setEntries(catalog, { PageLabels: { Nums: [0, { S: "r" }] } }),
  );

  expect(await (await openPdf(bytes)).getPageLabels()).toEqual([
    "1",
    "2",
    "3",
    "i",
    "ii",
    "iii",
  ]);
});

test("the output takes the password of a later file, and the report names that file", async ({
  runTool,
}) => {
  const restricted = await encryptPdf(await createNumberedPdf("A", 1), "");
  const locked = {
    name: "locked.pdf",
    bytes: await encryptPdf(await createLinkedPdf("B"), "secret"),
  };

  const { bytes, report } = await runTool(
    "merge",
    [restricted, locked],
    {},
    { password: "secret" },
  );

  await expect(openPdf(bytes)).rejects.toMatchObject({
    name: "PasswordException",
  });
  expect(await readPageTexts(bytes, "secret")).toEqual([
    "A1",
    "B1",
    "B2",
    "B3",
  ]);
  expect(await readBookmarkTargets(bytes, "secret")).toMatchObject({
    "bookmark-B1": 2,
  });
  expect(report.passwordFileName).toBe("locked.pdf");
});

test("a digital signature leaves its picture and no invalid signature", async ({
  runTool,
}) => {
  const { bytes } = await mergeLinkedPdfs(runTool, signFirstField);

  expect(await readAnnotationsOfType(bytes, "Stamp")).toMatchObject([
    { hasAppearance: true },
  ]);
  expect(await dumpPdfObjects(bytes)).not.toContain("ByteRange");
});

test("the report names an XFA-only form", async ({ runTool }) => {
  const { report } = await mergeLinkedPdfs(runTool, ({ catalog }) =>
    setEntries(catalog, { NeedsRendering: true }),
  );

  expect(report.dynamicFormNames).toEqual(["input.pdf"]);
});

test("a file with wrong cross-reference offsets is repaired", async ({
  runTool,
}) => {
  const intact = await createNumberedPdf("A", 1);
  const damaged = Buffer.concat([
    intact.subarray(0, 9),
    Buffer.from("% inserted by a mail gateway\n"),
    intact.subarray(9),
  ]);

  const { bytes } = await runTool("merge", [
    damaged,
    await createNumberedPdf("B", 1),
  ]);

  expect(await readPageTexts(bytes)).toEqual(["A1", "B1"]);
});
