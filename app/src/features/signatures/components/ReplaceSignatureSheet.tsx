import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../../common/components/AppText";
import { Button } from "../../../common/components/Button";
import { Sheet, type SheetControls } from "../../../common/components/Sheet";
import { Touchable } from "../../../common/components/Touchable";
import { describeSignature } from "../services/describeSignature";
import {
  MAX_SIGNATURE_COUNT,
  useSignatureStore,
} from "../services/signatureStore";
import { SignatureRow } from "./SignatureRow";

interface ReplaceSignatureSheetProps extends SheetControls {
  onReplace(replacedId: string): void;
  onUseOnce(): void;
}

export function ReplaceSignatureSheet({
  onReplace,
  onUseOnce,
  ...controls
}: ReplaceSignatureSheetProps): ReactElement {
  const { t } = useTranslation();
  const signatures = useSignatureStore((state) => state.signatures);
  return (
    <Sheet
      {...controls}
      title={t("signatures.replaceTitle")}
      subtitle={t("signatures.replaceHint", { maximum: MAX_SIGNATURE_COUNT })}
      footer={
        <Button
          variant="tonal"
          label={t("signatures.useOnce")}
          onPress={onUseOnce}
        />
      }
    >
      {signatures.map((signature) => (
        <Touchable
          key={signature.id}
          aria-label={`${t("signatures.replace")}: ${describeSignature(t, signature)}`}
          onPress={() => onReplace(signature.id)}
        >
          <SignatureRow signature={signature}>
            <AppText
              variant="label"
              color="primaryOnPaper"
              style={styles.action}
            >
              {t("signatures.replace")}
            </AppText>
          </SignatureRow>
        </Touchable>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ action: { marginRight: 8 } });
