import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import appConfig from "../../../../app.json";
import { useAppTheme } from "../../../app/theme/theme";
import { RADII } from "../../../app/theme/tokens";
import { AppText } from "../../../common/components/AppText";
import { FannedPages } from "../../../common/components/FannedPages";
import { Notice } from "../../../common/components/Notice";

export function AboutSummary(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View style={styles.summary}>
      <View style={styles.identity}>
        <LinearGradient
          colors={[colors.brandStart, colors.brandEnd]}
          start={[0, 0]}
          end={[1, 1]}
          style={styles.logo}
        >
          <FannedPages width={80} />
        </LinearGradient>
        <AppText variant="title">{t("common.appName")}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t("about.version", { version: appConfig.expo.version })}
        </AppText>
      </View>
      <Notice
        tone="info"
        icon="shield-check-outline"
        title={t("about.privacyTitle")}
        message={t("about.privacyMessage")}
      />
      <AppText role="heading" variant="section">
        {t("about.licenses")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 20, paddingVertical: 8 },
  identity: { alignItems: "center" },
  logo: {
    width: 96,
    height: 96,
    marginBottom: 12,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.sheet,
  },
});
