import { getMetadataQuery } from "@sheaf/common/queries/layoutQueries";
import { setEntries } from "../support/createLinkedPdf";
import { dumpPdfObjects } from "../support/dumpPdfObjects";
import { expect, test } from "../support/engineTest";
import { createSinglePagePdf } from "../support/layoutFixtures";
import { openPdf } from "../support/readPdf";

const XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/">
  <rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
    <rdf:Description xmlns:pdf="http://ns.adobe.com/pdf/1.3/" pdf:Keywords="tides"/>
    <rdf:Description xmlns:dc="http://purl.org/dc/elements/1.1/">
      <dc:creator><rdf:Seq><rdf:li>Olga Old</rdf:li></rdf:Seq></dc:creator>
      <dc:format>application/pdf</dc:format>
    </rdf:Description>
  </rdf:RDF>
</x:xmpmeta>`;

function createDescribedPdf(xmp = XMP) {
  return createSinglePagePdf((_page, document) => {
    document.setTitle("Old title");
    document.setAuthor("Olga Old");
    const stream = document.context.stream(xmp, {
      Type: "Metadata",
      Subtype: "XML",
    });
    setEntries(document.catalog, {
      Metadata: document.context.register(stream),
    });
  });
}

async function readMetadata(bytes) {
  const { info, metadata } = await (await openPdf(bytes)).getMetadata();
  return { info, xmp: Object.fromEntries(metadata) };
}

test("the form is prefilled from the Info dictionary and from XMP", async ({
  app,
  importFile,
}) => {
  const file = await importFile(await createDescribedPdf());

  expect(await app.engine.runQuery(getMetadataQuery, file, null)).toMatchObject(
    { title: "Old title", keywords: "tides", subject: "" },
  );
});

test("a new title is the same in both copies, and other properties stay", async ({
  runTool,
}) => {
  const title = "Příloha č. 1 <b> & 報告";

  const { bytes } = await runTool(
    "edit-metadata",
    [await createDescribedPdf()],
    { title },
  );

  expect(await readMetadata(bytes)).toMatchObject({
    info: { Title: title, Author: "Olga Old", Keywords: "tides" },
    xmp: {
      "dc:title": title,
      "dc:creator": ["Olga Old"],
      "pdf:keywords": "tides",
      "dc:format": "application/pdf",
    },
  });
});

test("a cleared author leaves the file", async ({ runTool }) => {
  const { bytes } = await runTool(
    "edit-metadata",
    [await createDescribedPdf()],
    { author: "" },
  );

  expect(await dumpPdfObjects(bytes)).not.toMatch(/Olga|Author/);
});

test("malformed XMP is replaced", async ({ runTool }) => {
  const { bytes } = await runTool(
    "edit-metadata",
    [await createDescribedPdf(XMP.slice(0, 300))],
    { title: "New" },
  );

  expect((await readMetadata(bytes)).xmp["dc:title"]).toBe("New");
});
