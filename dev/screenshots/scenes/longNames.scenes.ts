import { SAMPLES } from "../samples";
import { scene } from "../scene";

const FILE_WITH_SPACES = {
  ...SAMPLES.book,
  name: "Coastal navigation course notes for the spring term, with the corrections from March (final version).pdf",
};
const FILE_WITHOUT_SPACES = {
  ...SAMPLES.invoice,
  name: "Scan_20270108_093412_HarbourStreetLettings_Invoice_2041_signed_v2.pdf",
};

scene("Long file names", async ({ app, captureState }) => {
  await app.openTool("reverse-pages", FILE_WITH_SPACES);
  await app.getControl("tool.run").waitFor();
  await app.tapControl("tool.addFavorite");
  await captureState("long-name-tool");
  await app.runJob();
  await captureState("long-name-result");
  await app.tapControl("common.done");
  await app.openTool("merge", FILE_WITHOUT_SPACES, FILE_WITH_SPACES, {
    ...FILE_WITHOUT_SPACES,
    bytes: new Uint8Array(),
  });
  await app.getControl("tool.run").tap({ trial: true });
  await captureState("long-name-merge-error");
  await app.runJob();
  await app.phone.restartApp();
  await captureState("home-shortcuts");
  await app.tapControl("files.title", "tab");
  await captureState("long-name-files");
  await app.tapControl("files.moreActions");
  await captureState("long-name-menu");
  await app.dropLongTimers();
  await app.tapControl("common.delete");
  await captureState("long-name-deleted");
  await app.tapControl("common.undo");
  await app.tapControl("files.search");
  await app.fillField("files.search", "xylophone");
  await captureState("files-search-no-match");
});
