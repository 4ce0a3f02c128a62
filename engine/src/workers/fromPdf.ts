import {
  extractTextTool,
  pdfToCsvTool,
  pdfToHtmlTool,
  pdfToJsonTool,
  pdfToMarkdownTool,
  pdfToTextTool,
  pdfToXmlTool,
} from "@sheaf/common/tools/fromPdf/documentTools";
import {
  pdfToBase64Tool,
  pdfToJpgTool,
  pdfToPngTool,
  pdfToWebpTool,
} from "@sheaf/common/tools/fromPdf/fromPdfTools";
import { convertToBase64 } from "../operations/fromPdf/pdfToBase64";
import { convertToImages } from "../operations/fromPdf/pdfToImages";
import { convertToCsv } from "../operations/fromPdf/sheets/convertToCsv";
import { convertToText } from "../operations/fromPdf/text/convertToText";
import { getPdfRuntime } from "../pdf/runtime";
import { bindOperation } from "../worker/bindings";
import { serveWorker } from "../worker/serveWorker";

serveWorker(
  {
    ...bindOperation(pdfToTextTool, (...job) => convertToText("txt", ...job)),
    ...bindOperation(extractTextTool, (...job) => convertToText("txt", ...job)),
    ...bindOperation(pdfToHtmlTool, (...job) => convertToText("html", ...job)),
    ...bindOperation(pdfToMarkdownTool, (...job) =>
      convertToText("md", ...job),
    ),
    ...bindOperation(pdfToJsonTool, (...job) => convertToText("json", ...job)),
    ...bindOperation(pdfToXmlTool, (...job) => convertToText("xml", ...job)),
    ...bindOperation(pdfToJpgTool, (...job) => convertToImages("jpg", ...job)),
    ...bindOperation(pdfToPngTool, (...job) => convertToImages("png", ...job)),
    ...bindOperation(pdfToWebpTool, (...job) =>
      convertToImages("webp", ...job),
    ),
    ...bindOperation(pdfToCsvTool, convertToCsv),
    ...bindOperation(pdfToBase64Tool, convertToBase64),
  },
  getPdfRuntime,
);
