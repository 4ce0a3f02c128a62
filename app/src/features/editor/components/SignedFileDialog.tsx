import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "../../../common/components/Dialog";
import { useEditor, useEditorState } from "../state/Editor";

export function SignedFileDialog(): ReactElement | null {
  const { t } = useTranslation();
  const { store } = useEditor();
  const unconfirmedRemoval = useEditorState(
    (state) => state.unconfirmedRemoval,
  );
  if (!unconfirmedRemoval) return null;

  const allowRemoval = (): void => {
    store.setState({
      allowsSignatureInvalidation: true,
      unconfirmedRemoval: null,
    });
    unconfirmedRemoval();
  };
  return (
    <Dialog
      title={t("editor.signedFile.title")}
      message={t("editor.signedFile.message")}
      confirmButton={{
        label: t("editor.signedFile.confirm"),
        onPress: allowRemoval,
      }}
      onClose={() => store.setState({ unconfirmedRemoval: null })}
    />
  );
}
