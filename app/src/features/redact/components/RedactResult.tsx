import { redactReportSchema } from "@sheaf/common/tools/privacy/redactTool";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../common/components/Notice";
import type { ResultDetailsProps } from "../../tools/ToolView";
import { PagesWarning } from "./PagesWarning";

export function RedactResult({
  entry,
}: ResultDetailsProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: report } = redactReportSchema.safeParse(entry.report);
  if (!report) return null;
  const { markCount, removedAttachmentCount } = report;
  const summary =
    markCount > 0
      ? {
          title: t("privacy.redact.removed", { count: markCount }),
          message: t("privacy.redact.verified"),
        }
      : {
          title: t("privacy.redact.hiddenOnly.title"),
          message: t("privacy.redact.hiddenOnly.message"),
        };
  return (
    <>
      <PagesWarning
        kind="unsearched"
        pageIndexes={report.unsearchedPageIndexes}
      />
      <Notice tone="success" icon="shield-check-outline" {...summary} />
      <PagesWarning
        kind="rasterized"
        pageIndexes={report.rasterizedPageIndexes}
      />
      {removedAttachmentCount > 0 && (
        <Notice
          tone="info"
          icon="paperclip"
          title={t("privacy.redact.attachments.title", {
            count: removedAttachmentCount,
          })}
          message={t("privacy.redact.attachments.message")}
        />
      )}
    </>
  );
}
