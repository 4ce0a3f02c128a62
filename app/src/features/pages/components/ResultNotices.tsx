import { formatPageRanges } from "@sheaf/common/pages/formatPageRanges";
import { combineReportSchema } from "@sheaf/common/tools/assembly/mergeTool";
import { splitReportSchema } from "@sheaf/common/tools/assembly/splitTool";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../common/components/Notice";
import { useFormatters } from "../../../common/formatting/useFormatters";
import type { ResultDetailsProps } from "../../tools/ToolView";

export function SplitNotice({
  entry,
}: ResultDetailsProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const { data: report } = splitReportSchema.safeParse(entry.report);
  if (!report) return null;
  const count = report.oversizedPageNumbers.length;
  const pages = formatPageRanges(
    report.oversizedPageNumbers.map((pageNumber) => pageNumber - 1),
  );
  return (
    <Notice
      tone="warning"
      title={t("pages.split.oversizedTitle", {
        count,
        pages,
        size: formatSize(report.maxPartBytes),
      })}
      message={t("pages.split.oversizedMessage", { count })}
    />
  );
}

export function CombineNotices({
  entry,
}: ResultDetailsProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: report } = combineReportSchema.safeParse(entry.report);
  if (!report) return null;
  return (
    <>
      {report.passwordFileName ? (
        <Notice
          tone="info"
          icon="lock-outline"
          title={t("pages.combine.passwordTitle")}
          message={t("pages.combine.passwordMessage", {
            fileName: report.passwordFileName,
          })}
        />
      ) : null}
      {[...new Set(report.dynamicFormNames)].map((fileName) => (
        <Notice
          key={fileName}
          tone="warning"
          title={t("pages.combine.dynamicFormTitle")}
          message={t("pages.combine.dynamicFormMessage", { fileName })}
        />
      ))}
    </>
  );
}
