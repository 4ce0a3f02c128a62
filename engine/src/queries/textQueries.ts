import {
  getPageTextQuery,
  getRangeRectsQuery,
  indexTextQuery,
  searchTextQuery,
} from "@sheaf/common/queries/textQueries";
import { getRangeRects } from "@sheaf/common/text/textBoxes";
import { getOpenDocument } from "../pdf/PdfDocument";
import { readPageText } from "../pdf/text/readPageText";
import { bindQuery, type WorkerFunctions } from "../worker/bindings";
import { indexText } from "./indexText";
import { searchText } from "./searchText";

export const textQueries: WorkerFunctions = {
  ...bindQuery(getPageTextQuery, async (file, { pageIndex }, context) =>
    readPageText(await getOpenDocument(file, context), pageIndex),
  ),

  ...bindQuery(
    getRangeRectsQuery,
    async (file, { pageIndex, ranges }, context) => {
      const pageText = readPageText(
        await getOpenDocument(file, context),
        pageIndex,
      );
      return ranges.map((range) => getRangeRects(pageText, range));
    },
  ),
  ...bindQuery(searchTextQuery, searchText),
  ...bindQuery(indexTextQuery, indexText),
};
