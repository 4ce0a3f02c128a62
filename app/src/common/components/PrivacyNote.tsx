import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

export function PrivacyNote({
  fileCount = 1,
}: {
  fileCount?: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Icon name="shield-check-outline" size={17} color="success" />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {t("common.staysOnDevice", { count: fileCount })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
  },
  text: { flexShrink: 1 },
});
