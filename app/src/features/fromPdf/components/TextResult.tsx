import { KILOBYTE, MEGABYTE } from "@sheaf/common/limits";
import type { ToolId } from "@sheaf/common/tools/toolIds";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { useServices } from "../../../app/ServicesContext";
import { AppText } from "../../../common/components/AppText";
import { Button } from "../../../common/components/Button";
import { TextSkeleton } from "../../../common/components/TextSkeleton";
import { copyText } from "../../../common/copyText";
import { useAsyncAction } from "../../../common/hooks/useAsyncAction";
import { getDocumentUri } from "../../../services/files/directories";
import type { ResultDetailsProps } from "../../tools/ToolView";
import { useTextExcerpt } from "../hooks/useTextExcerpt";
import { CODE_STYLE } from "./codeStyle";
import { ExtractionNotices } from "./ExtractionNotices";
import { MarkdownPreview } from "./MarkdownPreview";
import { PreviewCard } from "./PreviewCard";

/** Each "Show more" moves to the next size. One native text view is slow beyond the last. */
const EXCERPT_BYTE_COUNTS = [2 * KILOBYTE, 10 * KILOBYTE, 30 * KILOBYTE];
/** Android sends a clip in one 1 MB transaction, at two bytes per character. */
const MAX_COPY_BYTES = Platform.select({
  android: 400 * KILOBYTE,
  default: 10 * MEGABYTE,
});

function isProseTool(toolId: ToolId): boolean {
  return ["pdf-to-text", "extract-text", "image-to-text"].includes(toolId);
}

function Excerpt({
  toolId,
  text,
}: {
  toolId: ToolId;
  text: string;
}): ReactElement {
  if (toolId === "pdf-to-markdown") return <MarkdownPreview markdown={text} />;
  return (
    <AppText selectable style={!isProseTool(toolId) && CODE_STYLE}>
      {text}
    </AppText>
  );
}

function CopyButton({
  uri,
  sizeBytes,
}: {
  uri: string;
  sizeBytes: number;
}): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices();
  const { run, isRunning } = useAsyncAction(async () =>
    copyText(await files.readText(uri)),
  );
  if (sizeBytes > MAX_COPY_BYTES)
    return (
      <AppText variant="caption" color="textSecondary" align="right">
        {t("fromPdf.tooLongToCopy")}
      </AppText>
    );
  return (
    <Button
      isCompact
      variant="tonal"
      icon="content-copy"
      label={t("common.copy")}
      isBusy={isRunning}
      onPress={run}
    />
  );
}

/** Shows the start of a text output, and copies all of it. */
export function TextResult({ entry }: ResultDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { relativePath, sizeBytes } = entry.outputs[0];
  const uri = getDocumentUri(useServices().files, relativePath);
  const [stepIndex, setStepIndex] = useState(0);
  const byteCount = Math.min(sizeBytes, EXCERPT_BYTE_COUNTS[stepIndex] ?? 0);
  const { text, hasFailed } = useTextExcerpt(uri, byteCount);
  const isTruncated = byteCount < sizeBytes;

  const footer =
    stepIndex < EXCERPT_BYTE_COUNTS.length - 1 ? (
      <Button
        variant="text"
        label={t("fromPdf.showMore")}
        onPress={() => setStepIndex(stepIndex + 1)}
      />
    ) : (
      <AppText
        variant="caption"
        color="textSecondary"
        align="center"
        style={styles.content}
      >
        {t("fromPdf.restInFile")}
      </AppText>
    );

  return (
    <>
      <ExtractionNotices entry={entry} />
      <PreviewCard
        title={t(
          isProseTool(entry.toolId) ? "fromPdf.text" : "fromPdf.preview",
        )}
        accessory={<CopyButton uri={uri} sizeBytes={sizeBytes} />}
        footer={isTruncated && text !== null && footer}
      >
        <View style={styles.content}>
          {hasFailed && (
            <AppText color="textSecondary">
              {t("fromPdf.previewFailed")}
            </AppText>
          )}
          {!hasFailed && text === null && (
            <TextSkeleton style={styles.skeleton} />
          )}
          {text !== null && (
            <Excerpt
              toolId={entry.toolId}
              text={text.trimEnd() + (isTruncated ? "…" : "")}
            />
          )}
        </View>
      </PreviewCard>
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: 16 },
  skeleton: { height: 120 },
});
