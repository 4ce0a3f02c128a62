import type { ToolError } from "@sheaf/common/errors/ToolError";
import type { Size } from "@sheaf/common/geometry/types";
import { parsePageSelection } from "@sheaf/common/pages/pageRanges";
import { previewLayoutQuery } from "@sheaf/common/queries/layoutQueries";
import { getPagesPerSheet } from "@sheaf/common/tools/layout/geometryTools";
import { useState } from "react";
import {
  useLivePreview,
  type WithUri,
} from "../../../common/previews/useLivePreview";
import { useJobLocale } from "../../jobs/hooks/useJobLocale";
import type { ToolViewProps } from "../../tools/ToolView";

interface LayoutPreview {
  image?: WithUri<Size>;
  error?: ToolError;
  retry(): void;
  /** Of the output. */
  pageIndex: number;
  pageCount: number;
  onChangePage(pageIndex: number): void;
}

/** Renders a page of the tool's output as its options change. A new page range turns to its first page. */
export function useLayoutPreview(
  { tool, file, form }: ToolViewProps,
  maxSidePixels: number,
): LayoutPreview {
  const locale = useJobLocale();
  const [shownPage, setShownPage] = useState({ pageIndex: 0, pageRanges: "" });
  const inputPageCount = file.pageCount ?? 1;
  const pageRanges = String(form.values.pageRanges ?? "");
  if (form.canRun && pageRanges !== shownPage.pageRanges)
    setShownPage({
      pageRanges,
      pageIndex: parsePageSelection(pageRanges, inputPageCount)[0] ?? 0,
    });

  const pageCount = Math.ceil(
    inputPageCount / getPagesPerSheet(tool.id, form.values),
  );
  const pageIndex = Math.min(shownPage.pageIndex, pageCount - 1);
  const { data, error, retry } = useLivePreview(
    previewLayoutQuery,
    file,
    {
      toolId: tool.id,
      options: form.canRun ? form.values : null,
      locale,
      pageIndex,
      maxSidePixels,
    },
    true,
    form.attachments,
  );
  return {
    image: data,
    error,
    retry,
    pageIndex,
    pageCount,
    onChangePage: (index) => setShownPage({ ...shownPage, pageIndex: index }),
  };
}
