import { getTotalBytes } from "@sheaf/common/model/files";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../../app/ServicesContext";
import { Dialog } from "../../../common/components/Dialog";
import { ListRow } from "../../../common/components/ListRow";
import {
  joinCaption,
  useFormatters,
} from "../../../common/formatting/useFormatters";
import { useAsyncAction } from "../../../common/hooks/useAsyncAction";
import { showSnackbar } from "../../../common/snackbar/snackbarStore";
import {
  clearHistory,
  useHistoryStore,
} from "../../files/services/historyStore";

export function ClearHistoryRow(): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices();
  const { formatSize } = useFormatters();
  const outputs = useHistoryStore((state) => state.entries).flatMap(
    (entry) => entry.outputs,
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const count = outputs.length;

  const clearAction = useAsyncAction(async () => {
    setIsConfirming(false);
    await clearHistory(files);
    showSnackbar({ text: t("settings.historyCleared") });
  });

  return (
    <>
      <ListRow
        icon="history"
        title={t("settings.clearHistory")}
        value={
          count > 0
            ? joinCaption(
                t("common.fileCount", { count }),
                formatSize(getTotalBytes(outputs)),
              )
            : t("settings.empty")
        }
        onPress={count > 0 ? () => setIsConfirming(true) : undefined}
      />
      {isConfirming && (
        <Dialog
          title={t("settings.clearHistoryTitle")}
          message={t("settings.clearHistoryMessage", { count })}
          confirmButton={{
            variant: "destructive",
            label: t("common.delete"),
            onPress: clearAction.run,
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
