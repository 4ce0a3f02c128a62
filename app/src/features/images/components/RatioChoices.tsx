import { fitInRect } from "@sheaf/common/geometry/fitInRect";
import {
  CROP_RATIOS,
  getAspectRatio,
  type CropRatio,
} from "@sheaf/common/tools/images/framingTools";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { createStylesHook, useAppTheme } from "../../../app/theme/theme";
import {
  CONTROL_HEIGHT,
  RADII,
  SCREEN_MARGIN,
} from "../../../app/theme/tokens";
import { AppText } from "../../../common/components/AppText";
import { Icon } from "../../../common/components/Icon";
import { Touchable } from "../../../common/components/Touchable";

const SHAPE_BOUNDS = { x: 0, y: 0, w: 26, h: 26 };
const ICONS = { free: "crop-free", original: "image-outline" } as const;

interface RatioChoicesProps {
  value: CropRatio;
  onChange(ratio: CropRatio): void;
}

/** Each ratio is shown as a rectangle of its proportions. */
export function RatioChoices({
  value,
  onChange,
}: RatioChoicesProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const styles = useStyles();

  function renderChoice(ratio: CropRatio): ReactElement {
    const isSelected = ratio === value;
    const color = isSelected ? "primary" : "textSecondary";
    const isNamed = ratio === "free" || ratio === "original";
    const label = isNamed ? t(`images.crop.${ratio}`) : ratio;
    const { w, h } = fitInRect(
      { width: getAspectRatio(ratio, { width: 1, height: 1 }), height: 1 },
      SHAPE_BOUNDS,
    );
    return (
      <Touchable
        key={ratio}
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        onPress={() => onChange(ratio)}
        style={styles.choice}
      >
        <View style={[styles.badge, isSelected && styles.selectedBadge]}>
          {isNamed ? (
            <Icon name={ICONS[ratio]} size={28} color={color} />
          ) : (
            <View
              style={[
                styles.shape,
                { width: w, height: h, borderColor: colors[color] },
              ]}
            />
          )}
        </View>
        <AppText variant="tile" color={color}>
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t("images.crop.ratio")}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {CROP_RATIOS.map(renderChoice)}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scroller: { marginHorizontal: -SCREEN_MARGIN },
  row: {
    flexGrow: 1,
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: SCREEN_MARGIN,
  },
  choice: { alignItems: "center", gap: 6 },
  badge: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.card,
  },
  selectedBadge: { backgroundColor: colors.primaryContainer },
  shape: { borderWidth: 2, borderRadius: 4 },
}));
