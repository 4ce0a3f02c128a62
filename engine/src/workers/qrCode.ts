import { qrCodeTool } from "@sheaf/common/tools/utilities/utilityTools";
import { createQrCode } from "../operations/createQrCode";
import { bindOperation } from "../worker/bindings";
import { serveWorker } from "../worker/serveWorker";

serveWorker(bindOperation(qrCodeTool, createQrCode));
