import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "../../../common/components/Chip";
import { GoToPageDialog } from "../../../common/components/GoToPageDialog";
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

  function moveSelection(pageIndex: number): void {
    const targetIndex = Math.min(pageIndex, pages.length - count);
    dispatch({ type: "move", targetIndex });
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
        <GoToPageDialog
          pageCount={pages.length}
          texts={{
            title: t("pages.move.title"),
            message: t("pages.move.message", { count }),
            confirmLabel: t("pages.move.confirm"),
          }}
          onSubmit={moveSelection}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
