import { clamp } from "@sheaf/common/math/clamp";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createStylesHook, useAppTheme } from "../../../app/theme/theme";
import { MIN_TOUCH_SIZE, RADII } from "../../../app/theme/tokens";
import { Touchable } from "../../../common/components/Touchable";
import { describeSignature } from "../services/describeSignature";
import type { Signature } from "../services/signatureStore";
import { SignatureImage } from "./SignatureImage";

const IMAGE_HEIGHT = 24;
const MAX_IMAGE_WIDTH = 90;

interface SignatureChipProps {
  signature: Signature;
  /** Whether a tap on the page adds this signature. */
  isCurrent: boolean;
  onPress(): void;
}

export function SignatureChip({
  signature,
  isCurrent,
  onPress,
}: SignatureChipProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { outline } = signature;
  const naturalWidth = (IMAGE_HEIGHT * outline.width) / outline.height;
  const width = clamp(naturalWidth, IMAGE_HEIGHT, MAX_IMAGE_WIDTH);
  return (
    <Touchable
      aria-label={t("signatures.add", {
        name: describeSignature(t, signature),
      })}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isCurrent && styles.current]}>
        <View style={[styles.image, { width }]}>
          <SignatureImage
            isCentered
            outline={outline}
            color={isCurrent ? colors.primary : colors.text}
          />
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  chip: {
    paddingHorizontal: 11,
    paddingVertical: 5,
    borderWidth: 1,
    borderRadius: RADII.pill,
    borderColor: colors.border,
  },
  current: {
    borderColor: colors.primaryContainer,
    backgroundColor: colors.primaryContainer,
  },
  image: { height: IMAGE_HEIGHT },
}));
