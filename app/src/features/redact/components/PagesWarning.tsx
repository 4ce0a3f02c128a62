import { formatPageRanges } from "@sheaf/common/pages/formatPageRanges";
import { removalReportSchema } from "@sheaf/common/tools/removalReport";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../common/components/Notice";
import type { ResultDetailsProps } from "../../tools/ToolView";

export function PagesWarning({
  kind,
  pageIndexes,
}: {
  kind: "unsearched" | "rasterized";
  pageIndexes: number[];
}): ReactElement | null {
  const { t } = useTranslation();
  if (pageIndexes.length === 0) return null;
  const pages = formatPageRanges(
    [...pageIndexes].sort((first, second) => first - second),
  );
  return (
    <Notice
      tone="warning"
      title={t(`privacy.redact.${kind}.title`, {
        count: pageIndexes.length,
        pages,
      })}
      message={t(`privacy.redact.${kind}.message`)}
    />
  );
}

export function RasterizedPagesWarning({
  entry,
}: ResultDetailsProps): ReactElement {
  const { data: report } = removalReportSchema.safeParse(entry.report);
  return (
    <PagesWarning
      kind="rasterized"
      pageIndexes={report?.rasterizedPageIndexes ?? []}
    />
  );
}
