import { getTotalBytes } from "@sheaf/common/model/files";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../../app/navigation/routes";
import { useServices } from "../../../app/ServicesContext";
import {
  ActionSheet,
  type SheetAction,
} from "../../../common/components/ActionSheet";
import { FileRow } from "../../../common/components/FileRow";
import { IconButton } from "../../../common/components/IconButton";
import { abbreviateFileName } from "../../../common/formatting/abbreviateFileName";
import {
  joinCaption,
  useFormatters,
} from "../../../common/formatting/useFormatters";
import { showSnackbar } from "../../../common/snackbar/snackbarStore";
import { useToolStrings } from "../../tools/hooks/useToolStrings";
import { getGroupName } from "../services/exportFiles";
import { eraseEntry, type HistoryEntry } from "../services/historyRecords";
import { hideHistoryEntry, showHistoryEntry } from "../services/historyStore";
import { OutputMenu } from "./OutputMenu";
import { OutputThumbnail } from "./OutputThumbnail";
import { SwipeToDelete } from "./SwipeToDelete";

export function HistoryRow({ entry }: { entry: HistoryEntry }): ReactElement {
  const { t, i18n } = useTranslation();
  const { files } = useServices();
  const navigation = useAppNavigation();
  const { formatSize } = useFormatters();
  const toolName = useToolStrings()(entry.toolId).name;
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  const { outputs } = entry;
  const isGroup = outputs.length > 1;
  const name = isGroup
    ? joinCaption(
        getGroupName(outputs),
        t("common.fileCount", { count: outputs.length }),
      )
    : outputs[0].name;
  const time = new Date(entry.createdAt).toLocaleTimeString(i18n.language, {
    hour: "numeric",
    minute: "2-digit",
  });
  const openResult = (): void =>
    navigation.navigate("Result", { entryId: entry.id });

  function deleteEntry(): void {
    const restoreEntry = (): void => showHistoryEntry(entry);
    hideHistoryEntry(entry.id);
    showSnackbar({
      text: t("files.deleted", { fileName: abbreviateFileName(name) }),
      action: { label: t("common.undo"), onPress: restoreEntry },
      onExpire: () => void eraseEntry(files, entry.id).catch(restoreEntry),
    });
  }

  const menuControls = {
    isVisible: isMenuVisible,
    onClose: () => setIsMenuVisible(false),
  };
  const deleteAction: SheetAction = {
    icon: "trash-can-outline",
    label: t("common.delete"),
    isDestructive: true,
    onPress: deleteEntry,
  };
  return (
    <SwipeToDelete onDelete={deleteEntry}>
      <FileRow
        name={name}
        caption={joinCaption(
          toolName,
          time,
          formatSize(getTotalBytes(outputs)),
        )}
        thumbnail={<OutputThumbnail output={outputs[0]} />}
        onPress={openResult}
      >
        <IconButton
          icon="dots-vertical"
          color="textSecondary"
          label={t("files.moreActions", { fileName: name })}
          onPress={() => setIsMenuVisible(true)}
        />
      </FileRow>
      {isGroup ? (
        <ActionSheet
          title={name}
          actions={[
            {
              icon: "folder-open-outline",
              label: t("common.open"),
              onPress: openResult,
            },
            deleteAction,
          ]}
          {...menuControls}
        />
      ) : (
        <OutputMenu
          output={outputs[0]}
          extraActions={[deleteAction]}
          {...menuControls}
        />
      )}
    </SwipeToDelete>
  );
}
