import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../common/components/Notice";
import { InputPreview } from "../../tools/components/InputPreview";
import { OptionFields } from "../../tools/components/OptionFields";
import type { ToolViewProps } from "../../tools/ToolView";

export function ProtectForm({ tool, form, file }: ToolViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <OptionFields tool={tool} form={form} inputs={[file]} />
      <Notice
        tone="info"
        icon="key-outline"
        title={t("privacy.protect.noticeTitle")}
        message={t("privacy.protect.noticeMessage")}
      />
      <InputPreview tool={tool} file={file} />
    </>
  );
}

export function UnlockForm({ tool, file }: ToolViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <InputPreview tool={tool} file={file} />
      {file.encrypted ? (
        <Notice
          tone="info"
          icon="account-check-outline"
          title={t("privacy.unlock.noticeTitle")}
          message={t("privacy.unlock.noticeMessage")}
        />
      ) : (
        <Notice
          tone="info"
          icon="lock-open-variant-outline"
          title={t("errors.NOT_ENCRYPTED.title")}
        />
      )}
    </>
  );
}
