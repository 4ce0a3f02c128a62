import { formatPageRanges } from "@sheaf/common/pages/formatPageRanges";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../common/components/Notice";
import type { TextMarks } from "../hooks/useTextMarks";

/** Names the pages that have no text to search, and offers OCR for them. */
export function ScanNotice({
  scannedPageIndexes,
  recognition,
}: Pick<TextMarks, "scannedPageIndexes" | "recognition">): ReactElement | null {
  const { t } = useTranslation();
  const { recognizedPageIndexes, completedCount } = recognition;
  const count = scannedPageIndexes.length;
  if (recognizedPageIndexes.length > 0)
    return (
      <Notice
        tone="info"
        title={t("privacy.redact.scans.doneTitle")}
        message={t("privacy.redact.scans.doneMessage")}
      />
    );
  if (count === 0) return null;
  if (completedCount !== null) {
    return (
      <Notice
        tone="info"
        icon="text-recognition"
        title={t("privacy.redact.scans.progress", {
          page: completedCount + 1,
          pageCount: count,
        })}
        action={{
          label: t("common.cancel"),
          onPress: recognition.cancelRecognition,
        }}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      title={t("privacy.redact.scans.title", {
        count,
        pages: formatPageRanges(scannedPageIndexes),
      })}
      message={t("privacy.redact.scans.message")}
      action={{
        label: t("privacy.redact.scans.recognize"),
        onPress: () => recognition.startRecognition(scannedPageIndexes),
      }}
    />
  );
}
