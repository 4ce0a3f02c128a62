import { editMetadataTool } from "@sheaf/common/tools/layout/editMetadataTool";
import { bindLayout } from "../operations/layout/bindLayout";
import { PAGE_LAYOUTS } from "../operations/layout/pageLayouts";
import { editMetadata } from "../operations/metadata/editMetadata";
import { loadFonts } from "../text/loadFonts";
import { bindOperation } from "../worker/bindings";
import { serveWorker } from "../worker/serveWorker";

function preloadStampResources(): Promise<unknown> {
  // The first formatted date loads the calendar data.
  new Date().toLocaleDateString();
  return Promise.all(
    [false, true].map((bold) => loadFonts({ fontFamily: "sans", bold }, "")),
  );
}

serveWorker(
  Object.assign(
    bindOperation(editMetadataTool, editMetadata),
    ...PAGE_LAYOUTS.map(bindLayout),
  ),
  preloadStampResources,
);
