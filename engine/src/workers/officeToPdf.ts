import {
  excelToPdfTool,
  wordToPdfTool,
} from "@sheaf/common/tools/toPdf/officeTools";
import {
  convertExcel,
  convertWord,
} from "../operations/toPdf/office/officeOperations";
import { bindOperation } from "../worker/bindings";
import { serveWorker } from "../worker/serveWorker";

serveWorker({
  ...bindOperation(wordToPdfTool, convertWord),
  ...bindOperation(excelToPdfTool, convertExcel),
});
