import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../../app/ServicesContext";
import { ActionSheet } from "../../../common/components/ActionSheet";
import { Header } from "../../../common/components/Header";
import { IconButton } from "../../../common/components/IconButton";
import { abbreviateFileName } from "../../../common/formatting/abbreviateFileName";
import { useFormatters } from "../../../common/formatting/useFormatters";
import { useAsyncAction } from "../../../common/hooks/useAsyncAction";
import { showSnackbar } from "../../../common/snackbar/snackbarStore";
import { saveToDevice } from "../../files/services/exportFiles";
import { useOpenTool } from "../hooks/useOpenTool";
import type { ViewerProps } from "../services/Viewer";
import { ContentsSheet } from "./ContentsSheet";
import { GoToPageDialog } from "../../../common/components/GoToPageDialog";

export function ViewerHeader({ viewer }: ViewerProps): ReactElement {
  const { t } = useTranslation();
  const { exporter } = useServices();
  const { describeFile } = useFormatters();
  const { file, search, player } = viewer;
  const openTool = useOpenTool(viewer);
  const [overlay, setOverlay] = useState<
    "contents" | "menu" | "goToPage" | null
  >(null);
  const closeOverlay = (): void => setOverlay(null);

  const saveAction = useAsyncAction(async () => {
    const fileName = await saveToDevice(exporter, file);
    showSnackbar({
      text: t("files.saved", {
        fileName: abbreviateFileName(fileName),
        count: 1,
      }),
    });
  });

  function openSearch(): void {
    player.pausePlayback();
    search.openSearch();
  }

  return (
    <Header isRaised title={file.name}>
      <IconButton
        icon="magnify"
        label={t("viewer.search.title")}
        onPress={openSearch}
      />
      <IconButton
        icon="format-list-bulleted"
        label={t("viewer.contents")}
        onPress={() => setOverlay("contents")}
      />
      <IconButton
        icon="dots-vertical"
        label={t("viewer.moreActions")}
        onPress={() => setOverlay("menu")}
      />
      <ContentsSheet
        viewer={viewer}
        isVisible={overlay === "contents"}
        onClose={closeOverlay}
      />
      <ActionSheet
        title={file.name}
        subtitle={describeFile(file)}
        isVisible={overlay === "menu"}
        onClose={closeOverlay}
        actions={[
          {
            icon: "book-arrow-right-outline",
            label: t("viewer.goToPage.title"),
            onPress: () => setOverlay("goToPage"),
          },
          {
            icon: "text-recognition",
            label: t("viewer.ocr.action"),
            onPress: () => openTool("ocr"),
          },
          {
            icon: "tray-arrow-down",
            label: t("files.save"),
            onPress: saveAction.run,
          },
        ]}
      />
      {overlay === "goToPage" && (
        <GoToPageDialog
          pageCount={viewer.canvas.pageSizes.length}
          onSubmit={(pageIndex) => viewer.canvas.scrollToPage(pageIndex)}
          onClose={closeOverlay}
        />
      )}
    </Header>
  );
}
