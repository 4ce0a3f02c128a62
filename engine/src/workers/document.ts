import { editorOperations } from "../operations/editor/saveEdits";
import { getPdfRuntime } from "../pdf/runtime";
import { documentQueries } from "../queries/documentQueries";
import { editorQueries } from "../queries/editorQueries";
import { formQueries } from "../queries/formQueries";
import { imageQueries } from "../queries/imageQueries";
import { privacyQueries } from "../queries/privacyQueries";
import { textQueries } from "../queries/textQueries";
import { viewerQueries } from "../queries/viewerQueries";
import { serveWorker } from "../worker/serveWorker";
import { layoutQueries } from "../queries/layoutQueries";
import { signatureQueries } from "../queries/signatureQueries";

serveWorker(
  {
    ...documentQueries,
    ...textQueries,
    ...privacyQueries,
    ...viewerQueries,
    ...imageQueries,
    ...layoutQueries,
    ...editorQueries,
    ...formQueries,
    ...signatureQueries,
    ...editorOperations,
  },
  getPdfRuntime,
);
