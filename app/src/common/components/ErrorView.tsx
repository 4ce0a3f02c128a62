import type { ErrorCode } from "@sheaf/common/errors/errorCodes";
import type { SerializedError } from "@sheaf/common/errors/ToolError";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { translateError } from "../formatting/translateError";
import type { ButtonAction } from "./Button";
import type { IconName } from "./Icon";
import { StateView } from "./StateView";

const ERROR_ICONS: Partial<Record<ErrorCode, IconName>> = {
  CORRUPT_FILE: "file-alert-outline",
  NO_CONNECTION: "wifi-off",
  REMOTE_TIMEOUT: "timer-sand",
  PERMISSION_DENIED: "shield-lock-outline",
  SIGNATURE_WOULD_BREAK: "file-certificate-outline",
  STORAGE_FULL: "harddisk-remove",
};

interface ErrorViewProps {
  error: SerializedError;
  onRetry?(): void;
  /** Replaces Retry with a better next step. */
  action?: ButtonAction;
}

export function ErrorView({
  error,
  onRetry,
  action,
}: ErrorViewProps): ReactElement {
  const { t } = useTranslation();
  const retryAction: ButtonAction | undefined = onRetry && {
    label: t("common.retry"),
    icon: "refresh",
    onPress: onRetry,
  };
  return (
    <StateView
      icon={ERROR_ICONS[error.code] ?? "alert-circle-outline"}
      action={action ?? retryAction}
      {...translateError(t, error)}
    />
  );
}
