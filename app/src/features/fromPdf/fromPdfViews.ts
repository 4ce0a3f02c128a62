import type { ToolViews } from "../tools/ToolView";
import { ExtractionNotices } from "./components/ExtractionNotices";
import { TableResult } from "./components/TableResult";
import { TextResult } from "./components/TextResult";

export const fromPdfViews: ToolViews = {
  "pdf-to-word": { ResultDetails: ExtractionNotices },
  "pdf-to-powerpoint": { ResultDetails: ExtractionNotices },
  "pdf-to-html": { ResultDetails: ExtractionNotices },
  "pdf-to-excel": { ResultDetails: TableResult },
  "pdf-to-csv": { ResultDetails: TableResult },
  "pdf-to-text": { ResultDetails: TextResult },
  "extract-text": { ResultDetails: TextResult },
  "pdf-to-markdown": { ResultDetails: TextResult },
  "pdf-to-json": { ResultDetails: TextResult },
  "pdf-to-xml": { ResultDetails: TextResult },
  "pdf-to-base64": { ResultDetails: TextResult },
};
