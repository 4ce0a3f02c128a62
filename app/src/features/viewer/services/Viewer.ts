import type { InputFile } from "@sheaf/common/model/files";
import {
  indexTextQuery,
  searchTextQuery,
} from "@sheaf/common/queries/textQueries";
import {
  getSpeechPageQuery,
  type Destination,
} from "@sheaf/common/queries/viewerQueries";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { AppServices } from "../../../app/ServicesContext";
import type { PageCanvasController } from "../../../common/pageCanvas/PageCanvasController";
import { useSettingsStore } from "../../settings/services/settingsStore";
import { DocumentSearch } from "./DocumentSearch";
import { SpeechPlayer } from "./SpeechPlayer";
import type { TextSelection } from "./TextSelection";

/** One open document. It is passed as a prop, because a context does not reach a sheet. */
export interface Viewer {
  file: InputFile;
  canvas: PageCanvasController;
  search: DocumentSearch;
  player: SpeechPlayer;
  selectionStore: StoreApi<{ selection: TextSelection | null }>;
}

export interface ViewerProps {
  viewer: Viewer;
}

export function createViewer(
  { engine, speech }: AppServices,
  file: InputFile,
  canvas: PageCanvasController,
): Viewer {
  const pageCount = canvas.pageSizes.length;
  return {
    file,
    canvas,
    search: new DocumentSearch({
      pageCount,
      getCurrentPageIndex: () => canvas.store.getState().currentPageIndex,
      indexPages: (startPageIndex, signal) =>
        engine.runQuery(indexTextQuery, file, { startPageIndex }, { signal }),
      searchPages: (params) => engine.runQuery(searchTextQuery, file, params),
    }),
    player: new SpeechPlayer({
      speech,
      pageCount,
      loadPage: (pageIndex) =>
        engine.runQuery(getSpeechPageQuery, file, { pageIndex }),
      getRate: () => useSettingsStore.getState().ttsRate,
    }),
    selectionStore: createStore<{ selection: TextSelection | null }>(() => ({
      selection: null,
    })),
  };
}

export function scrollToDestination(
  canvas: PageCanvasController,
  { pageIndex, y }: Destination,
): void {
  if (y === 0) canvas.scrollToPage(pageIndex);
  // A rectangle that cannot fit is revealed from its top.
  else canvas.revealRect(pageIndex, { x: 0, y, w: 0, h: Infinity });
}
