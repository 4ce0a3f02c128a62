import { tableReportSchema } from "@sheaf/common/tools/fromPdf/extractionReport";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../common/components/AppText";
import { joinCaption } from "../../../common/formatting/useFormatters";
import type { ResultDetailsProps } from "../../tools/ToolView";
import { ExtractionNotices } from "./ExtractionNotices";
import { PreviewCard } from "./PreviewCard";
import { TableGrid } from "./TableGrid";

export function TableResult({
  entry,
}: ResultDetailsProps): ReactElement | null {
  const { t } = useTranslation();
  const report = tableReportSchema.safeParse(entry.report).data;
  if (!report) return null;
  const summary = (
    <AppText variant="caption" color="textSecondary" align="right">
      {joinCaption(
        t("fromPdf.tableCount", { count: report.tableCount }),
        t("fromPdf.rowCount", { count: report.rowCount }),
      )}
    </AppText>
  );
  return (
    <>
      <ExtractionNotices entry={entry} />
      <PreviewCard title={t("fromPdf.preview")} accessory={summary}>
        <TableGrid rows={report.previewRows} />
      </PreviewCard>
    </>
  );
}
