import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../common/components/Button";
import type { AsyncAction } from "../../../common/hooks/useAsyncAction";

interface ExportButtonsProps {
  saveAction: AsyncAction<[]>;
  shareAction: AsyncAction<[]>;
  /** Puts the buttons side by side, instead of stacking them. */
  isRow: boolean;
  isDisabled?: boolean;
}

export function ExportButtons({
  saveAction,
  shareAction,
  isRow,
  isDisabled,
}: ExportButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.buttons, isRow && styles.row]}>
      <Button
        icon="tray-arrow-down"
        label={t(isRow ? "files.saveShort" : "files.save")}
        isDisabled={isDisabled}
        isBusy={saveAction.isRunning}
        onPress={saveAction.run}
        style={isRow && [styles.rowButton, styles.shrinkable]}
      />
      <Button
        variant="tonal"
        icon="share-variant-outline"
        label={t("common.share")}
        isDisabled={isDisabled}
        isBusy={shareAction.isRunning}
        onPress={shareAction.run}
        style={isRow && styles.rowButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 10 },
  row: { flexDirection: "row-reverse" },
  rowButton: { flexGrow: 1, paddingHorizontal: 12 },
  shrinkable: { flexShrink: 1 },
});
