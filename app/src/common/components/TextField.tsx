import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { createStylesHook, useAppTheme } from "../../app/theme/theme";
import {
  CONTROL_HEIGHT,
  FONT_FAMILIES,
  MAX_FONT_SCALE,
  RADII,
} from "../../app/theme/tokens";
import { AppText } from "./AppText";
import { FieldMessage, type FieldMessageProps } from "./FieldMessage";

export interface TextFieldProps extends TextInputProps, FieldMessageProps {
  label: string;
  /** Leaves the label to screen readers. */
  isLabelHidden?: boolean;
  isPill?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  isPill,
  hint,
  error,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const theme = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      <View
        style={[
          styles.frame,
          isPill && styles.pill,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {leading ? <View style={styles.leading}>{leading}</View> : null}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={theme.colors.textSecondary}
          cursorColor={theme.colors.primary}
          keyboardAppearance={theme.dark ? "dark" : "light"}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, style]}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldMessage hint={hint} error={error} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { gap: 6 },
  frame: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 4,
    borderWidth: 1,
    borderRadius: RADII.badge,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  pill: { borderRadius: RADII.pill },
  focused: {
    borderColor: colors.primary,
    boxShadow: `inset 0 0 0 1px ${colors.primary}`,
  },
  invalid: {
    borderColor: colors.error,
    boxShadow: `inset 0 0 0 1px ${colors.error}`,
  },
  leading: { paddingLeft: 10 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    paddingHorizontal: 10,
    paddingVertical: 12,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));
