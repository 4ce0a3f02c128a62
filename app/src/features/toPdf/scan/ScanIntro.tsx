import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import Svg, { G, Path, Rect } from "react-native-svg";
import { createStylesHook, useAppTheme } from "../../../app/theme/theme";
import { RADII } from "../../../app/theme/tokens";
import { AppText } from "../../../common/components/AppText";
import { Button } from "../../../common/components/Button";
import { PrivacyNote } from "../../../common/components/PrivacyNote";
import { Screen } from "../../../common/components/Screen";
import { IntakeFailures } from "../../intake/components/IntakeFailures";
import { ToolHeader, ToolHeading } from "../../tools/components/ToolHeader";
import type { ToolViewProps } from "../../tools/ToolView";

const MAX_ILLUSTRATION_SIZE = 240;
const VIEWFINDER_PATH =
  "M14 24V14a8 8 0 0 1 8-8h10M68 6h10a8 8 0 0 1 8 8v10M86 76v10a8 8 0 0 1-8 8H68M32 94H22a8 8 0 0 1-8-8V76";

function ViewfinderIllustration(): ReactElement {
  const { colors } = useAppTheme();
  const size = Math.min(
    useWindowDimensions().height / 5,
    MAX_ILLUSTRATION_SIZE,
  );
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <G fill="none" strokeLinecap="round" strokeWidth={2.5}>
        <G transform="rotate(-4 50 50)">
          <Rect
            x={25}
            y={17}
            width={50}
            height={66}
            rx={4}
            fill={colors.paper}
            stroke={colors.paperLine}
            strokeWidth={0.6}
          />
          <Path d="M34 30h18" stroke={colors.primaryOnPaper} strokeWidth={4} />
          <Path
            d="M33 42h34M33 51h34M33 60h34M33 69h20"
            stroke={colors.paperLine}
          />
        </G>
        <Path d={VIEWFINDER_PATH} stroke={colors.primary} />
      </G>
    </Svg>
  );
}

/** The scanner before it has a page. */
export function ScanIntro({
  tool,
  selection: { failures, pendingImport, pickFiles },
}: Pick<ToolViewProps, "tool" | "selection">): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const footer = (
    <>
      <PrivacyNote fileCount={tool.maxInputs} />
      <Button
        icon="camera-outline"
        label={t("toPdf.scan.takePhoto")}
        isBusy={pendingImport !== null}
        onPress={() => pickFiles("camera")}
      />
      <Button
        variant="tonal"
        icon="image-multiple-outline"
        label={t("tool.choosePhoto", { count: tool.maxInputs })}
        isDisabled={pendingImport !== null}
        onPress={() => pickFiles("photos")}
      />
    </>
  );
  return (
    <Screen header={<ToolHeader tool={tool} />} footer={footer}>
      <ToolHeading tool={tool} />
      <IntakeFailures failures={failures} />
      <View style={styles.panel}>
        <ViewfinderIllustration />
        <AppText variant="section" align="center" style={styles.title}>
          {t("toPdf.scan.introTitle")}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="center">
          {t("toPdf.scan.introTip")}
        </AppText>
      </View>
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: 16,
    borderRadius: RADII.sheet,
    backgroundColor: colors.tint,
  },
  title: { marginTop: 10, marginBottom: 6 },
}));
