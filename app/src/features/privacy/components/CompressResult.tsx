import { compressReportSchema } from "@sheaf/common/tools/privacy/compressTool";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../common/components/Notice";
import { SizeChangeCard } from "../../../common/components/SizeChangeCard";
import { useFormatters } from "../../../common/formatting/useFormatters";
import type { ResultDetailsProps } from "../../tools/ToolView";

export function CompressResult({
  entry,
}: ResultDetailsProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const { data: report } = compressReportSchema.safeParse(entry.report);
  const outputBytes = entry.outputs[0]?.sizeBytes;
  if (!report || !outputBytes) return null;
  const { isSmaller, targetBytes } = report;
  return (
    <>
      {targetBytes !== null && outputBytes > targetBytes && (
        <Notice
          tone="warning"
          title={t("privacy.compress.missedTitle", {
            size: formatSize(targetBytes),
          })}
          message={t("privacy.compress.missedMessage", {
            size: formatSize(outputBytes),
          })}
        />
      )}
      {isSmaller ? (
        <SizeChangeCard
          inputBytes={entry.inputBytes}
          outputBytes={outputBytes}
        />
      ) : (
        <Notice
          tone="info"
          title={t("privacy.compress.unchangedTitle")}
          message={t("privacy.compress.unchangedMessage")}
        />
      )}
    </>
  );
}
