import type { Size } from "@sheaf/common/geometry/types";
import type { OptionValues } from "@sheaf/common/model/job";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import {
  KeyboardAvoidingView,
  useKeyboardState,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createStylesHook } from "../../../app/theme/theme";
import { CONTENT_COLUMN, RADII } from "../../../app/theme/tokens";
import { Button } from "../../../common/components/Button";
import { DiscardGuard } from "../../../common/components/DiscardGuard";
import { Header } from "../../../common/components/Header";
import { Notice } from "../../../common/components/Notice";
import { useDisabledSwipeBack } from "../../../common/hooks/useDisabledSwipeBack";
import type { QueryState } from "../../../common/hooks/useEngineQuery";
import type { WithUri } from "../../../common/previews/useLivePreview";
import { useSnackbarOffset } from "../../../common/snackbar/useSnackbarOffset";
import { IntakeFailures } from "../../intake/components/IntakeFailures";
import { useToolStrings } from "../../tools/hooks/useToolStrings";
import type { ToolViewProps } from "../../tools/ToolView";
import { PhotoStrip } from "../components/PhotoStrip";
import { PictureBar, type PictureBarProps } from "../components/PictureBar";
import { ComparisonStage } from "../stage/ComparisonStage";
import { ImageStage } from "../stage/ImageStage";
import type { Stage } from "../stage/Stage";

/** The controls scroll beyond this share of the window, so that the picture stays large. */
const MAX_PANEL_FRACTION = 0.48;

interface ImageScreenProps extends ToolViewProps, PictureBarProps {
  /** The edited picture, which the stage compares with the original. */
  preview?: QueryState<WithUri<Size>>;
  /** Replaces the default stage. */
  renderStage?(stage: Stage): ReactNode;
  /** Shown between the stage and the panel. */
  floatingControls?: ReactNode;
  /** Stays at the bottom of the panel while the controls scroll. */
  tabBar?: ReactNode;
  /** Options that the screen holds outside the form. */
  options?: OptionValues;
  /** False if something other than the form prevents saving. */
  canSave?: boolean;
  saveLabel?: string;
  /** For a tool whose short name is clear only under its category. */
  showsFullName?: boolean;
  /** True if the tool keeps, or refuses, an animation instead of taking its first frame. */
  handlesAnimation?: boolean;
  /** The controls. */
  children: ReactNode;
}

/** The frame of every image tool: a large preview, with the controls beneath it. */
export function ImageScreen(props: ImageScreenProps): ReactElement {
  const {
    tool,
    form,
    selection,
    picture,
    preview,
    options,
    hasChanges = false,
    canSave = true,
  } = props;
  const { inputs, failures, pendingImport } = selection;
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, shortName } = useToolStrings()(tool.id);
  const { bottom } = useSafeAreaInsets();
  const maxPanelHeight = useWindowDimensions().height * MAX_PANEL_FRACTION;
  const isTyping = useKeyboardState(({ isVisible }) => isVisible);
  const paddingBottom = isTyping ? 0 : bottom;
  const [panelHeight, setPanelHeight] = useState(0);
  const [savedJson, setSavedJson] = useState("");
  useSnackbarOffset(panelHeight);
  useDisabledSwipeBack();

  const optionsJson = JSON.stringify({ ...form.values, ...options });
  const isBatch = inputs.length > 1;
  // One bad picture does not hold up the others.
  const isReady = isBatch || (picture.original !== undefined && canSave);
  const defaultSaveLabel = t(isBatch ? "images.saveAll" : "common.save");

  const { error, retry } = preview?.error ? preview : picture;
  const renderComparison =
    preview &&
    ((stage: Stage) => <ComparisonStage stage={stage} edited={preview.data} />);

  function saveOutputs(): void {
    form.runTool(options, () => setSavedJson(optionsJson));
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Header isRaised title={props.showsFullName ? name : shortName}>
        <Button
          isCompact
          label={props.saveLabel ?? defaultSaveLabel}
          isDisabled={!isReady || !form.canRun || pendingImport !== null}
          onPress={saveOutputs}
        />
      </Header>
      <ImageStage
        original={picture.original}
        error={error}
        retry={retry}
        renderStage={props.renderStage ?? renderComparison}
      />
      {isBatch && !isTyping && <PhotoStrip inputs={inputs} picture={picture} />}
      {!isTyping && (
        <PictureBar hint={preview && t("images.holdToCompare")} {...props} />
      )}
      {props.floatingControls}
      <View
        style={[styles.panel, { maxHeight: maxPanelHeight, paddingBottom }]}
        onLayout={({ nativeEvent }) =>
          setPanelHeight(nativeEvent.layout.height)
        }
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.controls}
        >
          <IntakeFailures failures={failures} />
          {picture.original?.isAnimated && !props.handlesAnimation && (
            <Notice
              tone="warning"
              {...t("images.firstFrame", { returnObjects: true })}
            />
          )}
          {props.children}
        </ScrollView>
        {props.tabBar && !isTyping && (
          <View style={styles.tabBar}>{props.tabBar}</View>
        )}
      </View>
      <DiscardGuard
        isActive={hasChanges && optionsJson !== savedJson}
        {...t("images.discard", { returnObjects: true })}
      />
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  panel: {
    flexShrink: 1,
    overflow: "hidden",
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  tabBar: { ...CONTENT_COLUMN, paddingTop: 2, paddingBottom: 10 },
  controls: { ...CONTENT_COLUMN, gap: 12, paddingTop: 18, paddingBottom: 14 },
}));
