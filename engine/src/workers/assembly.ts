import { addPagesTool } from "@sheaf/common/tools/assembly/addPagesTool";
import { mergeTool } from "@sheaf/common/tools/assembly/mergeTool";
import {
  planSplitQuery,
  splitTool,
} from "@sheaf/common/tools/assembly/splitTool";
import { addPages } from "../operations/assembly/addPages";
import { mergeFiles } from "../operations/assembly/merge";
import { pageOperations } from "../operations/assembly/pageOperations";
import { planParts, splitFile } from "../operations/assembly/split";
import { openSource } from "../pdf/assembly/openSource";
import { bindOperation, bindQuery } from "../worker/bindings";
import { serveWorker } from "../worker/serveWorker";

serveWorker({
  ...bindOperation(mergeTool, mergeFiles),
  ...bindOperation(splitTool, splitFile),
  ...bindOperation(addPagesTool, addPages),
  ...pageOperations,
  ...bindQuery(planSplitQuery, async (file, options, context) =>
    planParts(await openSource(file, context), options),
  ),
});
