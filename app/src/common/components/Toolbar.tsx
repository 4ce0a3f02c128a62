import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { CONTROL_HEIGHT } from "../../app/theme/tokens";
import { AppText } from "./AppText";
import type { ButtonAction } from "./Button";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

export interface ToolbarAction extends Required<ButtonAction> {
  isDisabled?: boolean;
}

/** A row of labelled icon buttons. By default it extends into the screen margins. */
export function Toolbar({
  actions,
  style,
}: {
  actions: readonly ToolbarAction[];
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  return (
    <View role="toolbar" style={[styles.toolbar, style]}>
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
