import {
  pdfToExcelTool,
  pdfToPowerPointTool,
  pdfToWordTool,
} from "@sheaf/common/tools/fromPdf/documentTools";
import { convertToExcel } from "../operations/fromPdf/sheets/convertToExcel";
import { convertToPowerPoint } from "../operations/fromPdf/slides/convertToPowerPoint";
import { convertToWord } from "../operations/fromPdf/word/convertToWord";
import { getPdfRuntime } from "../pdf/runtime";
import { bindOperation } from "../worker/bindings";
import { serveWorker } from "../worker/serveWorker";

serveWorker(
  {
    ...bindOperation(pdfToWordTool, convertToWord),
    ...bindOperation(pdfToExcelTool, convertToExcel),
    ...bindOperation(pdfToPowerPointTool, convertToPowerPoint),
  },
  getPdfRuntime,
);
