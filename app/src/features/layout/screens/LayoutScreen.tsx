import type { ErrorCode } from "@sheaf/common/errors/errorCodes";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PixelRatio, useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { createStylesHook } from "../../../app/theme/theme";
import { RADII } from "../../../app/theme/tokens";
import { IconButton } from "../../../common/components/IconButton";
import { Screen } from "../../../common/components/Screen";
import { PreviewError } from "../../../common/previews/PreviewError";
import { IntakeFailures } from "../../intake/components/IntakeFailures";
import { OptionFields } from "../../tools/components/OptionFields";
import { RunButton } from "../../tools/components/RunButton";
import { ToolHeader } from "../../tools/components/ToolHeader";
import type { ToolViewProps } from "../../tools/ToolView";
import { PageStage } from "../components/PageStage";
import { StageBar } from "../components/StageBar";
import { useLayoutPreview } from "../hooks/useLayoutPreview";

const HEIGHT_FRACTIONS = { normal: 0.39, enlarged: 0.66 };
/** What the header, a focused field and Run need above the keyboard. */
const TYPING_CLEARANCE = 340;
const MIN_PREVIEW_HEIGHT = 140;
const PERMANENT_ERROR_CODES: ErrorCode[] = [
  "IMAGE_TOO_LARGE",
  "UNSUPPORTED_CHARACTERS",
  "XFA_ONLY_FORM",
];

/** Options that scroll under a fixed live preview. `children` replace the generic fields. */
export function LayoutScreen({
  children,
  ...viewProps
}: ToolViewProps & { children?: ReactNode }): ReactElement {
  const { tool, form, selection } = viewProps;
  const { t } = useTranslation();
  const styles = useStyles();
  const windowHeight = useWindowDimensions().height;
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const [isEnlarged, setIsEnlarged] = useState(false);

  const fullHeight =
    windowHeight * HEIGHT_FRACTIONS[isEnlarged ? "enlarged" : "normal"];
  const height =
    keyboardHeight > 0
      ? Math.min(fullHeight, windowHeight - keyboardHeight - TYPING_CLEARANCE)
      : fullHeight;
  const { image, error, retry, ...pager } = useLayoutPreview(
    viewProps,
    PixelRatio.getPixelSizeForLayoutSize(fullHeight),
  );

  const preview = (
    <View style={[styles.preview, error ? { minHeight: height } : { height }]}>
      {error ? (
        <PreviewError
          error={error}
          onRetry={
            PERMANENT_ERROR_CODES.includes(error.code) ? undefined : retry
          }
        />
      ) : (
        <>
          <PageStage image={image} label={t("layout.preview")} margin={8} />
          <View style={styles.sizeToggle}>
            <IconButton
              icon={isEnlarged ? "arrow-collapse" : "arrow-expand"}
              size={20}
              color="textSecondary"
              label={t(
                isEnlarged ? "layout.shrinkPreview" : "layout.enlargePreview",
              )}
              onPress={() => setIsEnlarged(!isEnlarged)}
            />
          </View>
        </>
      )}
      <StageBar {...viewProps} {...pager} />
    </View>
  );

  return (
    <Screen
      header={
        <>
          <ToolHeader hasTitle tool={tool} />
          {height >= MIN_PREVIEW_HEIGHT && preview}
        </>
      }
      footer={<RunButton {...viewProps} />}
    >
      <View style={styles.fields}>
        <IntakeFailures failures={selection.failures} />
        {children ?? (
          <OptionFields tool={tool} form={form} inputs={selection.inputs} />
        )}
      </View>
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors, floatingShadow }) => ({
  preview: { paddingTop: 6, backgroundColor: colors.canvas },
  sizeToggle: {
    position: "absolute",
    top: 8,
    right: 8,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
  fields: { gap: 16, paddingTop: 16 },
}));
