import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Circle, Svg } from "react-native-svg";
import { createStylesHook, useAppTheme } from "../../../app/theme/theme";
import { RADII, SCREEN_MARGIN } from "../../../app/theme/tokens";
import { AppText } from "../../../common/components/AppText";
import type { ButtonAction } from "../../../common/components/Button";
import { Icon } from "../../../common/components/Icon";
import { Touchable } from "../../../common/components/Touchable";
import { playHaptic } from "../../../common/haptics";

const BADGE_SIDE = 48;
const RING_WIDTH = 2.5;
const RING_RADIUS = (BADGE_SIDE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

interface PanelButton extends Required<ButtonAction> {
  /** When defined, the button is a tab. */
  isSelected?: boolean;
  /** From -1 to 1, drawn as an arc around the icon. */
  amount?: number;
}

function AmountRing({ amount }: { amount: number }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Svg
      aria-hidden
      width={BADGE_SIDE}
      height={BADGE_SIDE}
      style={StyleSheet.absoluteFill}
    >
      <Circle
        r={RING_RADIUS}
        fill="none"
        stroke={colors.primary}
        strokeWidth={RING_WIDTH}
        strokeLinecap="round"
        strokeDasharray={[Math.abs(amount) * RING_LENGTH, RING_LENGTH]}
        transform={`translate(${BADGE_SIDE / 2} ${BADGE_SIDE / 2}) scale(${Math.sign(amount)} 1) rotate(-90)`}
      />
    </Svg>
  );
}

/** A row of round icons with labels: actions, or the tabs of a panel. It scrolls when the text is large. */
export function PanelButtons({
  buttons,
}: {
  buttons: PanelButton[];
}): ReactElement {
  const styles = useStyles();
  const areTabs = buttons.some(({ isSelected }) => isSelected);
  return (
    <ScrollView
      horizontal
      role={areTabs ? "tablist" : "toolbar"}
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {buttons.map(({ icon, label, isSelected, amount = 0, onPress }) => (
        <Touchable
          key={label}
          role={areTabs ? "tab" : "button"}
          aria-label={label}
          aria-selected={isSelected}
          onPress={() => {
            playHaptic("tick");
            onPress();
          }}
          style={styles.button}
        >
          <View style={[styles.badge, isSelected && styles.selectedBadge]}>
            {amount !== 0 && <AmountRing amount={amount} />}
            <Icon name={icon} color={isSelected ? "primary" : "text"} />
          </View>
          <AppText
            variant="tile"
            color={isSelected ? "primary" : "textSecondary"}
            style={styles.label}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scroller: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  row: { flexGrow: 1, justifyContent: "center", paddingHorizontal: 4 },
  button: {
    flexGrow: 1,
    minWidth: 60,
    maxWidth: 104,
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 1,
  },
  badge: {
    width: BADGE_SIDE,
    height: BADGE_SIDE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: colors.canvas,
  },
  selectedBadge: { backgroundColor: colors.primaryContainer },
  label: { letterSpacing: -0.2 },
}));
