import { compressTool } from "@sheaf/common/tools/privacy/compressTool";
import { hiddenDataTool } from "@sheaf/common/tools/privacy/hiddenDataTool";
import {
  protectTool,
  unlockTool,
} from "@sheaf/common/tools/privacy/passwordTools";
import { webOptimizeTool } from "@sheaf/common/tools/privacy/privacyTools";
import { redactTool } from "@sheaf/common/tools/privacy/redactTool";
import { repairTool } from "@sheaf/common/tools/privacy/repairTool";
import { compressFile } from "../operations/compress/compressFile";
import { removeHiddenData } from "../operations/hiddenData/removeHiddenData";
import { linearizeFile } from "../operations/linearizeFile";
import { protectFile, unlockFile } from "../operations/passwords";
import { redactFile } from "../operations/redact/redactFile";
import { repairFile } from "../operations/repair/repairFile";
import { getPdfRuntime } from "../pdf/runtime";
import { bindOperation } from "../worker/bindings";
import { serveWorker } from "../worker/serveWorker";

serveWorker(
  {
    ...bindOperation(compressTool, compressFile),
    ...bindOperation(redactTool, redactFile),
    ...bindOperation(hiddenDataTool, removeHiddenData),
    ...bindOperation(protectTool, protectFile),
    ...bindOperation(unlockTool, unlockFile),
    ...bindOperation(repairTool, repairFile),
    ...bindOperation(webOptimizeTool, linearizeFile),
  },
  getPdfRuntime,
);
