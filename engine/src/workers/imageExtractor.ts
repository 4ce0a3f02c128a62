import { extractImagesTool } from "@sheaf/common/tools/fromPdf/fromPdfTools";
import { extractImages } from "../operations/fromPdf/extractImages";
import { getPdfRuntime } from "../pdf/runtime";
import { bindOperation } from "../worker/bindings";
import { serveWorker } from "../worker/serveWorker";

// The PDF parser that this operation needs would double the size of the fromPdf bundle.
serveWorker(bindOperation(extractImagesTool, extractImages), getPdfRuntime);
