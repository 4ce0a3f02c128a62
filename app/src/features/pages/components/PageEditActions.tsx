import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../common/components/Button";
import { DiscardGuard } from "../../../common/components/DiscardGuard";
import { IconButton } from "../../../common/components/IconButton";
import { expireSnackbar } from "../../../common/snackbar/snackbarStore";
import type { PageList } from "../hooks/usePageList";
import { SelectionMenu } from "./SelectionMenu";

/** The header actions of a grid that edits pages. Leaving with unsaved edits asks first. */
export function PageEditActions({
  list,
  onSave,
}: {
  list: PageList;
  /** Starts the Job, which calls `onSuccess`. */
  onSave(onSuccess: () => void): void;
}): ReactElement {
  const { t } = useTranslation();
  const [savedPages, setSavedPages] = useState(list.pages);
  const isEdited = list.previous !== null;

  function savePages(): void {
    expireSnackbar();
    onSave(() => setSavedPages(list.pages));
  }

  return (
    <>
      <IconButton
        icon="undo"
        label={t("common.undo")}
        isDisabled={!isEdited}
        onPress={() => list.dispatch({ type: "undo" })}
      />
      <SelectionMenu list={list} />
      <Button
        isCompact
        label={t("common.save")}
        isDisabled={!isEdited}
        onPress={savePages}
      />
      <DiscardGuard
        isActive={isEdited && list.pages !== savedPages}
        title={t("pages.discard.title")}
        message={t("pages.discard.message")}
        confirmLabel={t("pages.discard.confirm")}
      />
    </>
  );
}
