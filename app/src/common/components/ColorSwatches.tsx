import { LinearGradient } from "expo-linear-gradient";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createStylesHook } from "../../app/theme/theme";
import { MIN_TOUCH_SIZE, RADII } from "../../app/theme/tokens";
import { getColorName } from "../formatting/getColorName";
import { ColorPickerSheet } from "./ColorPickerSheet";
import { Touchable } from "./Touchable";

const SPECTRUM = [
  "#ef4444",
  "#facc15",
  "#22c55e",
  "#3b82f6",
  "#d946ef",
] as const;

interface ColorSwatchesProps {
  label: string;
  /** Colours as `#rrggbb`. */
  presets: readonly string[];
  value: string;
  /** Defaults to true. */
  allowsCustomColor?: boolean;
  onChange(color: string): void;
}

interface SwatchProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  children: ReactNode;
}

function Swatch({
  label,
  isSelected,
  onPress,
  children,
}: SwatchProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        {children}
      </View>
    </Touchable>
  );
}

/** Preset colours, followed by a swatch that opens the colour picker. */
export function ColorSwatches({
  label,
  presets,
  value,
  allowsCustomColor = true,
  onChange,
}: ColorSwatchesProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const isCustom = !presets.includes(value);
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {presets.map((color) => (
        <Swatch
          key={color}
          label={t(`common.colors.${getColorName(color)}`)}
          isSelected={color === value}
          onPress={() => onChange(color)}
        >
          <View
            style={[styles.dot, styles.outlined, { backgroundColor: color }]}
          />
        </Swatch>
      ))}
      {allowsCustomColor && (
        <Swatch
          label={t("common.customColor")}
          isSelected={isCustom}
          onPress={() => setIsPickerVisible(true)}
        >
          <LinearGradient
            colors={SPECTRUM}
            start={[0.1, 0.1]}
            end={[0.9, 0.9]}
            style={styles.dot}
          >
            {isCustom && (
              <View style={[styles.customColor, { backgroundColor: value }]} />
            )}
          </LinearGradient>
        </Swatch>
      )}
      <ColorPickerSheet
        isVisible={isPickerVisible}
        value={value}
        onChange={onChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1 },
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  ring: {
    padding: 2,
    borderWidth: 2,
    borderRadius: RADII.pill,
    borderColor: colors.transparent,
  },
  selectedRing: { borderColor: colors.primary },
  dot: { width: 26, height: 26, borderRadius: 13 },
  outlined: { borderWidth: 1, borderColor: colors.textSecondary },
  customColor: { flex: 1, margin: 4, borderRadius: RADII.pill },
}));
