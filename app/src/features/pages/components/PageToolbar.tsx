import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { CONTROL_HEIGHT } from "../../../app/theme/tokens";
import { AppText } from "../../../common/components/AppText";
import type { ButtonAction } from "../../../common/components/Button";
import { Icon } from "../../../common/components/Icon";
import { Touchable } from "../../../common/components/Touchable";

export interface ToolbarAction extends Required<ButtonAction> {
  isDisabled?: boolean;
}

export function PageToolbar({
  actions,
}: {
  actions: readonly ToolbarAction[];
}): ReactElement {
  return (
    <View role="toolbar" style={styles.toolbar}>
      {actions.map(({ icon, label, isDisabled, onPress }) => (
        <Touchable
          key={icon}
          aria-label={label}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={[styles.button, isDisabled && styles.disabled]}
        >
          <Icon name={icon} />
          <AppText
            variant="tile"
            color="textSecondary"
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: "row", marginHorizontal: -10 },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: CONTROL_HEIGHT,
    minHeight: CONTROL_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
  },
  disabled: { opacity: 0.35 },
});
