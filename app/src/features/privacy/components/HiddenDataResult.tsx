import { hiddenDataReportSchema } from "@sheaf/common/tools/privacy/hiddenDataTool";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../common/components/Notice";
import { joinCaption } from "../../../common/formatting/useFormatters";
import type { ResultDetailsProps } from "../../tools/ToolView";

export function HiddenDataResult({
  entry,
}: ResultDetailsProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: report } = hiddenDataReportSchema.safeParse(entry.report);
  if (!report) return null;
  if (report.removed.length === 0)
    return (
      <Notice tone="info" title={t("privacy.hiddenData.nothingRemoved")} />
    );
  const labels = report.removed.map(({ kind, count }) =>
    t(`privacy.hiddenData.kinds.${kind}`, { count }),
  );
  return (
    <Notice
      tone="success"
      title={t("privacy.hiddenData.removed")}
      message={joinCaption(...labels)}
    />
  );
}
