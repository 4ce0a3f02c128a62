import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createStylesHook } from "../../app/theme/theme";
import {
  CONTENT_COLUMN,
  SCREEN_MARGIN,
  SECTION_GAP,
} from "../../app/theme/tokens";
import { useSnackbarOffset } from "../snackbar/useSnackbarOffset";

// Keeps a focused field's error line visible too.
const FOCUSED_FIELD_CLEARANCE = 56;

interface ScreenProps {
  header: ReactNode;
  /** The primary action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Turn off for content that fills the screen or scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The frame of a stack screen. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const scrollsUnderFooter =
    Boolean(footer) &&
    isScrollable &&
    contentHeight - SCREEN_MARGIN > viewportHeight;
  useSnackbarOffset(footerHeight);
  return (
    <View style={styles.screen}>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight - insets.bottom + FOCUSED_FIELD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          onLayout={(event) =>
            setViewportHeight(event.nativeEvent.layout.height)
          }
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          contentContainerStyle={styles.scrollContent}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        style={[
          styles.footerArea,
          scrollsUnderFooter && styles.divider,
          { paddingBottom: insets.bottom },
        ]}
      >
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardStickyView>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    gap: SECTION_GAP,
    paddingBottom: SCREEN_MARGIN,
  },
  footerArea: { backgroundColor: colors.background },
  // A shadow, since a border would change the height that it depends on.
  divider: { boxShadow: `0 -1px 0 ${colors.border}` },
  footer: { ...CONTENT_COLUMN, gap: 10, paddingTop: 10, paddingBottom: 12 },
}));
