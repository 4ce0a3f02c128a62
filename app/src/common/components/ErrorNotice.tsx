import type { SerializedError } from "@sheaf/common/errors/ToolError";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { translateError } from "../formatting/translateError";
import { Notice } from "./Notice";

interface ErrorNoticeProps {
  error: SerializedError;
  /** Omit it for an error that would recur. */
  onRetry?(): void;
}

/** The inline counterpart of ErrorView. */
export function ErrorNotice({
  error,
  onRetry,
}: ErrorNoticeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone="error"
      {...translateError(t, error)}
      action={onRetry && { label: t("common.retry"), onPress: onRetry }}
    />
  );
}
