import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { createStylesHook } from "../../app/theme/theme";
import { MIN_TOUCH_SIZE, RADII } from "../../app/theme/tokens";
import { AppText } from "../components/AppText";
import { Touchable } from "../components/Touchable";
import type { PageCanvasController } from "./PageCanvasController";
import { useCurrentPageIndex } from "./usePageCanvas";

interface PageCounterProps {
  canvas: PageCanvasController;
  onPress?(): void;
}

/** A child of PageCanvas that floats in its top corner. */
export function PageCounter({
  canvas,
  onPress,
}: PageCounterProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const top = useStore(canvas.store, (state) => state.layout.insets.top);
  const counts = {
    page: useCurrentPageIndex(canvas) + 1,
    pageCount: canvas.pageSizes.length,
  };
  return (
    <Touchable
      aria-label={t("pageCanvas.currentPage", counts)}
      disabled={!onPress}
      onPress={() => onPress?.()}
      style={[styles.target, { top }]}
    >
      <View style={styles.pill}>
        <AppText variant="label" color="onOverlay" style={styles.digits}>
          {t("pageCanvas.counter", counts)}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  target: {
    position: "absolute",
    right: 18,
    marginTop: 10,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    // This gives the view a background drawable, without which Android also passes its taps to the canvas.
    borderRadius: RADII.pill,
  },
  pill: {
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.overlay,
  },
  digits: { fontVariant: ["tabular-nums"] },
}));
