import { EDGE_POSITIONS } from "@sheaf/common/layout/positions";
import { fillTemplate, formatNumeral } from "@sheaf/common/layout/templates";
import { splitFileName } from "@sheaf/common/model/fileNames";
import { parsePageSelection } from "@sheaf/common/pages/pageRanges";
import {
  headerFooterTool,
  pageNumbersTool,
  type HeaderFooterOptions,
  type PageNumbersOptions,
} from "@sheaf/common/tools/layout/stampTools";
import type { PageLayout } from "../PageLayout";
import { writeMarginTexts } from "./writeMarginTexts";

export const pageNumbersLayout: PageLayout<PageNumbersOptions> = {
  tool: pageNumbersTool,
  applyLayout(request) {
    const { pageRanges, startNumber, numeralStyle, position, template } =
      request.options;
    const pageIndexes = parsePageSelection(
      pageRanges,
      request.inputPageSizes.length,
    );
    const firstPageIndex = Math.min(...pageIndexes);
    // As in a book, a skipped page between two numbered ones is counted.
    const formatPageNumber = (pageIndex: number): string =>
      formatNumeral(startNumber + pageIndex - firstPageIndex, numeralStyle);
    const total = formatPageNumber(Math.max(...pageIndexes));
    return writeMarginTexts(request, (pageIndex) => ({
      [position]: fillTemplate(template, {
        page: formatPageNumber(pageIndex),
        total,
      }),
    }));
  },
};

export const headerFooterLayout: PageLayout<HeaderFooterOptions> = {
  tool: headerFooterTool,
  applyLayout(request) {
    const { options, input, inputPageSizes, locale } = request;
    const fileValues = {
      total: String(inputPageSizes.length),
      date: new Date().toLocaleDateString(locale, { dateStyle: "medium" }),
      file: splitFileName(input.name).baseName.normalize(),
    };
    return writeMarginTexts(request, (pageIndex) => {
      const values = { ...fileValues, page: String(pageIndex + 1) };
      return Object.fromEntries(
        EDGE_POSITIONS.map((position) => [
          position,
          fillTemplate(options[position], values),
        ]),
      );
    });
  },
};
