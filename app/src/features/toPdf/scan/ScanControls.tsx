import { SCAN_FILTERS } from "@sheaf/common/toPdf/ScanPage";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../common/components/Button";
import { createChoice } from "../../../common/components/Choice";
import { SegmentedControl } from "../../../common/components/SegmentedControl";
import {
  Toolbar,
  type ToolbarAction,
} from "../../../common/components/Toolbar";
import { useToolStrings } from "../../tools/hooks/useToolStrings";
import type { ScanPanel, ScanProps } from "./ScanProps";

interface ScanControlsProps extends ScanProps {
  onOpenPanel(panel: ScanPanel): void;
  onSave(): void;
}

export function ScanControls({
  tool,
  file,
  selection,
  form,
  pages,
  onOpenPanel,
  onSave,
}: ScanControlsProps): ReactElement {
  const { t } = useTranslation();
  const filterStrings = useToolStrings()(tool.id).fields?.filter;
  const isImporting = selection.pendingImport !== null;
  const quarterTurns = (pages.getPage(file).quarterTurns + 1) % 4;
  const actions: ToolbarAction[] = [
    {
      icon: "vector-square",
      label: t("toPdf.scan.corners"),
      onPress: () => onOpenPanel("corners"),
    },
    {
      icon: "rotate-right",
      label: t("toPdf.scan.rotate"),
      onPress: () => pages.updatePage(file, { quarterTurns }),
    },
    {
      icon: "swap-horizontal",
      label: t("tool.arrange"),
      onPress: () => onOpenPanel("order"),
    },
    {
      icon: "trash-can-outline",
      label: t("common.delete"),
      onPress: () => pages.deletePage(file),
    },
  ];

  return (
    <>
      <Toolbar actions={actions} />
      <SegmentedControl
        label={filterStrings?.label ?? ""}
        choices={SCAN_FILTERS.map((value) =>
          createChoice(value, filterStrings),
        )}
        value={form.values.filter}
        onChange={(filter) => form.setValues({ filter })}
      />
      <View style={styles.row}>
        <Button
          variant="tonal"
          icon="camera-plus-outline"
          label={t("toPdf.scan.addPage")}
          isBusy={isImporting}
          onPress={() => selection.pickFiles("camera")}
          style={styles.button}
        />
        <Button
          label={t("toPdf.scan.save")}
          isDisabled={isImporting}
          onPress={onSave}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 10 },
  button: { flex: 1, paddingHorizontal: 8 },
});
