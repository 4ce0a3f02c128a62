import { getPdfRuntime } from "../pdf/runtime";
import { documentQueries } from "../queries/documentQueries";
import { imageQueries } from "../queries/imageQueries";
import { textQueries } from "../queries/textQueries";
import { serveWorker } from "../worker/serveWorker";

serveWorker(
  {
    ...documentQueries,
    ...textQueries,
    ...imageQueries,
  },
  getPdfRuntime,
);
