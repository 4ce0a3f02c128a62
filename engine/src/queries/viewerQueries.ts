import {
  getBookmarksQuery,
  getPageLinksQuery,
  getSpeechPageQuery,
} from "@sheaf/common/queries/viewerQueries";
import { readBookmarks } from "../pdf/navigation/readBookmarks";
import { readPageLinks } from "../pdf/navigation/readPageLinks";
import { getOpenDocument } from "../pdf/PdfDocument";
import { SpeechReader } from "../speech/SpeechReader";
import { bindQuery, type WorkerFunctions } from "../worker/bindings";
import { cachePerFile } from "../worker/fileCache";

const getSpeechReader = cachePerFile(
  async (file, context) =>
    new SpeechReader(await getOpenDocument(file, context)),
);

export const viewerQueries: WorkerFunctions = {
  ...bindQuery(getBookmarksQuery, async (file, _params, context) =>
    readBookmarks(await getOpenDocument(file, context)),
  ),

  ...bindQuery(getPageLinksQuery, async (file, { pageIndex }, context) =>
    readPageLinks(await getOpenDocument(file, context), pageIndex),
  ),

  ...bindQuery(getSpeechPageQuery, async (file, { pageIndex }, context) =>
    (await getSpeechReader(file, context)).readPage(pageIndex),
  ),
};
