import { createSignaturePhoto } from "../../../tests/support/createSignaturePhoto";
import { openSignaturePad, typeSignature } from "../editorSteps";
import { holdEngineRequests } from "../holdEngineRequests";
import { SAMPLES } from "../samples";
import { scene } from "../scene";

/** By tool id: the query that its screen waits for when it opens. */
const OPENING_QUERY_NAMES = {
  view: "getPageSizes",
  edit: "renderPage",
  organize: "renderPage",
  crop: "renderPage",
  watermark: "previewLayout",
  "edit-metadata": "getMetadata",
  "remove-hidden-data": "findHiddenData",
};

for (const [toolId, queryName] of Object.entries(OPENING_QUERY_NAMES))
  scene(`Opening ${toolId}`, ({ app, captureRequestStates }) =>
    captureRequestStates(toolId, queryName, () =>
      app.openTool(toolId, SAMPLES.book),
    ),
  );

scene("Loading a comparison", ({ app, captureRequestStates }) =>
  captureRequestStates("compare", "compareFiles", () =>
    app.openTool("compare", SAMPLES.invoice, SAMPLES.application),
  ),
);

scene("Loading the parts of a split", async ({ app, captureRequestStates }) => {
  await app.openTool("split", SAMPLES.book);
  await captureRequestStates("split", "planSplit", () =>
    app.tapControl("tools.split.fields.mode.choices.size", "radio"),
  );
});

scene("Loading bookmarks", async ({ app, captureRequestStates }) => {
  await app.openDocument("view", SAMPLES.book);
  await captureRequestStates("viewer-bookmarks", "getBookmarks", () =>
    app.tapControl("viewer.contents"),
  );
});

scene("Loading search results", async ({ app, captureRequestStates }) => {
  await app.openDocument("view", SAMPLES.book);
  await app.tapControl("viewer.search.title");
  await app.getControl("viewer.search.field", "searchbox").waitFor();
  await captureRequestStates("viewer-search", "searchText", () =>
    app.fillField("viewer.search.field", "tide"),
  );
});

scene("Loading matches to redact", async ({ app, captureRequestStates }) => {
  await app.openTool("redact", SAMPLES.application);
  await app.waitForText("privacy.redact.patterns.email");
  await captureRequestStates("redact-matches", "findRedactions", () =>
    app.fillField("privacy.redact.searchField", "Marta Lindqvist"),
  );
});

scene(
  "Recognizing a scan to redact",
  async ({ app, page, captureLoadingState }) => {
    await holdEngineRequests(page, "recognizeScans");
    await app.openTool("redact", SAMPLES.scan);
    await app.tapControl("privacy.redact.scans.recognize");
    await app.waitForText("privacy.redact.scans.progress");
    await captureLoadingState("redact-scan-loading");
  },
);

scene("Loading signatures", async ({ app, captureRequestStates }) => {
  await app.openDocument("edit", SAMPLES.application);
  await openSignaturePad(app);
  await captureRequestStates("sign-type", "typeSignature", () =>
    typeSignature(app),
  );
  await app.tapControl("signatures.kinds.uploaded.action", "radio");
  await captureRequestStates("sign-trace", "traceSignature", () =>
    app.pickFiles("signatures.sources.photos", createSignaturePhoto()),
  );
});
