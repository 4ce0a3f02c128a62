import { editorOperations } from "../operations/editor/saveEdits";
import { getPdfRuntime } from "../pdf/runtime";
import { documentQueries } from "../queries/documentQueries";
import { editorQueries } from "../queries/editorQueries";
import { imageQueries } from "../queries/imageQueries";
import { textQueries } from "../queries/textQueries";
import { serveWorker } from "../worker/serveWorker";
import { layoutQueries } from "../queries/layoutQueries";

serveWorker(
  {
    ...documentQueries,
    ...textQueries,
    ...imageQueries,
    ...layoutQueries,
    ...editorQueries,
    ...editorOperations,
  },
  getPdfRuntime,
);
