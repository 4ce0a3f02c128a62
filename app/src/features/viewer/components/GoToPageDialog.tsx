import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PromptDialog } from "../../../common/components/PromptDialog";
import type { ViewerProps } from "../services/Viewer";

function parsePageNumber(text: string): number {
  return Number(text.normalize("NFKC"));
}

export function GoToPageDialog({
  viewer: { canvas },
  onClose,
}: ViewerProps & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const pageCount = canvas.pageSizes.length;

  function goToPage(text: string): void {
    onClose();
    canvas.scrollToPage(parsePageNumber(text) - 1);
  }

  return (
    <PromptDialog
      title={t("viewer.goToPage.title")}
      confirmLabel={t("viewer.goToPage.confirm")}
      field={{
        label: t("viewer.goToPage.field"),
        placeholder: t("viewer.goToPage.range", { pageCount }),
        keyboardType: "number-pad",
      }}
      findError={(text) =>
        canvas.pageSizes[parsePageNumber(text) - 1]
          ? undefined
          : t("viewer.goToPage.error", { pageCount })
      }
      onSubmit={goToPage}
      onClose={onClose}
    />
  );
}
