import { repairReportSchema } from "@sheaf/common/tools/privacy/repairTool";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../common/components/Notice";
import type { ResultDetailsProps } from "../../tools/ToolView";

export function RepairResult({
  entry,
}: ResultDetailsProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: report } = repairReportSchema.safeParse(entry.report);
  if (!report) return null;
  const { recoveredPageCount, incompletePageCount, lostPageCount } = report;
  const problems = [
    lostPageCount > 0 && t("privacy.repair.lost", { count: lostPageCount }),
    incompletePageCount > 0 &&
      t("privacy.repair.incomplete", { count: incompletePageCount }),
  ].filter(Boolean);
  return (
    <Notice
      tone={problems.length > 0 ? "warning" : "success"}
      title={t("privacy.repair.recovered", { count: recoveredPageCount })}
      message={problems.join(" ") || t("privacy.repair.check")}
    />
  );
}
