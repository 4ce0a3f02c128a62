import {
  findRedactionsQuery,
  getMatchKey,
} from "@sheaf/common/tools/privacy/redactTool";
import { degrees, PDFBool, PDFName, PDFNumber, PDFString } from "pdf-lib";
import { setEntries } from "../support/createLinkedPdf";
import { createNumberedPdf } from "../support/createPdf";
import { encryptPdf } from "../support/encryptPdf";
import { expect, test } from "../support/engineTest";
import { findPixelBounds, getPixel } from "../support/pixels";
import { createRawPdf, readStoredText } from "../support/rawPdf";
import {
  readBookmarkTargets,
  readWidgetValues,
} from "../support/readNavigation";
import { readPageTexts, renderPdfPage } from "../support/readPdf";
import { createLetter, createPages, NAME } from "../support/redactFixtures";

test("a term is removed in any case and across a line break, and other text stays", async ({
  runTool,
}) => {
  const { bytes, report } = await runTool(
    "redact",
    [await createLetter("Dear ADA\nLovelace, hello")],
    NAME,
  );

  expect(await readPageTexts(bytes)).toEqual(["Dear , hello"]);
  expect(await readStoredText(bytes)).not.toMatch(/lovelace/i);
  expect(report).toEqual({
    markCount: 1,
    removedAttachmentCount: 0,
    rasterizedPageIndexes: [],
    unsearchedPageIndexes: [],
  });
});

test("a term is removed from each page of a file long enough for a pool of workers", async ({
  runTool,
}) => {
  const pageNumbers = Array.from({ length: 32 }, (_, index) => index + 1);
  const input = await createRawPdf(({ addPage, fonts }) =>
    pageNumbers.forEach((pageNumber) =>
      addPage(`BT /F 14 Tf 50 300 Td (${pageNumber}: Ada Lovelace) Tj ET`, {
        Font: fonts,
      }),
    ),
  );

  const { bytes } = await runTool("redact", [input], NAME);

  expect(await readPageTexts(bytes)).toEqual(
    pageNumbers.map((pageNumber) => `${pageNumber}:`),
  );
});

test("a term is removed across a page break with a footer and a header", async ({
  runTool,
}) => {
  const input = await createPages([
    "Dear Ada\nPage 1",
    "Report\nLovelace, meet Ada\nPage 2",
    "Report\nByron",
  ]);

  const { bytes } = await runTool("redact", [input], NAME);

  expect(await readPageTexts(bytes)).toEqual([
    "Dear Page 1",
    "Report , meet Ada Page 2",
    "Report Byron",
  ]);
});

test("an address in a header takes no word from the previous page", async ({
  runTool,
}) => {
  const input = await createPages(["It was paid.", "ada@example.com\nTerms"]);

  const { bytes } = await runTool("redact", [input], {
    searchPatterns: ["email"],
  });

  expect(await readPageTexts(bytes)).toEqual(["It was paid.", "Terms"]);
});

test("a term is found through a ligature", async ({ runTool }) => {
  const input = await createRawPdf(({ addPage }) => {
    const F = {
      Type: "Font",
      Subtype: "Type1",
      BaseFont: "Times-Roman",
      Encoding: { Differences: [1, "fi"] },
    };
    addPage("BT /F 20 Tf 50 500 Td (a con\\001dential note) Tj ET", {
      Font: { F },
    });
  });

  const { bytes } = await runTool("redact", [input], {
    searchTerms: ["confidential"],
  });

  expect(await readPageTexts(bytes)).toEqual(["a note"]);
});

test("a term outside the crop box is removed", async ({ runTool }) => {
  const input = await createLetter("Ada Lovelace", (_, page) =>
    page.setCropBox(0, 0, 400, 200),
  );

  const { bytes } = await runTool("redact", [input], NAME);

  expect(await readStoredText(bytes)).not.toMatch(/lovelace/i);
});

test("a region is black exactly where it was drawn on a rotated, cropped UserUnit page", async ({
  runTool,
}) => {
  const input = await createLetter("Ada", (_, page) => {
    page.setCropBox(20, 100, 300, 280);
    page.setRotation(degrees(90));
    page.node.set(PDFName.of("UserUnit"), PDFNumber.of(2));
  });
  const rect = { x: 380, y: 50, w: 60, h: 80 };

  const { bytes } = await runTool("redact", [input], {
    regions: [{ page: 1, rect }],
  });

  expect(
    findPixelBounds(await renderPdfPage(bytes), ([red]) => red < 128),
  ).toEqual(rect);
  expect(await readPageTexts(bytes)).toEqual([""]);
});

test("a whole page becomes black and loses its text", async ({ runTool }) => {
  const { bytes } = await runTool(
    "redact",
    [await createNumberedPdf("Sheet", 3)],
    { pageRanges: "2" },
  );

  expect(await readPageTexts(bytes)).toEqual(["Sheet1", "", "Sheet3"]);
  expect(await readStoredText(bytes)).not.toContain("Sheet2");
  expect(getPixel(await renderPdfPage(bytes, { pageNumber: 2 }), 5, 5)).toEqual(
    [0, 0, 0, 255],
  );
});

