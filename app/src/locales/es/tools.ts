import type { ToolStringsById } from "../ToolStrings";
import { editorTools } from "./tools/editor";
import { assemblyTools } from "./tools/assembly";
import { privacyTools } from "./tools/privacy";
import { readingTools } from "./tools/reading";
import { toPdfTools } from "./tools/toPdf";
import { layoutTools } from "./tools/layout";
import { utilityTools } from "./tools/utilities";
import { fromPdfTools } from "./tools/fromPdf";
import { imageTools } from "./tools/images";

export const tools: ToolStringsById = {
  ...editorTools,
  ...assemblyTools,
  ...privacyTools,
  ...readingTools,
  ...toPdfTools,
  ...fromPdfTools,
  ...imageTools,
  ...layoutTools,
  ...utilityTools,
};
