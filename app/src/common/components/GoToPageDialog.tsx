import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PromptDialog } from "./PromptDialog";

interface GoToPageDialogProps {
  pageCount: number;
  /** Replaces the texts of “Go to page”. */
  texts?: { title: string; message: string; confirmLabel: string };
  onSubmit(pageIndex: number): void;
  onClose(): void;
}

function parsePageNumber(text: string): number {
  return Number(text.normalize("NFKC"));
}

function isPageNumber(value: number, pageCount: number): boolean {
  return Number.isInteger(value) && value >= 1 && value <= pageCount;
}

export function GoToPageDialog({
  pageCount,
  texts,
  onSubmit,
  onClose,
}: GoToPageDialogProps): ReactElement {
  const { t } = useTranslation();

  function goToPage(text: string): void {
    onClose();
    onSubmit(parsePageNumber(text) - 1);
  }

  return (
    <PromptDialog
      title={t("viewer.goToPage.title")}
      confirmLabel={t("viewer.goToPage.confirm")}
      {...texts}
      field={{
        label: t("viewer.goToPage.field"),
        placeholder: t("viewer.goToPage.range", { pageCount }),
        keyboardType: "number-pad",
      }}
      findError={(text) =>
        isPageNumber(parsePageNumber(text), pageCount)
          ? undefined
          : t("viewer.goToPage.error", { pageCount })
      }
      onSubmit={goToPage}
      onClose={onClose}
    />
  );
}
