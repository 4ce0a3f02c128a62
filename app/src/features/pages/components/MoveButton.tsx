import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "../../../common/components/Chip";
import { PromptDialog } from "../../../common/components/PromptDialog";
import { showSnackbar } from "../../../common/snackbar/snackbarStore";
import type { PageList } from "../hooks/usePageList";

/** Moves the selection to a typed page number. */
export function MoveButton({
  list: { pages, selectedKeys, dispatch },
}: {
  list: PageList;
}): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const count = selectedKeys.size;

  function findError(text: string): string | undefined {
    const pageNumber = Number(text);
    const isValid =
      Number.isInteger(pageNumber) &&
      pageNumber >= 1 &&
      pageNumber <= pages.length;
    return isValid
      ? undefined
      : t("pages.move.invalidNumber", { maximum: pages.length });
  }

  function moveSelection(text: string): void {
    const targetIndex = Math.min(Number(text) - 1, pages.length - count);
    dispatch({ type: "move", targetIndex });
    setIsOpen(false);
    showSnackbar({
      text: t("pages.move.done", { pageNumber: targetIndex + 1 }),
    });
  }

  return (
    <>
      <Chip
        icon="arrow-all"
        label={t("pages.move.title")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PromptDialog
          title={t("pages.move.title")}
          message={t("pages.move.message", { count })}
          confirmLabel={t("pages.move.confirm")}
          field={{
            label: t("pages.move.label"),
            placeholder: `1–${pages.length}`,
            keyboardType: "number-pad",
          }}
          findError={findError}
          onSubmit={moveSelection}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
