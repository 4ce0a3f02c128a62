import { toToolError } from "@sheaf/common/errors/ToolError";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../app/ServicesContext";
import { showErrorSnackbar } from "../snackbar/showErrorSnackbar";
import { showSnackbar } from "../snackbar/snackbarStore";

export interface AsyncAction<Params extends unknown[]> {
  run(...params: Params): void;
  isRunning: boolean;
}

/** Runs `action` one call at a time, and shows its failure in a snackbar. */
export function useAsyncAction<Params extends unknown[]>(
  action: (...params: Params) => Promise<void>,
): AsyncAction<Params> {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const [isRunning, setIsRunning] = useState(false);
  // State would not stop a second tap that arrives before the next render.
  const isLocked = useRef(false);

  function showFailure(thrown: unknown): void {
    if (toToolError(thrown).code === "PERMISSION_DENIED")
      showSnackbar({
        text: t("errors.PERMISSION_DENIED.title"),
        action: {
          label: t("common.openSettings"),
          onPress: openSystemSettings,
        },
      });
    else showErrorSnackbar(thrown);
  }

  function setLock(value: boolean): void {
    isLocked.current = value;
    setIsRunning(value);
  }

  return {
    isRunning,
    run(...params) {
      if (isLocked.current) return;
      setLock(true);
      void action(...params)
        .catch(showFailure)
        .finally(() => setLock(false));
    },
  };
}
