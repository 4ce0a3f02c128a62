import type { ToolViews } from "../tools/ToolView";
import { ConversionNotes } from "./components/ConversionNotes";
import { PhotoLayoutForm } from "./components/PhotoLayoutForm";
import { ScanScreen } from "./scan/ScanScreen";

const photoView = { Form: PhotoLayoutForm };
const documentView = { ResultDetails: ConversionNotes };

export const toPdfViews: ToolViews = {
  "jpg-to-pdf": photoView,
  "png-to-pdf": photoView,
  "webp-to-pdf": photoView,
  "heic-to-pdf": photoView,
  "camera-to-pdf": { Screen: ScanScreen },
  "word-to-pdf": documentView,
  "excel-to-pdf": documentView,
  "html-to-pdf": documentView,
  "markdown-to-pdf": documentView,
  "svg-to-pdf": documentView,
};
