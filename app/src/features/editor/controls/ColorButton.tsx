import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createStylesHook } from "../../../app/theme/theme";
import { MIN_TOUCH_SIZE, RADII } from "../../../app/theme/tokens";
import { Touchable } from "../../../common/components/Touchable";

interface ColorButtonProps {
  color: string;
  isExpanded: boolean;
  onPress(): void;
}

/** Shows the current colour in a bar that has no room for the swatches. */
export function ColorButton({
  color,
  isExpanded,
  onPress,
}: ColorButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t("editor.color")}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.button}
    >
      <View style={[styles.swatch, { backgroundColor: color }]} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  swatch: {
    width: 26,
    height: 26,
    borderWidth: 1,
    borderRadius: RADII.pill,
    borderColor: colors.textSecondary,
  },
}));
