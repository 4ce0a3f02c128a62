import { cropTool } from "@sheaf/common/tools/layout/geometryTools";
import { cropPages } from "../operations/crop/cropPages";
import { planCrops } from "../operations/crop/planCrops";
import { getPdfRuntime } from "../pdf/runtime";
import { bindOperation } from "../worker/bindings";
import { serveWorker } from "../worker/serveWorker";

serveWorker(
  { ...bindOperation(cropTool, cropPages), planCrops },
  getPdfRuntime,
);
