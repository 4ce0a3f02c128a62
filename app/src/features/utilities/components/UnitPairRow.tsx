import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createStylesHook } from "../../../app/theme/theme";
import { RADII } from "../../../app/theme/tokens";
import type { Choice } from "../../../common/components/Choice";
import { IconButton } from "../../../common/components/IconButton";
import type { UnitPair } from "../services/units";
import { UnitPicker } from "./UnitPicker";

interface UnitPairRowProps {
  pair: UnitPair;
  units: readonly Choice<string>[];
  onChange(pair: UnitPair): void;
}

export function UnitPairRow({
  pair,
  units,
  onChange,
}: UnitPairRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fromUnitId, toUnitId } = pair;
  return (
    <View style={styles.row}>
      <UnitPicker
        label={t("units.from")}
        choices={units}
        value={fromUnitId}
        onChange={(id) => onChange({ ...pair, fromUnitId: id })}
      />
      <View style={styles.swapButton}>
        <IconButton
          icon="swap-horizontal"
          color="primary"
          label={t("units.swap")}
          onPress={() =>
            onChange({ ...pair, fromUnitId: toUnitId, toUnitId: fromUnitId })
          }
        />
      </View>
      <UnitPicker
        label={t("units.to")}
        choices={units}
        value={toUnitId}
        onChange={(id) => onChange({ ...pair, toUnitId: id })}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: "row", gap: 6 },
  swapButton: {
    alignSelf: "center",
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
