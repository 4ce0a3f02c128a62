import type { Destination } from "@sheaf/common/queries/viewerQueries";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SegmentedControl } from "../../../common/components/SegmentedControl";
import { Sheet, type SheetControls } from "../../../common/components/Sheet";
import { scrollToDestination, type ViewerProps } from "../services/Viewer";
import { BookmarkList } from "./BookmarkList";
import { ThumbnailGrid } from "./ThumbnailGrid";

const TABS = ["bookmarks", "pages"] as const;

export function ContentsSheet({
  viewer,
  ...controls
}: ViewerProps & SheetControls): ReactElement {
  const { t } = useTranslation();
  const { hasOutline } = viewer.file;
  const [tab, setTab] = useState<(typeof TABS)[number]>(
    hasOutline ? "bookmarks" : "pages",
  );
  const List = tab === "bookmarks" ? BookmarkList : ThumbnailGrid;

  function selectDestination(destination: Destination): void {
    controls.onClose();
    scrollToDestination(viewer.canvas, destination);
  }

  return (
    <Sheet
      isScrollable={false}
      title={t(hasOutline ? "viewer.contents" : "viewer.pages")}
      {...controls}
    >
      {hasOutline && (
        <SegmentedControl
          label={t("viewer.contents")}
          choices={TABS.map((value) => ({
            value,
            label: t(`viewer.${value}`),
          }))}
          value={tab}
          onChange={setTab}
        />
      )}
      <List viewer={viewer} onSelect={selectDestination} />
    </Sheet>
  );
}
