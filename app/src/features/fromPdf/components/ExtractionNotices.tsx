import { formatPageRanges } from "@sheaf/common/pages/formatPageRanges";
import { extractionReportSchema } from "@sheaf/common/tools/fromPdf/extractionReport";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../common/components/Notice";
import type { ResultDetailsProps } from "../../tools/ToolView";

function PagesNotice({
  problem,
  pageIndexes,
}: {
  problem: "doubtful" | "damaged";
  pageIndexes: number[];
}): ReactElement | null {
  const { t } = useTranslation();
  if (pageIndexes.length === 0) return null;
  return (
    <Notice
      tone="warning"
      title={t(`fromPdf.${problem}`, {
        count: pageIndexes.length,
        pages: formatPageRanges(pageIndexes),
      })}
      message={t(`fromPdf.${problem}Message`)}
    />
  );
}

export function ExtractionNotices({
  entry,
}: ResultDetailsProps): ReactElement | null {
  const { t } = useTranslation();
  const report = extractionReportSchema.safeParse(entry.report).data;
  if (!report) return null;
  const { recognizedPageCount, doubtfulPageIndexes, damagedPageIndexes } =
    report;
  return (
    <>
      <PagesNotice problem="damaged" pageIndexes={damagedPageIndexes} />
      <PagesNotice problem="doubtful" pageIndexes={doubtfulPageIndexes} />
      {recognizedPageCount > doubtfulPageIndexes.length && (
        <Notice
          tone="info"
          icon="text-recognition"
          title={t("fromPdf.recognized", { count: recognizedPageCount })}
          message={t("fromPdf.recognizedMessage")}
        />
      )}
    </>
  );
}
