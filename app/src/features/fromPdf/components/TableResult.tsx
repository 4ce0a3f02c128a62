import {
  tableReportSchema,
  type TableReport,
} from "@sheaf/common/tools/fromPdf/extractionReport";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { createStylesHook } from "../../../app/theme/theme";
import { AppText } from "../../../common/components/AppText";
import { joinCaption } from "../../../common/formatting/useFormatters";
import type { ResultDetailsProps } from "../../tools/ToolView";
import { ExtractionNotices } from "./ExtractionNotices";
import { PreviewCard } from "./PreviewCard";

/** Gives an empty cell the height of the others. */
const NO_BREAK_SPACE = "\u00a0";

/** Laid out by column, so that each is as wide as its longest text. */
function PreviewGrid({
  rows,
}: {
  rows: TableReport["previewRows"];
}): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.grid}>
      {rows[0]?.map((_, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {rows.map(({ [columnIndex]: cell }, rowIndex) => (
            <View
              key={rowIndex}
              style={[
                styles.cell,
                rowIndex === 0 ? styles.headerCell : styles.bodyCell,
              ]}
            >
              <AppText
                variant={rowIndex === 0 ? "label" : "caption"}
                align={cell?.isNumber ? "right" : "left"}
                numberOfLines={1}
                style={styles.figures}
              >
                {cell?.text || NO_BREAK_SPACE}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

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
        <PreviewGrid rows={report.previewRows} />
      </PreviewCard>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  grid: { flexGrow: 1, gap: 1, backgroundColor: colors.border },
  column: { flexGrow: 1, gap: 1 },
  cell: { paddingHorizontal: 12, paddingVertical: 8 },
  headerCell: { backgroundColor: colors.tint },
  bodyCell: { backgroundColor: colors.surface },
  figures: { fontVariant: ["tabular-nums"] },
}));
