import { getTotalBytes } from "@sheaf/common/model/files";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { CONTENT_COLUMN } from "../../../app/theme/tokens";
import { AppText } from "../../../common/components/AppText";
import { Button } from "../../../common/components/Button";
import { CardSegment } from "../../../common/components/Card";
import { FileRow } from "../../../common/components/FileRow";
import { IconButton } from "../../../common/components/IconButton";
import { Screen } from "../../../common/components/Screen";
import { useFormatters } from "../../../common/formatting/useFormatters";
import { useAsyncAction } from "../../../common/hooks/useAsyncAction";
import { OutputMenu } from "../../files/components/OutputMenu";
import { OutputThumbnail } from "../../files/components/OutputThumbnail";
import { useOutputExport } from "../../files/hooks/useOutputExport";
import type { HistoryEntry } from "../../files/services/historyRecords";
import { SuccessBadge } from "./ResultHero";

interface MultipleResultProps {
  entry: HistoryEntry;
  header: ReactNode;
  details: ReactNode;
}

export function MultipleResult({
  entry,
  header,
  details,
}: MultipleResultProps): ReactElement {
  const { t } = useTranslation();
  const { describeFile, formatSize } = useFormatters();
  const { outputs } = entry;
  const { saveOutputs, saveArchive, shareArchive } = useOutputExport();
  const saveArchiveAction = useAsyncAction(() => saveArchive(outputs));
  const saveAllAction = useAsyncAction(() => saveOutputs(outputs));
  const shareAction = useAsyncAction(() => shareArchive(outputs));
  const [menu, setMenu] = useState({ outputIndex: 0, isVisible: false });
  const menuOutput = outputs[menu.outputIndex];

  const summary = (
    <View style={styles.listHeader}>
      <View style={styles.summary}>
        <SuccessBadge />
        <View style={styles.flexible}>
          <AppText role="heading" variant="title">
            {t("jobs.filesReady", { count: outputs.length })}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t("jobs.totalSize", { size: formatSize(getTotalBytes(outputs)) })}
          </AppText>
        </View>
      </View>
      {details}
    </View>
  );

  const footer = (
    <>
      <Button
        icon="folder-zip-outline"
        label={t("files.saveZip")}
        isBusy={saveArchiveAction.isRunning}
        onPress={saveArchiveAction.run}
      />
      <View style={styles.buttons}>
        <Button
          variant="tonal"
          icon="tray-arrow-down"
          label={t("files.saveEach")}
          isBusy={saveAllAction.isRunning}
          onPress={saveAllAction.run}
          style={styles.button}
        />
        <Button
          variant="tonal"
          icon="share-variant-outline"
          label={t("common.share")}
          isBusy={shareAction.isRunning}
          onPress={shareAction.run}
          style={styles.button}
        />
      </View>
    </>
  );

  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <FlatList
        data={outputs}
        ListHeaderComponent={summary}
        windowSize={5}
        contentContainerStyle={styles.list}
        renderItem={({ item: output, index }) => {
          const openMenu = (): void =>
            setMenu({ outputIndex: index, isVisible: true });
          return (
            <CardSegment
              isFirst={index === 0}
              isLast={index === outputs.length - 1}
            >
              <FileRow
                name={output.name}
                caption={describeFile(output)}
                thumbnail={<OutputThumbnail output={output} />}
                onPress={openMenu}
              >
                <IconButton
                  icon="dots-vertical"
                  color="textSecondary"
                  label={t("files.moreActions", { fileName: output.name })}
                  onPress={openMenu}
                />
              </FileRow>
            </CardSegment>
          );
        }}
      />
      {menuOutput && (
        <OutputMenu
          output={menuOutput}
          isVisible={menu.isVisible}
          onClose={() => setMenu({ ...menu, isVisible: false })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { ...CONTENT_COLUMN, paddingBottom: 16 },
  listHeader: { gap: 16, paddingBottom: 16 },
  summary: { flexDirection: "row", alignItems: "center", gap: 8 },
  flexible: { flex: 1 },
  buttons: { flexDirection: "row", gap: 10 },
  button: { flex: 1, paddingHorizontal: 8 },
});
