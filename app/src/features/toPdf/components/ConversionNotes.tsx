import { conversionReportSchema } from "@sheaf/common/toPdf/ConversionReport";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../common/components/Notice";
import type { ResultDetailsProps } from "../../tools/ToolView";

/** Tells the user what the PDF lacks, compared with its source. */
export function ConversionNotes({
  entry,
}: ResultDetailsProps): ReactElement | null {
  const { t } = useTranslation();
  const report = conversionReportSchema.safeParse(entry.report).data;
  if (!report) return null;
  const names = conversionReportSchema
    .keyof()
    .options.filter((name) => report[name] > 0);
  return (
    <>
      {names.map((name) => (
        <Notice
          key={name}
          tone="warning"
          title={t(`toPdf.notes.${name}.title`, { count: report[name] })}
          message={t(`toPdf.notes.${name}.message`)}
        />
      ))}
    </>
  );
}
