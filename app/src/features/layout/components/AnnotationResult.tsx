import { annotationReportSchema } from "@sheaf/common/tools/layout/annotationTools";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../common/components/Notice";
import type { ResultDetailsProps } from "../../tools/ToolView";

/** Says how many items Flatten or Remove annotations found. */
export function AnnotationResult({
  entry,
}: ResultDetailsProps): ReactElement | null {
  const { t } = useTranslation();
  const count = annotationReportSchema.safeParse(entry.report).data
    ?.annotationCount;
  const action = entry.toolId === "flatten" ? "flattened" : "removed";
  if (count === undefined) return null;
  if (count > 0)
    return (
      <Notice tone="success" title={t(`layout.${action}.count`, { count })} />
    );
  return (
    <Notice
      tone="info"
      title={t(`layout.${action}.none`)}
      message={t("layout.alreadyPartOfPage")}
    />
  );
}
