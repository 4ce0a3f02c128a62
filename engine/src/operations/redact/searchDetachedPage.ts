import type { SearchMatch } from "@sheaf/common/queries/textQueries";
import type { TextFinder } from "@sheaf/common/text/findText";
import type { ObjectModel } from "../../pdf/objects/ObjectModel";
import {
  createExcerpt,
  type SourcePage,
} from "../../pdf/removal/createExcerpt";
import { SearchIndex } from "../../pdf/text/SearchIndex";
import { withDocument } from "../../pdf/withDocument";

/** Searches a page that is not in the page tree. */
export function searchDetachedPage(
  pdf: ObjectModel,
  page: SourcePage,
  findRanges: TextFinder,
): Promise<SearchMatch[]> {
  return withDocument(createExcerpt(pdf, [page]).bytes, null, (document) => {
    const index = new SearchIndex(document, { includesCroppedText: true });
    return index.searchPage(0, findRanges).matches;
  });
}
