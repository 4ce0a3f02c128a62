import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SCREEN_MARGIN } from "../../../app/theme/tokens";
import { Header } from "../../../common/components/Header";
import { IconButton } from "../../../common/components/IconButton";
import { Screen } from "../../../common/components/Screen";
import { Sheet } from "../../../common/components/Sheet";
import { IntakeFailures } from "../../intake/components/IntakeFailures";
import { InputOrderSheet } from "../../tools/components/InputOrderSheet";
import { OptionFields } from "../../tools/components/OptionFields";
import { useToolStrings } from "../../tools/hooks/useToolStrings";
import { DiscardGuard } from "../../../common/components/DiscardGuard";
import { CornerEditor } from "./CornerEditor";
import { ScanControls } from "./ScanControls";
import { ScanPager } from "./ScanPager";
import type { ScanPanel, ScanProps } from "./ScanProps";

/** The scanner once it has pages: each as it will look in the PDF, with its controls. */
export function ScanReview(props: ScanProps): ReactElement {
  const { tool, file, selection, form, pages } = props;
  const { inputs, failures } = selection;
  const { t } = useTranslation();
  const { name } = useToolStrings()(tool.id);
  const [openPanel, setOpenPanel] = useState<ScanPanel | null>(null);
  const closePanel = (): void => setOpenPanel(null);

  const options = { ...form.values, pages: inputs.map(pages.getPage) };
  const snapshot = JSON.stringify([inputs.map(({ id }) => id), options]);
  const [savedSnapshot, setSavedSnapshot] = useState("");
  const savePdf = (): void =>
    form.runTool(options, () => {
      setSavedSnapshot(snapshot);
      pages.dropDraft();
    });

  const header = (
    <Header title={name} leadingAction="close">
      <IconButton
        icon="tune-variant"
        label={t("toPdf.scan.options")}
        onPress={() => setOpenPanel("options")}
      />
    </Header>
  );

  return (
    <>
      {openPanel === "corners" ? (
        <CornerEditor
          file={file}
          initialCorners={pages.getPage(file).corners}
          onConfirm={(corners) => pages.updatePage(file, { corners })}
          onClose={closePanel}
        />
      ) : (
        <Screen
          isScrollable={false}
          header={header}
          footer={
            <ScanControls
              {...props}
              onOpenPanel={setOpenPanel}
              onSave={savePdf}
            />
          }
        >
          <ScanPager {...props} />
          {failures.length > 0 && (
            <View style={styles.failures}>
              <IntakeFailures failures={failures.slice(-1)} />
            </View>
          )}
        </Screen>
      )}
      <InputOrderSheet
        hasOptions
        tool={tool}
        form={form}
        selection={selection}
        summary={t("common.pageCount", { count: inputs.length })}
        isVisible={openPanel === "order"}
        onClose={closePanel}
      />
      <Sheet
        title={t("toPdf.scan.options")}
        isVisible={openPanel === "options"}
        onClose={closePanel}
      >
        <OptionFields
          tool={tool}
          form={form}
          inputs={inputs}
          names={["pageSize"]}
        />
      </Sheet>
      <DiscardGuard
        isActive={snapshot !== savedSnapshot}
        title={t("toPdf.scan.discardTitle")}
        message={t("toPdf.scan.discardMessage")}
        confirmLabel={t("toPdf.scan.discard")}
        onDiscard={pages.dropDraft}
      />
    </>
  );
}

const styles = StyleSheet.create({
  failures: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 8 },
});
