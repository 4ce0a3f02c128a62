import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChipGroup } from "../../../common/components/ChipGroup";
import type { IconName } from "../../../common/components/Icon";
import { IconButton } from "../../../common/components/IconButton";
import { Screen } from "../../../common/components/Screen";
import { Section } from "../../../common/components/Section";
import { TextField } from "../../../common/components/TextField";
import { ToolHeader } from "../../tools/components/ToolHeader";
import type { ToolScreenProps } from "../../tools/ToolView";
import { CopyableRows } from "../components/CopyableRows";
import { HeadlineCard } from "../components/HeadlineCard";
import { UnitPairRow } from "../components/UnitPairRow";
import { formatQuantity, parseQuantity } from "../services/quantities";
import {
  convertValue,
  getDefaultUnitPair,
  getUnitIds,
  UNIT_CATEGORIES,
  type UnitCategory,
} from "../services/units";

const MAX_VALUE_LENGTH = 30;
const UNFINISHED_NUMBER = /^-?[.,]?$/;
const CATEGORY_ICONS: Record<UnitCategory, IconName> = {
  length: "ruler",
  area: "texture-box",
  volume: "cup-water",
  mass: "weight",
  temperature: "thermometer",
  speed: "speedometer",
  time: "clock-outline",
  data: "database-outline",
  pressure: "gauge",
  energy: "lightning-bolt",
};

export function UnitConverterScreen({ tool }: ToolScreenProps): ReactElement {
  const {
    t,
    i18n: { language },
  } = useTranslation();
  const [pair, setPair] = useState(getDefaultUnitPair("length"));
  const [text, setText] = useState("1");
  const { category, fromUnitId, toUnitId } = pair;
  const unitNames: Record<string, string> = t("units.names", {
    returnObjects: true,
  });
  const value = parseQuantity(text, language);
  const isNumber = !Number.isNaN(value);
  const categories = UNIT_CATEGORIES.map((id) => ({
    value: id,
    label: t(`units.categories.${id}`),
  }));

  const units = getUnitIds(category).map((id) => ({
    value: id,
    label: unitNames[id] ?? id,
  }));
  const formatResult = (unitId: string): string | null =>
    isNumber
      ? formatQuantity(
          convertValue(value, { ...pair, toUnitId: unitId }),
          language,
        )
      : null;
  const otherResults = units
    .filter((unit) => unit.value !== fromUnitId && unit.value !== toUnitId)
    .map((unit) => ({ label: unit.label, value: formatResult(unit.value) }));

  // The decimal keypad of iOS has no minus key.
  const signButton = (
    <IconButton
      icon="plus-minus-variant"
      color="textSecondary"
      label={t("units.changeSign")}
      onPress={() => setText(text.startsWith("-") ? text.slice(1) : `-${text}`)}
    />
  );

  return (
    <Screen header={<ToolHeader hasTitle tool={tool} />}>
      <ChipGroup
        isScrollable
        label={t("home.category")}
        choices={categories}
        value={category}
        onChange={(id) => setPair(getDefaultUnitPair(id))}
      />
      <HeadlineCard
        icon={CATEGORY_ICONS[category]}
        label={t("units.result")}
        value={formatResult(toUnitId)}
        caption={unitNames[toUnitId] ?? toUnitId}
      />
      <TextField
        selectTextOnFocus
        inputMode="decimal"
        maxLength={MAX_VALUE_LENGTH}
        label={t("units.value")}
        value={text}
        error={
          isNumber || UNFINISHED_NUMBER.test(text)
            ? undefined
            : t("units.notNumber")
        }
        trailing={signButton}
        onChangeText={setText}
      />
      <UnitPairRow pair={pair} units={units} onChange={setPair} />
      {isNumber && (
        <Section isMinor title={t("units.otherUnits")}>
          <CopyableRows rows={otherResults} />
        </Section>
      )}
    </Screen>
  );
}
