import type { ReactElement } from "react";
import { createStylesHook } from "../../app/theme/theme";
import { ListCard } from "./Card";
import type { ChoiceGroupProps } from "./Choice";
import { ListRow } from "./ListRow";

export function RadioList<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceGroupProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <ListCard role="radiogroup" aria-label={label}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <ListRow
            key={String(choice.value)}
            role="radio"
            aria-checked={isSelected}
            title={choice.label}
            description={choice.description}
            icon={isSelected ? "record-circle" : "circle-outline"}
            iconColor={isSelected ? "primary" : "textSecondary"}
            isDisabled={choice.isDisabled}
            onPress={() => onChange(choice.value)}
            style={isSelected && styles.selected}
          />
        );
      })}
    </ListCard>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  selected: { backgroundColor: colors.tint },
}));
