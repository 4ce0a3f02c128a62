import { sanitizeBaseName, splitFileName } from "@sheaf/common/model/fileNames";
import type { OutputFile } from "@sheaf/common/model/OutputFile";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useServices } from "../../../app/ServicesContext";
import { AppText } from "../../../common/components/AppText";
import { PromptDialog } from "../../../common/components/PromptDialog";
import { useAsyncAction } from "../../../common/hooks/useAsyncAction";
import { renameOutput } from "../services/historyStore";

export function RenameDialog({
  output,
  onClose,
}: {
  output: OutputFile;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices();
  const { baseName, extension } = splitFileName(output.name);

  const renameAction = useAsyncAction(async (text: string) => {
    const typed = splitFileName(text.trim());
    const repeatsExtension = typed.extension.toLowerCase() === extension;
    await renameOutput(
      files,
      output,
      sanitizeBaseName(repeatsExtension ? typed.baseName : text) + extension,
    );
    onClose();
  });

  return (
    <PromptDialog
      title={t("files.rename")}
      confirmLabel={t("files.rename")}
      initialText={baseName}
      field={{
        label: t("files.fileName"),
        trailing: (
          <AppText color="textSecondary" style={styles.extension}>
            {extension}
          </AppText>
        ),
      }}
      isBusy={renameAction.isRunning}
      onSubmit={renameAction.run}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({ extension: { paddingRight: 10 } });
