import {
  csvToPdfTool,
  htmlToPdfTool,
  jsonToPdfTool,
  markdownToPdfTool,
  svgToPdfTool,
  textToPdfTool,
} from "@sheaf/common/tools/toPdf/printTools";
import {
  convertJson,
  convertText,
} from "../operations/toPdf/listing/listingOperations";
import { loadListingFont } from "../operations/toPdf/listing/writeListing";
import {
  convertCsv,
  convertHtml,
  convertMarkdown,
  convertSvg,
} from "../operations/toPdf/print/printOperations";
import { bindOperation } from "../worker/bindings";
import { serveWorker } from "../worker/serveWorker";

serveWorker(
  {
    ...bindOperation(textToPdfTool, convertText),
    ...bindOperation(jsonToPdfTool, convertJson),
    ...bindOperation(htmlToPdfTool, convertHtml),
    ...bindOperation(markdownToPdfTool, convertMarkdown),
    ...bindOperation(csvToPdfTool, convertCsv),
    ...bindOperation(svgToPdfTool, convertSvg),
  },
  loadListingFont,
);
