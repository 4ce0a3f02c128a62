import { compareQuery } from "@sheaf/common/queries/layoutQueries";
import { compareTool } from "@sheaf/common/tools/layout/compareTool";
import {
  answerCompareQuery,
  writeComparisonReport,
} from "../operations/compare/compareFiles";
import { getPdfRuntime } from "../pdf/runtime";
import { bindOperation, bindQuery } from "../worker/bindings";
import { serveWorker } from "../worker/serveWorker";

serveWorker(
  {
    ...bindOperation(compareTool, writeComparisonReport),
    ...bindQuery(compareQuery, answerCompareQuery),
  },
  getPdfRuntime,
);
