import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../common/components/Button";
import { ListCard } from "../../../common/components/Card";
import { ChipGroup } from "../../../common/components/ChipGroup";
import { ChoiceRow } from "../../../common/components/ChoiceRow";
import type { IconName } from "../../../common/components/Icon";
import { IconButton } from "../../../common/components/IconButton";
import { Screen } from "../../../common/components/Screen";
import { TextField } from "../../../common/components/TextField";
import { ToolHeader } from "../../tools/components/ToolHeader";
import type { ToolScreenProps } from "../../tools/ToolView";
import { HeadlineCard } from "../components/HeadlineCard";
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
        value={
          isNumber ? formatQuantity(convertValue(value, pair), language) : null
        }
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
      <ListCard>
        <ChoiceRow
          icon="ray-start-arrow"
          strings={{ label: t("units.from"), choices: unitNames }}
          values={getUnitIds(category)}
          value={fromUnitId}
          onChange={(id) => setPair({ ...pair, fromUnitId: id })}
        />
        <ChoiceRow
          icon="ray-end"
          strings={{ label: t("units.to"), choices: unitNames }}
          values={getUnitIds(category)}
          value={toUnitId}
          onChange={(id) => setPair({ ...pair, toUnitId: id })}
        />
      </ListCard>
      <Button
        variant="tonal"
        icon="swap-vertical"
        label={t("units.swap")}
        onPress={() =>
          setPair({ category, fromUnitId: toUnitId, toUnitId: fromUnitId })
        }
      />
    </Screen>
  );
}
