import { getPdfRuntime } from "../pdf/runtime";
import { documentQueries } from "../queries/documentQueries";
import { imageQueries } from "../queries/imageQueries";
import { serveWorker } from "../worker/serveWorker";

serveWorker(
  {
    ...documentQueries,
    ...imageQueries,
  },
  getPdfRuntime,
);
