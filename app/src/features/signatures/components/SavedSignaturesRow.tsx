import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "../../../common/components/ListRow";
import {
  MAX_SIGNATURE_COUNT,
  useSignatureStore,
} from "../services/signatureStore";
import { SavedSignaturesSheet } from "./SavedSignaturesSheet";

export function SavedSignaturesRow(): ReactElement {
  const { t } = useTranslation();
  const savedCount = useSignatureStore((state) => state.signatures.length);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        icon="signature-freehand"
        title={t("signatures.saved")}
        value={t("signatures.savedCount", {
          savedCount,
          maximum: MAX_SIGNATURE_COUNT,
        })}
        onPress={() => setIsSheetVisible(true)}
      />
      <SavedSignaturesSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
