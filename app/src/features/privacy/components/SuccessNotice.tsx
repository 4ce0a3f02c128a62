import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../common/components/Notice";
import type { ResultDetailsProps } from "../../tools/ToolView";

/** Says what changed, for the tools whose output looks just like their input. */
export function SuccessNotice({ entry }: ResultDetailsProps): ReactElement {
  const { t } = useTranslation();
  const toolId = entry.toolId as "protect" | "unlock" | "web-optimize";
  return (
    <Notice
      tone="success"
      title={t(`privacy.success.${toolId}.title`)}
      message={t(`privacy.success.${toolId}.message`)}
    />
  );
}
