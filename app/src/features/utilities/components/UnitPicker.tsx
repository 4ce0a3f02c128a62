import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { createStylesHook } from "../../../app/theme/theme";
import { RADII } from "../../../app/theme/tokens";
import { AppText } from "../../../common/components/AppText";
import type { ChoiceGroupProps } from "../../../common/components/Choice";
import { ChoiceSheet } from "../../../common/components/ChoiceSheet";
import { Icon } from "../../../common/components/Icon";
import { Touchable } from "../../../common/components/Touchable";

/** One side of a conversion: it shows the unit, and opens the others in a sheet. */
export function UnitPicker(props: ChoiceGroupProps<string>): ReactElement {
  const { label, choices, value } = props;
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={styles.picker}>
        <View style={styles.labelRow}>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
          <Icon name="chevron-down" size={18} color="textSecondary" />
        </View>
        <AppText variant="bodyStrong">
          {choices.find((choice) => choice.value === value)?.label}
        </AppText>
      </Touchable>
      <ChoiceSheet
        {...props}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  picker: {
    flex: 1,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  labelRow: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
}));
