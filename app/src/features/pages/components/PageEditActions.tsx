import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../common/components/Button";
import { Dialog } from "../../../common/components/Dialog";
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
  onSave(): void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [savedPages, setSavedPages] = useState(list.pages);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const isEdited = list.previous !== null;
  usePreventRemove(
    isFocused && isEdited && list.pages !== savedPages,
    ({ data }) => setBlockedAction(data.action),
  );

  function savePages(): void {
    expireSnackbar();
    setSavedPages(list.pages);
    onSave();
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
      {blockedAction && (
        <Dialog
          title={t("pages.discard.title")}
          message={t("pages.discard.message")}
          confirmButton={{
            variant: "destructive",
            label: t("pages.discard.confirm"),
            onPress: () => navigation.dispatch(blockedAction),
          }}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </>
  );
}
