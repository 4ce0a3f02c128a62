import { ocrTool } from "@sheaf/common/tools/reading/readingTools";
import { makeSearchable } from "../operations/ocr/makeSearchable";
import { getPdfRuntime } from "../pdf/runtime";
import { bindOperation } from "../worker/bindings";
import { serveWorker } from "../worker/serveWorker";

serveWorker(bindOperation(ocrTool, makeSearchable), getPdfRuntime);
