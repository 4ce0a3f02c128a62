import {
  getPageTextQuery,
  getStyledPageTextQuery,
  searchTextQuery,
} from "@sheaf/common/queries/textQueries";
import { getOpenDocument } from "../pdf/PdfDocument";
import { readPageText, readStyledPageText } from "../pdf/text/readPageText";
import { bindQuery, type WorkerFunctions } from "../worker/bindings";
import { searchText } from "./searchText";

export const textQueries: WorkerFunctions = {
  ...bindQuery(getPageTextQuery, async (file, { pageIndex }, context) =>
    readPageText(await getOpenDocument(file, context), pageIndex),
  ),

  ...bindQuery(getStyledPageTextQuery, async (file, { pageIndex }, context) =>
    readStyledPageText(await getOpenDocument(file, context), pageIndex),
  ),

  ...bindQuery(searchTextQuery, searchText),
};
