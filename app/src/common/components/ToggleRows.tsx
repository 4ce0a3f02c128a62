import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withSpring,
} from "react-native-reanimated";
import { createStylesHook } from "../../app/theme/theme";
import { MOTION_DURATION_MS, RADII } from "../../app/theme/tokens";
import { ListRow } from "./ListRow";

const THUMB_TRAVEL = 18;

interface ToggleRowProps {
  title: string;
  description?: string;
  value: boolean;
  isDisabled?: boolean;
  onChange(value: boolean): void;
}

export function CheckboxRow({
  value,
  onChange,
  ...rowProps
}: ToggleRowProps): ReactElement {
  return (
    <ListRow
      role="checkbox"
      aria-checked={value}
      icon={value ? "checkbox-marked" : "checkbox-blank-outline"}
      iconColor={value ? "primary" : "textSecondary"}
      onPress={() => onChange(!value)}
      {...rowProps}
    />
  );
}

/** The whole row is the switch, so that it is one large control for a thumb and a screen reader. */
export function SwitchRow({
  value,
  onChange,
  ...rowProps
}: ToggleRowProps): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withSpring(value ? THUMB_TRAVEL : 0, {
          duration: MOTION_DURATION_MS,
        }),
      },
    ],
  }));
  const track = (
    <View style={[styles.track, value && styles.checkedTrack]}>
      <Animated.View
        style={[styles.thumb, value && styles.checkedThumb, thumbPosition]}
      />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      trailing={track}
      onPress={() => onChange(!value)}
      {...rowProps}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    width: 46,
    padding: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: RADII.pill,
    backgroundColor: colors.textSecondary,
  },
  checkedThumb: { backgroundColor: colors.onPrimary },
}));
