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
/** About ten metres. */
const COORDINATE_DIGIT_COUNT = 4;

type Direction = "north" | "south" | "east" | "west";

export function MetadataRows({
  metadata: { location, device, date, author },
}: {
  metadata: ImageMetadata;
}): ReactElement {
  const { t, i18n } = useTranslation();

  function formatDegrees(
    degrees: number,
    positive: Direction,
    negative: Direction,
  ): string {
    return t(
      `images.metadata.directions.${degrees < 0 ? negative : positive}`,
      {
        degrees: Math.abs(degrees).toLocaleString(i18n.language, {
          maximumFractionDigits: COORDINATE_DIGIT_COUNT,
        }),
      },
    );
  }

  const texts = {
    location:
      location &&
      `${formatDegrees(location.latitude, "north", "south")}  ${formatDegrees(location.longitude, "east", "west")}`,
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
