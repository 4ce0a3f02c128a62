import type { ReactElement } from "react";
import { createStylesHook } from "../../app/theme/theme";
import { ListCard } from "./Card";
import { listRadioButtons, type ChoiceGroupProps } from "./Choice";
import { ListRow } from "./ListRow";

export function RadioList<Value>(props: ChoiceGroupProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <ListCard role="radiogroup" aria-label={props.label}>
      {listRadioButtons(props).map(({ isSelected, ...button }) => (
        <ListRow
          key={button.key}
          role="radio"
          aria-checked={isSelected}
          title={button.label}
          description={button.description}
          icon={isSelected ? "record-circle" : "circle-outline"}
          iconColor={isSelected ? "primary" : "textSecondary"}
          isDisabled={button.isDisabled}
          onPress={button.onPress}
          style={isSelected && styles.selected}
        />
      ))}
    </ListCard>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  selected: { backgroundColor: colors.tint },
}));
