import { getTotalPageCount } from "@sheaf/common/model/files";
import { useKeepAwake } from "expo-keep-awake";
import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../common/components/AppText";
import { joinCaption } from "../../../common/formatting/useFormatters";
import { useToolStrings } from "../../tools/hooks/useToolStrings";
import type { ActiveJob } from "../services/jobStore";
import { ProgressRing } from "./ProgressRing";

function describePosition(
  t: TFunction,
  { stepProgress, request: { inputs } }: ActiveJob,
): string | null {
  if (stepProgress?.step !== "processing" || stepProgress.totalCount < 2)
    return null;
  const { completedCount, totalCount } = stepProgress;
  const position = {
    current: Math.min(Math.floor(completedCount) + 1, totalCount),
    total: totalCount,
  };
  const pageCount = getTotalPageCount(inputs);
  if (totalCount === pageCount) return t("jobs.pagePosition", position);
  return totalCount === inputs.length ? t("jobs.filePosition", position) : null;
}

export function RunningJobView({
  active,
}: {
  active: ActiveJob;
}): ReactElement {
  const { t } = useTranslation();
  const { job, request, stepProgress } = active;
  const { progressLabel } = useToolStrings()(job.toolId);
  const step = stepProgress?.step ?? "processing";
  const isStepComplete =
    stepProgress !== null &&
    stepProgress.completedCount >= stepProgress.totalCount;
  const label =
    step === "processing" || isStepComplete
      ? (progressLabel ?? t("jobs.steps.processing"))
      : t(`jobs.steps.${step}`);
  const subject =
    request.inputs.length > 1
      ? t("common.fileCount", { count: request.inputs.length })
      : request.inputs[0]?.name;

  // The system suspends the engine's web view when the screen locks.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <View style={styles.container}>
      <ProgressRing percent={job.progress} label={label} />
      <AppText
        role="heading"
        variant="title"
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText color="textSecondary" align="center" numberOfLines={2}>
        {joinCaption(describePosition(t, active), subject ?? null)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
  },
  label: { marginTop: 24 },
});
