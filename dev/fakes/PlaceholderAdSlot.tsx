import { createStylesHook } from "@sheaf/app/app/theme/theme";
import { AppText } from "@sheaf/app/common/components/AppText.tsx";
import type { AdSlotProps } from "@sheaf/app/services/ads/AdSlot";
import type { ReactElement } from "react";
import { View } from "react-native";

export function PlaceholderAdSlot({
  isPersonalized,
}: AdSlotProps): ReactElement {
  const styles = useStyles();
  const label = isPersonalized ? "Ad banner (personalized)" : "Ad banner";
  return (
    <View style={styles.banner}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  banner: {
    height: 50,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.canvas,
  },
}));
