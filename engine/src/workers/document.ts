import { getPdfRuntime } from "../pdf/runtime";
import { documentQueries } from "../queries/documentQueries";
import { serveWorker } from "../worker/serveWorker";

serveWorker(
  {
    ...documentQueries,
  },
  getPdfRuntime,
);
