import type { ErrorCode } from "@sheaf/common/errors/errorCodes";
import type { ToolError } from "@sheaf/common/errors/ToolError";
import { MIME_TYPES } from "@sheaf/common/mimeTypes";
import type { ToolId } from "@sheaf/common/tools/toolIds";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../../app/navigation/routes";
import { useServices } from "../../../app/ServicesContext";
import type { ButtonAction } from "../../../common/components/Button";
import { ErrorView } from "../../../common/components/ErrorView";
import { useToolStrings } from "../../tools/hooks/useToolStrings";
import { startJob, type StartRequest } from "../services/jobStore";

/** The tool that each error's message recommends. */
const ALTERNATIVE_TOOL_IDS: Partial<Record<ErrorCode, ToolId>> = {
  NO_IMAGES_FOUND: "pdf-to-jpg",
  NO_TABLES_FOUND: "pdf-to-word",
  JSON_MALFORMED: "text-to-pdf",
};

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
  const getStrings = useToolStrings();
  const { tool, inputs, options } = request;
  const switchTool = (toolId: ToolId): void =>
    navigation.replace("Tool", { toolId, sources: inputs });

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
        onPress: () => switchTool("repair"),
      };
    }
    if (error.code === "OFFICE_FILE_UNREADABLE") {
      return {
        label: t("intake.convertRemotely"),
        onPress: () => switchTool("any-to-pdf"),
      };
    }
    const toolId = ALTERNATIVE_TOOL_IDS[error.code];
    return (
      toolId && {
        label: t("jobs.useTool", { toolName: getStrings(toolId).name }),
        onPress: () => switchTool(toolId),
      }
    );
  }

  return (
    <ErrorView
      error={error}
      action={getRecoveryAction()}
      onRetry={() => void startJob(services, request)}
    />
  );
}
