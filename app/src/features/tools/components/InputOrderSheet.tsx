import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../common/components/Button";
import { Sheet, type SheetControls } from "../../../common/components/Sheet";
import { joinCaption } from "../../../common/formatting/useFormatters";
import { SortableInputs } from "../../intake/components/SortableInputs";
import { getPickerKind } from "../services/getPickerKind";
import type { ToolViewProps } from "../ToolView";
import { RunButton } from "./RunButton";

interface InputOrderSheetProps
  extends SheetControls, Pick<ToolViewProps, "tool" | "form" | "selection"> {
  summary: string;
  /** Without options the order is the last step, so the sheet has Run. */
  hasOptions: boolean;
}

export function InputOrderSheet({
  tool,
  form,
  selection,
  summary,
  hasOptions,
  ...controls
}: InputOrderSheetProps): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <>
      {selection.inputs.length < tool.maxInputs && (
        <View style={styles.addButtons}>
          {getPickerKind(tool) === "photos" && (
            <Button
              variant="tonal"
              label={t("tool.addPhotos")}
              onPress={() => selection.pickFiles("photos")}
              style={styles.addButton}
            />
          )}
          <Button
            variant="tonal"
            icon={getPickerKind(tool) === "photos" ? undefined : "plus"}
            label={t("tool.addFiles")}
            onPress={() => selection.pickFiles("documents")}
            style={styles.addButton}
          />
        </View>
      )}
      {hasOptions ? (
        <Button label={t("common.done")} onPress={controls.onClose} />
      ) : (
        <RunButton tool={tool} form={form} selection={selection} />
      )}
    </>
  );
  return (
    <Sheet
      title={t(tool.id === "merge" ? "tool.mergeOrder" : "tool.order")}
      subtitle={joinCaption(t("tool.dragToReorder"), summary)}
      isScrollable={false}
      footer={footer}
      {...controls}
    >
      <SortableInputs selection={selection} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  addButtons: { flexDirection: "row", gap: 10 },
  addButton: { flex: 1, paddingHorizontal: 8 },
});
