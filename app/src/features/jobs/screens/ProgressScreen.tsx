import { StackActions } from "@react-navigation/native";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StackScreenProps } from "../../../app/navigation/routes";
import { Button } from "../../../common/components/Button";
import { Header } from "../../../common/components/Header";
import { PrivacyNote } from "../../../common/components/PrivacyNote";
import { Screen } from "../../../common/components/Screen";
import { playHaptic } from "../../../common/haptics";
import { useToolStrings } from "../../tools/hooks/useToolStrings";
import { FailedJobView } from "../components/FailedJobView";
import { RunningJobView } from "../components/RunningJobView";
import { dismissJob, useJobStore } from "../services/jobStore";

export function ProgressScreen({
  navigation,
}: StackScreenProps<"Progress">): ReactElement | null {
  const { t } = useTranslation();
  const getStrings = useToolStrings();
  const active = useJobStore((state) => state.active);
  const succeededJobId =
    active?.job.status === "succeeded" ? active.job.id : null;

  // Every way of leaving this screen, Android's Back button included, ends the Job.
  useEffect(() => dismissJob, []);

  useEffect(() => {
    if (!succeededJobId) return;
    playHaptic("success");
    // Without `target` this replaces the top screen, which can be a file that another app opened.
    navigation.dispatch({
      ...StackActions.replace("Result", { entryId: succeededJobId }),
      target: navigation.getState().key,
    });
  }, [navigation, succeededJobId]);

  if (!active) return null;
  const { request, error } = active;
  if (error) {
    return (
      <Screen
        header={<Header title={getStrings(request.tool.id).name} />}
        footer={
          <Button
            variant="tonal"
            label={t("jobs.goBack")}
            onPress={navigation.goBack}
          />
        }
      >
        <FailedJobView request={request} error={error} />
      </Screen>
    );
  }

  const footer = (
    <>
      {!request.tool.remote && (
        <PrivacyNote fileCount={Math.max(request.inputs.length, 1)} />
      )}
      <Button
        variant="tonal"
        label={t("common.cancel")}
        onPress={navigation.goBack}
      />
    </>
  );
  return (
    <Screen header={null} footer={footer}>
      <RunningJobView active={active} />
    </Screen>
  );
}
