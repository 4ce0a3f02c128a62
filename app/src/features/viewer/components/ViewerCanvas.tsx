import { useCallback, useState, type ReactElement } from "react";
import { useStore } from "zustand";
import type { PageOverlay } from "../../../common/pageCanvas/CanvasPage";
import { PageCanvas } from "../../../common/pageCanvas/PageCanvas";
import { PageCounter } from "../../../common/pageCanvas/PageCounter";
import { usePageTouches } from "../hooks/usePageTouches";
import type { ViewerProps } from "../services/Viewer";
import { GoToPageDialog } from "../../../common/components/GoToPageDialog";
import { PageHighlights } from "./PageHighlights";
import { Scrubber } from "./Scrubber";
import { SelectionControls } from "./SelectionControls";
import { WebLinkDialog } from "./WebLinkDialog";

const MIN_SCRUBBED_PAGE_COUNT = 4;

interface ViewerCanvasProps extends ViewerProps {
  bottomInset: number;
  onBackgroundTap(): void;
}

export function ViewerCanvas({
  viewer,
  bottomInset,
  onBackgroundTap,
}: ViewerCanvasProps): ReactElement {
  const { file, canvas, search } = viewer;
  // The counter could cover a match, so the search bar names the page instead.
  const hasMatch = useStore(
    search.store,
    (state) => state.currentMatch !== null,
  );
  const [tappedUrl, setTappedUrl] = useState<string | null>(null);
  const [asksForPage, setAsksForPage] = useState(false);
  const touches = usePageTouches(viewer, {
    onWebLinkTap: setTappedUrl,
    onBackgroundTap,
  });
  const renderPageOverlay = useCallback(
    (overlay: PageOverlay) => <PageHighlights viewer={viewer} {...overlay} />,
    [viewer],
  );

  return (
    <PageCanvas
      canvas={canvas}
      file={file}
      insets={{ bottom: bottomInset }}
      renderPageOverlay={renderPageOverlay}
      {...touches}
    >
      {!hasMatch && (
        <PageCounter canvas={canvas} onPress={() => setAsksForPage(true)} />
      )}
      {canvas.pageSizes.length >= MIN_SCRUBBED_PAGE_COUNT && (
        <Scrubber canvas={canvas} />
      )}
      <SelectionControls viewer={viewer} />
      {asksForPage && (
        <GoToPageDialog
          pageCount={viewer.canvas.pageSizes.length}
          onSubmit={(pageIndex) => viewer.canvas.scrollToPage(pageIndex)}
          onClose={() => setAsksForPage(false)}
        />
      )}
      {tappedUrl !== null && (
        <WebLinkDialog url={tappedUrl} onClose={() => setTappedUrl(null)} />
      )}
    </PageCanvas>
  );
}
