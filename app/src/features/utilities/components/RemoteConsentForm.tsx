import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListCard } from "../../../common/components/Card";
import { Notice } from "../../../common/components/Notice";
import { CheckboxRow } from "../../../common/components/ToggleRows";
import { useSettingsStore } from "../../settings/services/settingsStore";
import { InputPreview } from "../../tools/components/InputPreview";
import type { ToolViewProps } from "../../tools/ToolView";

function setRemembered(remoteConsentRemembered: boolean): void {
  useSettingsStore.setState({ remoteConsentRemembered });
}

export function RemoteConsentForm({
  tool,
  file,
  form,
}: ToolViewProps): ReactElement {
  const { t } = useTranslation();
  const isRemembered = useSettingsStore(
    (settings) => settings.remoteConsentRemembered,
  );
  const hasConsent = form.values.consentGiven === true;

  function setConsent(consentGiven: boolean): void {
    form.setValues({ consentGiven });
    if (!consentGiven) setRemembered(false);
  }

  return (
    <>
      <Notice
        tone="warning"
        icon="cloud-upload-outline"
        title={t("utilities.consent.title")}
        message={t("utilities.consent.message")}
      />
      <ListCard>
        <CheckboxRow
          title={t("utilities.consent.agree")}
          value={hasConsent}
          onChange={setConsent}
        />
        <CheckboxRow
          title={t("utilities.consent.remember")}
          value={isRemembered}
          isDisabled={!hasConsent}
          onChange={setRemembered}
        />
      </ListCard>
      <InputPreview tool={tool} file={file} />
    </>
  );
}
