import type { PdfDict } from "@libpdf/core";
import type { PageGeometry } from "@sheaf/common/geometry/pageTransform";
import type { Size } from "@sheaf/common/geometry/types";
import type { InputInfo } from "@sheaf/common/model/files";
import { parsePageSelection } from "@sheaf/common/pages/pageRanges";
import type { ToolDefinition } from "@sheaf/common/tools/ToolDefinition";
import { loadWithAppearances } from "../../pdf/annotations/loadWithAppearances";
import type { ObjectModel } from "../../pdf/objects/ObjectModel";
import { loadPdfObjects } from "../../pdf/objects/openPdfObjects";
import { readPageGeometry } from "../../pdf/objects/readPageGeometry";
import type { TaskContext } from "../../worker/TaskContext";

export interface LayoutPage {
  dict: PdfDict;
  /** The page's index in the input. */
  pageIndex: number;
  geometry: PageGeometry;
}

/** In a Job, `pdf` is the whole input. In a preview it is an excerpt of it. */
export interface LayoutRequest<Options> {
  pdf: ObjectModel;
  pages: LayoutPage[];
  /** The displayed size of every page of the input. */
  inputPageSizes: readonly Size[];
  input: InputInfo;
  options: Options;
  attachments: readonly InputInfo[];
  locale: string;
  context: TaskContext;
}

/** A change to pages, written once for both the output and its live preview. */
export interface PageLayout<Options = unknown> {
  tool: ToolDefinition<Options>;
  /** The result becomes the Job's report. */
  applyLayout(request: LayoutRequest<Options>): unknown;
  /** Whether the output must be rewritten. Otherwise a revision is appended. */
  removesObjects?: boolean;
  /** Whether annotations are drawn into the page content. */
  flattensAnnotations?: boolean;
}

export function readLayoutPages(
  pdf: ObjectModel,
  firstPageIndex = 0,
): LayoutPage[] {
  return pdf.getPages().map(({ dict }, index) => ({
    dict,
    pageIndex: firstPageIndex + index,
    geometry: readPageGeometry(pdf, dict),
  }));
}

export function getSelectedPages({
  pages,
  options,
  inputPageSizes,
}: LayoutRequest<{ pageRanges: string }>): LayoutPage[] {
  const pageIndexes = new Set(
    parsePageSelection(options.pageRanges, inputPageSizes.length),
  );
  return pages.filter(({ pageIndex }) => pageIndexes.has(pageIndex));
}

export function getLoader(layout: PageLayout): typeof loadPdfObjects {
  return layout.flattensAnnotations ? loadWithAppearances : loadPdfObjects;
}
