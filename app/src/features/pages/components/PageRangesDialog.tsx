import { parsePageSelection } from "@sheaf/common/pages/pageRanges";
import { captureIssue } from "@sheaf/common/tools/validateOptions";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PromptDialog } from "../../../common/components/PromptDialog";
import { translateError } from "../../../common/formatting/translateError";
import { PAGE_RANGES_KEYBOARD } from "../../tools/components/OptionControl";

interface PageRangesDialogProps {
  pageCount: number;
  initialText: string;
  onSubmit(pageIndexes: number[]): void;
  onClose(): void;
}

export function PageRangesDialog({
  pageCount,
  initialText,
  onSubmit,
  onClose,
}: PageRangesDialogProps): ReactElement {
  const { t } = useTranslation();

  function findError(text: string): string | undefined {
    const [issue] = captureIssue("pageRanges", () =>
      parsePageSelection(text, pageCount),
    );
    return issue && translateError(t, issue).message;
  }

  return (
    <PromptDialog
      title={t("pages.selectPages")}
      confirmLabel={t("pages.select")}
      field={{
        label: t("pages.rangesLabel"),
        hint: t("pages.rangesHint"),
        autoCorrect: false,
        keyboardType: PAGE_RANGES_KEYBOARD,
      }}
      initialText={initialText}
      findError={findError}
      onSubmit={(text) => {
        onSubmit(parsePageSelection(text, pageCount));
        onClose();
      }}
      onClose={onClose}
    />
  );
}
