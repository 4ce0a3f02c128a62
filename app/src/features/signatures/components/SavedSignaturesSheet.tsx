import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../../common/components/IconButton";
import { Notice } from "../../../common/components/Notice";
import { Sheet, type SheetControls } from "../../../common/components/Sheet";
import { showSnackbar } from "../../../common/snackbar/snackbarStore";
import { describeSignature } from "../services/describeSignature";
import {
  deleteSignature,
  useSignatureStore,
  type Signature,
} from "../services/signatureStore";
import { SignatureRow } from "./SignatureRow";

export function SavedSignaturesSheet(controls: SheetControls): ReactElement {
  const { t } = useTranslation();
  const signatures = useSignatureStore((state) => state.signatures);

  function deleteWithUndo(signature: Signature): void {
    const restoreSignature = deleteSignature(signature);
    showSnackbar({
      text: t("signatures.deleted"),
      action: { label: t("common.undo"), onPress: restoreSignature },
    });
  }

  return (
    <Sheet
      {...controls}
      title={t("signatures.saved")}
      subtitle={signatures.length > 0 ? t("signatures.savedHint") : undefined}
    >
      {signatures.map((signature) => (
        <SignatureRow key={signature.id} signature={signature}>
          <IconButton
            icon="trash-can-outline"
            color="onPaper"
            label={t("signatures.delete", {
              name: describeSignature(t, signature),
            })}
            onPress={() => deleteWithUndo(signature)}
          />
        </SignatureRow>
      ))}
      {signatures.length === 0 && (
        <Notice
          tone="info"
          icon="signature-freehand"
          title={t("signatures.emptyTitle")}
          message={t("signatures.emptyMessage")}
        />
      )}
    </Sheet>
  );
}
