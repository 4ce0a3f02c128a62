import type { Versions } from "@sheaf/common/compare/Comparison";
import type { InputFile } from "@sheaf/common/model/files";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../common/components/AppText";
import { Button } from "../../../common/components/Button";
import { ErrorView } from "../../../common/components/ErrorView";
import { Header } from "../../../common/components/Header";
import { IconButton } from "../../../common/components/IconButton";
import { Screen } from "../../../common/components/Screen";
import { StateView } from "../../../common/components/StateView";
import { ProgressRing } from "../../jobs/components/ProgressRing";
import type { ToolViewProps } from "../../tools/ToolView";
import { ChangeBrowser } from "../components/ChangeBrowser";
import { useComparison } from "../hooks/useComparison";

export function CompareScreen(props: ToolViewProps): ReactElement | null {
  const [original, revised] = props.selection.inputs;
  if (!original || !revised) return null;
  return (
    <ComparedFiles
      key={original.id + revised.id}
      files={{ original, revised }}
      {...props}
    />
  );
}

function ComparedFiles({
  files,
  form,
  selection,
}: ToolViewProps & { files: Versions<InputFile> }): ReactElement {
  const { t } = useTranslation();
  const { percent, comparison, error, retryComparison } = useComparison(files);

  function renderBody(): ReactElement {
    if (error) return <ErrorView error={error} onRetry={retryComparison} />;
    if (!comparison) {
      return (
        <View style={styles.progress}>
          <ProgressRing percent={percent} label={t("compare.comparing")} />
          <AppText variant="title" align="center">
            {t("compare.comparing")}
          </AppText>
        </View>
      );
    }
    if (comparison.changes.length > 0)
      return <ChangeBrowser files={files} comparison={comparison} />;
    return (
      <StateView
        icon="equal"
        title={t("compare.noChanges")}
        message={t("compare.noChangesDetail", {
          original: files.original.name,
          revised: files.revised.name,
        })}
        action={{
          label: t("compare.chooseOthers"),
          onPress: () =>
            selection.inputs.forEach((input) =>
              selection.list.removeInput(input),
            ),
        }}
      />
    );
  }

  const header = (
    <Header isRaised leadingAction="close" title={t("compare.title")}>
      <IconButton
        icon="swap-vertical"
        label={t("compare.swap")}
        onPress={() =>
          selection.list.reorderInputs([files.revised, files.original])
        }
      />
      <Button
        isCompact
        label={t("compare.saveReport")}
        isDisabled={!comparison}
        onPress={form.runTool}
      />
    </Header>
  );
  return (
    <Screen isScrollable={false} header={header}>
      {renderBody()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 24,
  },
});
