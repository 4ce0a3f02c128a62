import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../common/components/AppText";
import { ListCard } from "../../../common/components/Card";
import { Icon } from "../../../common/components/Icon";
import { Touchable } from "../../../common/components/Touchable";
import { copyText } from "../../../common/copyText";

interface CopyableRow {
  label: string;
  /** A row without a value is omitted. */
  value: string | null | undefined;
}

/** A card of labelled values, each copied by a tap. */
export function CopyableRows({
  rows,
}: {
  rows: readonly CopyableRow[];
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard>
      {rows.map(({ label, value }, index) =>
        typeof value === "string" ? (
          <Touchable
            key={index}
            accessibilityHint={t("common.copy")}
            onPress={() => copyText(value)}
            style={styles.row}
          >
            <View style={styles.labels}>
              <AppText variant="caption" color="textSecondary">
                {label}
              </AppText>
              <AppText
                variant="bodyMedium"
                color={value ? "text" : "textSecondary"}
              >
                {value || t("utilities.emptyValue")}
              </AppText>
            </View>
            <Icon name="content-copy" size={19} color="textSecondary" />
          </Touchable>
        ) : null,
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  labels: { flex: 1 },
});
