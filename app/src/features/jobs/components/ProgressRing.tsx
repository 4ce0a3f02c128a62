import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedProps,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";
import { useAppTheme } from "../../../app/theme/theme";
import { MOTION_DURATION_MS } from "../../../app/theme/tokens";
import { AppText } from "../../../common/components/AppText";
import { useFormatters } from "../../../common/formatting/useFormatters";

const SIZE = 184;
const STROKE_WIDTH = 12;
const CIRCLE = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE_WIDTH) / 2,
  strokeWidth: STROKE_WIDTH,
  fill: "none",
};
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function ProgressRing({
  percent,
  label,
}: {
  percent: number;
  label: string;
}): ReactElement {
  const { colors } = useAppTheme();
  const { formatPercent } = useFormatters();
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(CIRCUMFERENCE * (1 - percent / 100), {
      duration: MOTION_DURATION_MS,
    }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE} stroke={colors.primaryContainer} />
          <AnimatedCircle
            {...CIRCLE}
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <AppText
        variant="tabTitle"
        allowFontScaling={false}
        style={styles.percent}
      >
        {formatPercent(percent / 100)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: SIZE,
    height: SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  ring: { position: "absolute", transform: [{ rotate: "-90deg" }] },
  percent: { fontSize: 42, lineHeight: 50, fontVariant: ["tabular-nums"] },
});
