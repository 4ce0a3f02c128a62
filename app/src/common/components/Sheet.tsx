import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetView,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createStylesHook } from "../../app/theme/theme";
import {
  MAX_SHEET_WIDTH,
  MOTION_DURATION_MS,
  RADII,
  SCREEN_MARGIN,
} from "../../app/theme/tokens";
import { useBackButton } from "../hooks/useBackButton";
import { AppText } from "./AppText";

const TOP_CLEARANCE = 48;
const ANIMATION = { duration: MOTION_DURATION_MS };

export interface SheetControls {
  isVisible: boolean;
  onClose(): void;
}

interface SheetProps extends SheetControls {
  title: string;
  subtitle?: string;
  /** Beside the title. */
  headerAccessory?: ReactNode;
  /** Stays visible below the content. */
  footer?: ReactNode;
  /** Turn off for content with its own scrolling or gestures. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** A bottom sheet as tall as its content. The content is mounted only while it shows. */
export function Sheet(props: SheetProps): ReactElement | null {
  const [isMounted, setIsMounted] = useState(props.isVisible);
  if (props.isVisible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (props.isVisible) return;
    const timer = setTimeout(() => setIsMounted(false), MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [props.isVisible]);

  return isMounted ? (
    <Portal>
      <MountedSheet {...props} />
    </Portal>
  ) : null;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel={t("common.close")}
      accessibilityHint=""
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, styles.backdrop]}
    />
  );
}

function Handle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

function MountedSheet({
  isVisible,
  onClose,
  title,
  subtitle,
  headerAccessory,
  footer,
  isScrollable = true,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const sheetRef = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const { width, height } = useWindowDimensions();
  const marginHorizontal = Math.max(0, (width - MAX_SHEET_WIDTH) / 2);
  const maxHeight = height - insets.top - TOP_CLEARANCE;
  const paddingBottom = Math.max(keyboardHeight, insets.bottom) + SCREEN_MARGIN;

  useBackButton(isVisible, onClose);
  useEffect(
    () => (isVisible ? sheetRef.current?.expand() : sheetRef.current?.close()),
    [isVisible],
  );

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      enablePanDownToClose
      enableContentPanningGesture={false}
      animationConfigs={ANIMATION}
      backdropComponent={Backdrop}
      backgroundComponent={null}
      handleComponent={Handle}
      onClose={() => isVisible && onClose()}
      style={[styles.sheet, { marginHorizontal }]}
    >
      <BottomSheetView>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { maxHeight, paddingBottom }]}
        >
          <View style={styles.header}>
            <View style={styles.titles}>
              <AppText role="heading" variant="title" numberOfLines={2}>
                {title}
              </AppText>
              {subtitle ? (
                <AppText variant="caption" color="textSecondary">
                  {subtitle}
                </AppText>
              ) : null}
            </View>
            {headerAccessory}
          </View>
          {isScrollable ? (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.stack}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer ? <View style={styles.stack}>{footer}</View> : null}
        </View>
      </BottomSheetView>
    </BottomSheet>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  sheet: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
    // Separates the sheet from the backdrop in the dark theme.
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  handleArea: { height: 26, alignItems: "center", justifyContent: "center" },
  handle: {
    width: 36,
    height: 4,
    borderRadius: 2,
    opacity: 0.4,
    backgroundColor: colors.textSecondary,
  },
  content: { paddingHorizontal: SCREEN_MARGIN, gap: 12 },
  header: { flexDirection: "row", alignItems: "center", gap: 8 },
  titles: { flex: 1 },
  stack: { gap: 10 },
}));
