import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createStylesHook } from "../../../app/theme/theme";
import { RADII } from "../../../app/theme/tokens";
import { describeSignature } from "../services/describeSignature";
import type { Signature } from "../services/signatureStore";
import { SignatureImage } from "./SignatureImage";

interface SignatureRowProps {
  signature: Signature;
  /** The row's action. */
  children: ReactNode;
}

export function SignatureRow({
  signature,
  children,
}: SignatureRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View
        accessible
        role="img"
        aria-label={describeSignature(t, signature)}
        style={styles.image}
      >
        <SignatureImage outline={signature.outline} color={signature.color} />
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingLeft: 16,
    paddingRight: 8,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: colors.border,
    backgroundColor: colors.paper,
  },
  image: { flex: 1, height: 40 },
}));
