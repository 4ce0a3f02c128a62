import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PromptDialog } from "../../../common/components/PromptDialog";
import { abbreviateFileName } from "../../../common/formatting/abbreviateFileName";
import { usePasswordPromptStore } from "../services/passwordPromptStore";

export function PasswordPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const request = usePasswordPromptStore((state) => state.request);
  if (!request) return null;
  return (
    <PromptDialog
      key={request.source.uri}
      isPassword
      title={t("intake.passwordTitle")}
      message={t("intake.passwordMessage", {
        fileName: abbreviateFileName(request.source.name),
      })}
      confirmLabel={t("common.open")}
      field={{
        label: t("intake.password"),
        error: request.wasRejected
          ? t("errors.WRONG_PASSWORD.message")
          : undefined,
      }}
      isBusy={request.isChecking}
      onSubmit={request.submitPassword}
      onClose={request.cancel}
    />
  );
}
