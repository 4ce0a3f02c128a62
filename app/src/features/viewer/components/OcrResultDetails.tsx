import { ocrReportSchema } from "@sheaf/common/tools/reading/readingTools";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../../app/navigation/routes";
import { useServices } from "../../../app/ServicesContext";
import { AppText } from "../../../common/components/AppText";
import { ListCard } from "../../../common/components/Card";
import { ListRow } from "../../../common/components/ListRow";
import { Notice } from "../../../common/components/Notice";
import { Section } from "../../../common/components/Section";
import { joinCaption } from "../../../common/formatting/useFormatters";
import { locateOutput } from "../../files/services/exportFiles";
import { openTool } from "../../tools/services/openTool";
import type { ResultDetailsProps } from "../../tools/ToolView";

export function OcrResultDetails({
  entry,
}: ResultDetailsProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sources = [locateOutput(useServices().files, entry.outputs[0])];
  const report = ocrReportSchema.safeParse(entry.report).data;
  if (!report) return null;
  const {
    wordCount,
    recognizedPageCount,
    skippedPageCount,
    doubtfulPageIndexes,
  } = report;
  const emptyOutcome =
    skippedPageCount > 0 && doubtfulPageIndexes.length === 0
      ? "unneeded"
      : "nothingFound";

  return (
    <>
      {wordCount > 0 ? (
        <Notice
          tone="success"
          title={t("viewer.ocrResult.recognized", {
            count: recognizedPageCount,
          })}
          message={joinCaption(
            t("viewer.ocrResult.wordCount", { count: wordCount }),
            skippedPageCount > 0 &&
              t("viewer.ocrResult.skipped", { count: skippedPageCount }),
          )}
        />
      ) : (
        <Notice
          tone={emptyOutcome === "unneeded" ? "info" : "warning"}
          title={t(`viewer.ocrResult.${emptyOutcome}.title`)}
          message={t(`viewer.ocrResult.${emptyOutcome}.message`)}
        />
      )}
      {doubtfulPageIndexes.length > 0 && (
        <Section title={t("viewer.ocrResult.checkTitle")}>
          {wordCount > 0 && (
            <AppText variant="caption" color="textSecondary">
              {t("viewer.ocrResult.checkMessage")}
            </AppText>
          )}
          <ListCard>
            {doubtfulPageIndexes.map((pageIndex) => (
              <ListRow
                key={pageIndex}
                hasChevron
                icon="alert-outline"
                iconColor="warning"
                title={t("viewer.page", { page: pageIndex + 1 })}
                onPress={() =>
                  openTool(navigation, { toolId: "view", sources, pageIndex })
                }
              />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}
