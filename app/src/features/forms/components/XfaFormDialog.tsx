import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../../app/navigation/routes";
import { Dialog } from "../../../common/components/Dialog";
import { useEditor, useEditorState } from "../../editor/state/Editor";

/** Explains that the pages of an XFA-only form are a placeholder. */
export function XfaFormDialog(): ReactElement | null {
  const { t } = useTranslation();
  const { store } = useEditor();
  const navigation = useAppNavigation();
  const isVisible = useEditorState((state) => state.showsXfaNotice);
  const closeDialog = (): void => store.setState({ showsXfaNotice: false });
  if (!isVisible) return null;
  return (
    <Dialog
      {...t("errors.XFA_ONLY_FORM", { returnObjects: true })}
      confirmButton={{ label: t("common.back"), onPress: navigation.goBack }}
      secondaryButton={{ label: t("forms.openAnyway"), onPress: closeDialog }}
      onClose={closeDialog}
    />
  );
}
