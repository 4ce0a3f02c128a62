import { MIME_TYPES } from "@sheaf/common/mimeTypes";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useAppNavigation } from "../../../app/navigation/routes";
import { useServices } from "../../../app/ServicesContext";
import { createStylesHook, useAppTheme } from "../../../app/theme/theme";
import { RADII } from "../../../app/theme/tokens";
import { AppText } from "../../../common/components/AppText";
import { FannedPages } from "../../../common/components/FannedPages";
import { Touchable } from "../../../common/components/Touchable";
import { useAsyncAction } from "../../../common/hooks/useAsyncAction";
import { openTool } from "../services/openTool";

const MAX_ILLUSTRATION_WIDTH = 150;

export function EditorBanner(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { width } = useWindowDimensions();
  const navigation = useAppNavigation();
  const { picker } = useServices();

  const editAction = useAsyncAction(async () => {
    const sources = await picker.pickDocuments([MIME_TYPES.pdf], 1);
    if (sources.length > 0) openTool(navigation, { toolId: "edit", sources });
  });

  return (
    <Touchable
      aria-label={t("home.editTitle")}
      onPress={() => editAction.run()}
    >
      <LinearGradient
        colors={[colors.brandStart, colors.brandEnd]}
        start={[0.15, 0]}
        end={[1, 1]}
        style={styles.banner}
      >
        <View style={styles.labels}>
          <AppText variant="title" color="onBrand">
            {t("home.editTitle")}
          </AppText>
          <AppText variant="caption" color="onBrand">
            {t("home.editHint")}
          </AppText>
          <View style={styles.pill}>
            <AppText variant="bodyStrong" color="brandStart">
              {t("tool.chooseFile", { count: 1 })}
            </AppText>
          </View>
        </View>
        <FannedPages width={Math.min(width * 0.32, MAX_ILLUSTRATION_WIDTH)} />
      </LinearGradient>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingLeft: 18,
    paddingRight: 10,
    borderRadius: RADII.card,
  },
  labels: { flex: 1, alignItems: "flex-start", paddingVertical: 18 },
  pill: {
    marginTop: 12,
    paddingHorizontal: 20,
    paddingVertical: 9,
    borderRadius: RADII.pill,
    backgroundColor: colors.paper,
  },
}));
