import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useServices } from "../../../app/ServicesContext";
import {
  Toolbar,
  type ToolbarAction,
} from "../../../common/components/Toolbar";
import { useAsyncAction } from "../../../common/hooks/useAsyncAction";
import { ToolPickerSheet } from "../../tools/components/ToolPickerSheet";
import { useOpenTool } from "../hooks/useOpenTool";
import type { ViewerProps } from "../services/Viewer";
import { FloatingCard } from "./FloatingCard";

export function ActionBar({ viewer }: ViewerProps): ReactElement {
  const { t } = useTranslation();
  const { exporter } = useServices();
  const { file, canvas, player } = viewer;
  const openTool = useOpenTool(viewer);
  const shareAction = useAsyncAction(() => exporter.shareFile(file));
  const [showsTools, setShowsTools] = useState(false);

  const actions: ToolbarAction[] = [
    {
      icon: "headphones",
      label: t("viewer.listen.title"),
      onPress: () =>
        player.playFromPage(canvas.store.getState().currentPageIndex),
    },
    {
      icon: "pencil-outline",
      label: t("viewer.edit"),
      onPress: () => openTool("edit"),
    },
    {
      icon: "signature-freehand",
      label: t("viewer.sign"),
      onPress: () => openTool("sign"),
    },
    {
      icon: "share-variant-outline",
      label: t("common.share"),
      onPress: shareAction.run,
    },
    {
      icon: "view-grid-outline",
      label: t("viewer.tools"),
      onPress: () => setShowsTools(true),
    },
  ];

  return (
    <FloatingCard>
      <Toolbar actions={actions} style={styles.toolbar} />
      <ToolPickerSheet
        source={file}
        mimeType={file.mimeType}
        isVisible={showsTools}
        onClose={() => setShowsTools(false)}
      />
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  toolbar: { marginHorizontal: 8, marginVertical: 5 },
});
