import { getTotalBytes } from "@sheaf/common/model/files";
import { batchReportSchema } from "@sheaf/common/tools/images/imageToolDefaults";
import { imageTextReportSchema } from "@sheaf/common/tools/images/imageTools";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../common/components/Notice";
import { SizeChangeCard } from "../../../common/components/SizeChangeCard";
import { abbreviateFileName } from "../../../common/formatting/abbreviateFileName";
import { translateError } from "../../../common/formatting/translateError";
import { TextResult } from "../../fromPdf/components/TextResult";
import type { ResultDetailsProps } from "../../tools/ToolView";

/** Names each picture that has no output, with the reason. */
export function SkippedPictures({ entry }: ResultDetailsProps): ReactElement {
  const { t } = useTranslation();
  const failures = batchReportSchema.safeParse(entry.report).data?.failures;
  return (
    <>
      {failures?.map((failure, index) => (
        <Notice
          key={index}
          tone="warning"
          title={t("images.skipped", {
            fileName: abbreviateFileName(failure.fileName),
          })}
          message={translateError(t, failure).message}
        />
      ))}
    </>
  );
}

export function CompressImageResult({
  entry,
}: ResultDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { inputBytes } =
    batchReportSchema.safeParse(entry.report).data ?? entry;
  const outputBytes = getTotalBytes(entry.outputs);
  return (
    <>
      <SkippedPictures entry={entry} />
      {outputBytes < inputBytes ? (
        <SizeChangeCard inputBytes={inputBytes} outputBytes={outputBytes} />
      ) : (
        <Notice
          tone="info"
          title={t("images.compress.unchangedTitle")}
          message={t("images.compress.unchangedMessage")}
        />
      )}
    </>
  );
}

export function MetadataResult({ entry }: ResultDetailsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SkippedPictures entry={entry} />
      <Notice
        tone="success"
        title={t("images.metadata.removedTitle")}
        message={t("images.metadata.removedMessage")}
      />
    </>
  );
}

export function ImageTextResult({ entry }: ResultDetailsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {imageTextReportSchema.safeParse(entry.report).data?.isDoubtful && (
        <Notice
          tone="warning"
          title={t("images.recognition.doubtfulTitle")}
          message={t("images.recognition.doubtfulMessage")}
        />
      )}
      <TextResult entry={entry} />
    </>
  );
}
