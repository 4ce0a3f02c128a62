import {
  getBookmarksQuery,
  getPageLinksQuery,
} from "@sheaf/common/queries/viewerQueries";
import { createGuidePdf } from "../support/createGuidePdf";
import { createPdf } from "../support/createPdf";
import { expect, test } from "../support/engineTest";

const destination = { pageIndex: 8, y: 292 };

async function readLinks({ app, importFile }, pdf) {
  return app.engine.runQuery(getPageLinksQuery, await importFile(await pdf), {
    pageIndex: 0,
  });
}

test("an outline with a cycle lists each bookmark once", async ({
  app,
  importFile,
}) => {
  const file = await importFile(
    await createGuidePdf({ isOutlineCyclic: true }),
  );

  expect(await app.engine.runQuery(getBookmarksQuery, file, null)).toEqual([
    { title: "Équinoxes", depth: 0, destination },
  ]);
});

test("links have displayed rectangles and their targets", async ({
  app,
  importFile,
}) => {
  expect(await readLinks({ app, importFile }, createGuidePdf())).toEqual([
    { rect: { x: 100, y: 172, w: 100, h: 20 }, destination },
    {
      rect: { x: 100, y: 272, w: 100, h: 20 },
      url: "https://example.com/tides",
    },
  ]);
});

test("a link to a local file is dropped", async ({ app, importFile }) => {
  const links = await readLinks(
    { app, importFile },
    createGuidePdf({ url: "file:///notes.txt" }),
  );

  expect(links.filter((link) => "url" in link)).toEqual([]);
});

test("a user name cannot disguise a link's host", async ({
  app,
  importFile,
}) => {
  const links = await readLinks(
    { app, importFile },
    createGuidePdf({ url: "https://bank.example@other.example/" }),
  );

  expect(links[1].url).toBe("https://other.example/");
});

test("an address in plain text is a link", async ({ app, importFile }) => {
  const pdf = createPdf((document, font) =>
    document
      .addPage()
      .drawText("See https://example.com/a for more.", { x: 50, y: 500, font }),
  );

  expect(await readLinks({ app, importFile }, pdf)).toMatchObject([
    { url: "https://example.com/a" },
  ]);
});