test("copies in metadata, bookmarks, links, notes, tags and attachments are removed", async ({
  runTool,
}) => {
  const input = await createLetter("Ada Lovelace", async (document, page) => {
    const { context, catalog } = document;
    const name = PDFString.of("On Ada Lovelace");
    const anchor = PDFString.of("ada-lovelace");
    const bookmark = context.register(
      context.obj({ Title: name, Dest: anchor }),
    );
    setEntries(catalog, {
      Outlines: { First: bookmark, Last: bookmark },
      Names: { Dests: { Names: [anchor, [page.ref, "Fit"]] } },
      Metadata: context.register(context.stream("<x>Ada Lovelace</x>")),
      StructTreeRoot: { K: { S: "Figure", Alt: name } },
    });
    const link = {
      Subtype: "Link",
      A: { S: "URI", URI: PDFString.of("https://example.com/Ada%20Lovelace") },
    };
    for (const annotation of [link, { Subtype: "Text", Contents: name }])
      page.node.addAnnot(
        context.register(
          context.obj({ ...annotation, Rect: [10, 10, 30, 30] }),
        ),
      );
    document.setAuthor("Ada Lovelace");
    await document.attach(Buffer.from("Ada Lovelace"), "notes.txt");
  });

  const { bytes, report } = await runTool("redact", [input], NAME);

  expect(await readStoredText(bytes)).not.toMatch(/lovelace/i);
  expect(await readBookmarkTargets(bytes)).toEqual({ "On █": 1 });
  expect(report.removedAttachmentCount).toBe(1);
});

test("the text under a drawn box also leaves the document's properties", async ({
  runTool,
}) => {
  const input = await createLetter("Ada Lovelace", (document) =>
    document.setTitle("CV of Ada Lovelace"),
  );

  const { bytes } = await runTool("redact", [input], {
    regions: [{ page: 1, rect: { x: 40, y: 80, w: 200, h: 30 } }],
  });

  expect(await readStoredText(bytes)).not.toMatch(/lovelace/i);
});

test("a form is flattened, and a term in a field's value is removed", async ({
  runTool,
}) => {
  const input = await createLetter("", (document, page) => {
    const field = document.getForm().createTextField("name");
    field.setText("Lady Ada Lovelace");
    field.addToPage(page, { x: 50, y: 100, height: 20 });
  });

  const { bytes } = await runTool("redact", [input], NAME);

  expect(await readWidgetValues(bytes)).toEqual({});
  expect(await readPageTexts(bytes)).toEqual(["Lady"]);
  expect(await readStoredText(bytes)).not.toMatch(/lovelace/i);
});

test("a field value that has no appearance is searched, and its other words are kept", async ({
  runTool,
}) => {
  const input = await createLetter("", (document, page) => {
    const form = document.getForm();
    const field = form.createTextField("name");
    field.addToPage(page, { x: 50, y: 100, height: 20 });
    form.updateFieldAppearances();
    field.acroField.setValue(PDFString.of("Lady Ada Lovelace"));
    form.acroForm.dict.set(PDFName.of("NeedAppearances"), PDFBool.True);
  });

  const { bytes } = await runTool("redact", [input], NAME);

  expect(await readPageTexts(bytes)).toEqual(["Lady"]);
});

test("letters that overhang a match stay", async ({ runTool }) => {
  const { bytes } = await runTool(
    "redact",
    [await createLetter("a/Ada Lovelace/b")],
    NAME,
  );

  expect(await readPageTexts(bytes)).toEqual(["a/ /b"]);
});

test("a match that the user unticked in the review stays", async ({
  app,
  importFile,
  runTool,
}) => {
  const input = await createLetter("one a@example.com\ntwo b@example.com");
  const params = {
    target: { pattern: "email" },
    startPageIndex: 0,
    recognizedPageIndexes: [],
  };
  const { matches } = await app.engine.runQuery(
    findRedactionsQuery,
    await importFile(input),
    params,
  );

  const { bytes } = await runTool("redact", [input], {
    searchPatterns: ["email"],
    keptMatchKeys: [getMatchKey(matches[1])],
  });

  expect(await readPageTexts(bytes)).toEqual(["one two b@example.com"]);
});

test("the output keeps the input's password", async ({ runTool }) => {
  const input = await encryptPdf(
    await createLetter("Dear Ada Lovelace"),
    "abc12345",
  );

  const { bytes } = await runTool("redact", [input], NAME, {
    password: "abc12345",
  });

  await expect(readPageTexts(bytes)).rejects.toThrow("No password given");
  expect(await readPageTexts(bytes, "abc12345")).toEqual(["Dear"]);
});

test("a term that is nowhere fails with an error that does not quote it", async ({
  runTool,
}) => {
  const error = await runTool(
    "redact",
    [await createLetter("Hello")],
    NAME,
  ).catch((thrown) => thrown);

  expect(error.code).toBe("NO_MATCHES");
  expect(error.message + JSON.stringify(error.details)).not.toMatch(
    /lovelace/i,
  );
});
