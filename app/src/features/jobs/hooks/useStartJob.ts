import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useAppNavigation } from "../../../app/navigation/routes";
import { useServices } from "../../../app/ServicesContext";
import { playHaptic } from "../../../common/haptics";
import { showSnackbar } from "../../../common/snackbar/snackbarStore";
import { useToolStrings } from "../../tools/hooks/useToolStrings";
import { startJob, useJobStore, type StartRequest } from "../services/jobStore";
import { useJobLocale } from "./useJobLocale";

type StartJob = (request: Omit<StartRequest, "locale" | "nameSuffix">) => void;

/** Returns a function that starts a Job and shows its Progress screen. */
export function useStartJob(): StartJob {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useAppNavigation();
  const getStrings = useToolStrings();
  const locale = useJobLocale();

  return (request) => {
    if (useJobStore.getState().active) {
      // After a double tap, the Progress screen already has the focus.
      if (navigation.isFocused())
        showSnackbar({ text: t("jobs.alreadyActive") });
      return;
    }
    Keyboard.dismiss();
    playHaptic("impact");
    void startJob(services, {
      ...request,
      locale,
      nameSuffix: getStrings(request.tool.id).nameSuffix ?? "",
    });
    navigation.navigate("Progress");
  };
}
