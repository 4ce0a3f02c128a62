import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createStylesHook } from "../../app/theme/theme";
import { SCREEN_MARGIN } from "../../app/theme/tokens";
import { AppText } from "../../common/components/AppText";
import { Icon } from "../../common/components/Icon";

/** Fills the banner with one of Sheaf's own tips. It uses no network and no personal data. */
export function TipsAdSlot(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [randomFraction] = useState(Math.random);
  const tips = t("home.tips", { returnObjects: true });
  return (
    <View style={styles.banner}>
      <Icon name="lightbulb-on-outline" size={20} color="primary" />
      <AppText variant="caption" numberOfLines={2} style={styles.text}>
        {tips[Math.floor(randomFraction * tips.length)]}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  banner: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 10,
    paddingHorizontal: SCREEN_MARGIN,
    backgroundColor: colors.tint,
  },
  text: { flexShrink: 1 },
}));
