import type { ImageMetadata } from "@sheaf/common/queries/imageToolQueries";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../common/components/AppText";
import { Icon } from "../../../common/components/Icon";

const ICONS = {
  location: "map-marker-outline",
  device: "cellphone",
  date: "calendar-outline",
  author: "account-outline",
  other: "tag-outline",
} as const;
const NAMES = Object.keys(ICONS) as (keyof typeof ICONS)[];
/** About one metre. */
const COORDINATE_DIGIT_COUNT = 5;

export function MetadataRows({
  metadata: { location, device, date, author },
}: {
  metadata: ImageMetadata;
}): ReactElement {
  const { t, i18n } = useTranslation();
  const texts = {
    location:
      location &&
      [location.latitude, location.longitude]
        .map((degrees) => degrees.toFixed(COORDINATE_DIGIT_COUNT))
        .join(", "),
    device,
    date:
      date &&
      new Date(date).toLocaleString(i18n.language, {
        year: "numeric",
        month: "short",
        day: "numeric",
        hour: "numeric",
        minute: "2-digit",
      }),
    author,
    other: t("images.metadata.otherValue"),
  };
  return (
    <>
      <AppText role="heading" variant="section">
        {t("images.metadata.found")}
      </AppText>
      {NAMES.filter((name) => texts[name]).map((name) => (
        <View key={name} style={styles.row}>
          <Icon
            name={ICONS[name]}
            size={21}
            color={name === "location" ? "error" : "primary"}
          />
          <AppText variant="bodyMedium">{t(`images.metadata.${name}`)}</AppText>
          <AppText
            color="textSecondary"
            align="right"
            numberOfLines={2}
            style={styles.value}
          >
            {texts[name]}
          </AppText>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 10 },
  value: { flex: 1 },
});
