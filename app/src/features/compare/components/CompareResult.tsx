import { compareReportSchema } from "@sheaf/common/tools/layout/compareTool";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../common/components/Notice";
import type { ResultDetailsProps } from "../../tools/ToolView";

export function CompareResult({
  entry,
}: ResultDetailsProps): ReactElement | null {
  const { t } = useTranslation();
  const count = compareReportSchema.safeParse(entry.report).data?.changeCount;
  if (count === undefined) return null;
  return (
    <Notice
      tone="info"
      title={
        count > 0 ? t("compare.changeCount", { count }) : t("compare.noChanges")
      }
    />
  );
}
