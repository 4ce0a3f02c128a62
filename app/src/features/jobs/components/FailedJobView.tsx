import type { ToolError } from "@sheaf/common/errors/ToolError";
import { MIME_TYPES } from "@sheaf/common/mimeTypes";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../../app/navigation/routes";
import { useServices } from "../../../app/ServicesContext";
import type { ButtonAction } from "../../../common/components/Button";
import { ErrorView } from "../../../common/components/ErrorView";
import { startJob, type StartRequest } from "../services/jobStore";

export function FailedJobView({
  request,
  error,
}: {
  request: StartRequest;
  error: ToolError;
}): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useAppNavigation();
  const { tool, inputs, options } = request;

  /** Returns the next step for an error that Retry alone would repeat. */
  function getRecoveryAction(): ButtonAction | undefined {
    if (error.code === "SIGNATURE_WOULD_BREAK") {
      const confirmedRequest = {
        ...request,
        options: { ...options, allowSignatureInvalidation: true },
      };
      return {
        label: t("jobs.continueAnyway"),
        onPress: () => void startJob(services, confirmedRequest),
      };
    }
    const isSinglePdf =
      inputs.length === 1 && inputs[0]?.mimeType === MIME_TYPES.pdf;
    if (error.code === "CORRUPT_FILE" && isSinglePdf && tool.id !== "repair") {
      return {
        label: t("intake.repair"),
        icon: "wrench-outline",
        onPress: () =>
          navigation.replace("Tool", { toolId: "repair", sources: inputs }),
      };
    }
    if (error.code === "OFFICE_FILE_UNREADABLE") {
      return {
        label: t("intake.convertRemotely"),
        onPress: () =>
          navigation.replace("Tool", { toolId: "any-to-pdf", sources: inputs }),
      };
    }
    return undefined;
  }

  return (
    <ErrorView
      error={error}
      action={getRecoveryAction()}
      onRetry={() => void startJob(services, request)}
    />
  );
}
