import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import {
  POSITION_ANCHORS,
  type StampPosition,
} from "@sheaf/common/layout/positions";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createStylesHook } from "../../../app/theme/theme";
import { MIN_TOUCH_SIZE, RADII } from "../../../app/theme/tokens";
import { AppText } from "../../../common/components/AppText";
import { Card } from "../../../common/components/Card";
import { Section } from "../../../common/components/Section";
import { Touchable } from "../../../common/components/Touchable";

interface PositionPickerProps<Position> {
  positions: readonly Position[];
  value: unknown;
  /** Returns what a cell shows instead of a dot. */
  getText?(position: Position): string;
  onChange(position: Position): void;
}

/** A diagram of a page with one radio button at each position. */
export function PositionPicker<Position extends StampPosition>({
  positions,
  value,
  getText,
  onChange,
}: PositionPickerProps<Position>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const rows = groupConsecutive(
    positions,
    (first, second) => POSITION_ANCHORS[first].y === POSITION_ANCHORS[second].y,
  );

  function renderCell(position: Position): ReactElement {
    const isSelected = position === value;
    const text = getText?.(position);
    return (
      <Touchable
        key={position}
        role="radio"
        aria-label={t(`layout.positions.${position as StampPosition}`)}
        aria-checked={isSelected}
        onPress={() => onChange(position)}
        style={[styles.cell, isSelected && styles.selectedCell]}
      >
        {text ? (
          <AppText
            variant="label"
            color={isSelected ? "primary" : "text"}
            align="center"
            numberOfLines={2}
          >
            {text}
          </AppText>
        ) : (
          <View style={[styles.dot, isSelected && styles.selectedDot]} />
        )}
      </Touchable>
    );
  }

  return (
    <Section isMinor title={t("layout.position")}>
      <Card
        role="radiogroup"
        aria-label={t("layout.position")}
        style={styles.page}
      >
        {rows.map((row) => (
          <View key={row[0]} style={styles.row}>
            {row.map(renderCell)}
          </View>
        ))}
      </Card>
    </Section>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  page: { padding: 4 },
  row: { flexDirection: "row", justifyContent: "center" },
  cell: {
    width: "33.3%",
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 6,
    borderRadius: 12,
  },
  selectedCell: { backgroundColor: colors.primaryContainer },
  dot: {
    width: 12,
    height: 12,
    borderWidth: 1.5,
    borderRadius: RADII.pill,
    borderColor: colors.textSecondary,
  },
  selectedDot: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
