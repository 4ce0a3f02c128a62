import { parsePageSelection } from "@sheaf/common/pages/pageRanges";
import {
  extractPagesTool,
  organizeTool,
  removePagesTool,
  reversePagesTool,
  rotateTool,
  type ListedPage,
} from "@sheaf/common/tools/assembly/pageTools";
import type { ToolDefinition } from "@sheaf/common/tools/ToolDefinition";
import type { OutputPage } from "../../pdf/assembly/assemblePages";
import { createBlankPage } from "../../pdf/assembly/blankPage";
import { openSource } from "../../pdf/assembly/openSource";
import type { Source } from "../../pdf/assembly/Source";
import { bindOperation, type WorkerFunctions } from "../../worker/bindings";
import { writeAssembly } from "./writeAssembly";

/** Binds a tool whose output is a list of its one input's pages. */
function bindPageList<Options>(
  tool: ToolDefinition<Options>,
  listPages: (source: Source, options: Options) => OutputPage[],
  { keepsAttachments } = { keepsAttachments: true },
): WorkerFunctions {
  return bindOperation(tool, async ([input], options, context) => {
    const mainSource = await openSource(input, context);
    await writeAssembly(
      { pages: listPages(mainSource, options), mainSource, keepsAttachments },
      input.sizeBytes,
      context,
    );
  });
}

function toOutputPage(
  source: Source,
  { page: pageNumber, isBlank, degrees }: ListedPage,
): OutputPage {
  const page = source.getPage(pageNumber - 1);
  return { page: isBlank ? createBlankPage(page) : page, degrees };
}

export const pageOperations: WorkerFunctions = {
  ...bindPageList(
    organizeTool,
    (source, { pages }) =>
      pages?.map((page) => toOutputPage(source, page)) ??
      source.pages.map((page) => ({ page })),
  ),

  ...bindPageList(
    extractPagesTool,
    (source, { pageRanges }) =>
      parsePageSelection(pageRanges, source.pages.length).map((pageIndex) => ({
        page: source.getPage(pageIndex),
      })),
    { keepsAttachments: false },
  ),

  ...bindPageList(removePagesTool, ({ pages }, { pageRanges }) => {
    const removedIndexes = new Set(
      parsePageSelection(pageRanges, pages.length),
    );
    return pages
      .filter(({ index }) => !removedIndexes.has(index))
      .map((page) => ({ page }));
  }),

  ...bindPageList(
    rotateTool,
    ({ pages }, { degrees, pageRanges, pageDegrees }) => {
      if (pageDegrees)
        return pages.map((page) => ({
          page,
          degrees: pageDegrees[page.index],
        }));
      const rotatedIndexes = new Set(
        parsePageSelection(pageRanges, pages.length),
      );
      return pages.map((page) => ({
        page,
        degrees: rotatedIndexes.has(page.index) ? degrees : 0,
      }));
    },
  ),

  ...bindPageList(reversePagesTool, ({ pages }) =>
    pages.map((page) => ({ page })).reverse(),
  ),
};
