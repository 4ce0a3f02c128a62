import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../../common/components/Card";
import { FileRow } from "../../../common/components/FileRow";
import { Skeleton } from "../../../common/components/Skeleton";
import {
  joinCaption,
  useFormatters,
} from "../../../common/formatting/useFormatters";
import { LIST_THUMBNAIL_SIZE } from "../../../common/previews/Thumbnail";
import type { PendingImport } from "../services/InputList";

export function PendingFileCard({
  fileName,
  fraction,
}: PendingImport): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  return (
    <Card aria-busy>
      <FileRow
        name={fileName}
        caption={joinCaption(
          t("intake.opening"),
          fraction > 0 && formatPercent(fraction),
        )}
        thumbnail={<Skeleton style={LIST_THUMBNAIL_SIZE} />}
      />
    </Card>
  );
}
