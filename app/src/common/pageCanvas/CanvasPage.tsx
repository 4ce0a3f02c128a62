import { toOriginRect } from "@sheaf/common/geometry/createRect";
import type { InputFile } from "@sheaf/common/model/files";
import { memo, useMemo, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useStore } from "zustand";
import { createStylesHook } from "../../app/theme/theme";
import { getPageScale } from "./canvasLayout";
import { getLivePlacement } from "./CanvasMotion";
import { LayerImage, type PageRenderer } from "./LayerImage";
import type { PageCanvasController } from "./PageCanvasController";
import { getBaseLayer, getDetailLayer, type PageLayer } from "./pageLayers";
import { getStretchStyle } from "./placementStyles";
import { toCanvasRect } from "./viewport";

export interface PageOverlay {
  pageIndex: number;
  /** Pixels per point. */
  scale: number;
}

export interface PageContentProps {
  canvas: PageCanvasController;
  file: InputFile;
  /** Replaces the plain rendering of a page. */
  getPageRenderer?(pageIndex: number): PageRenderer | undefined;
  /** Draws vector content into each layer of a page, above its image. */
  renderLayerContent?(layer: PageLayer): ReactNode;
  /** Places views over a page. They take no touches. */
  renderPageOverlay?(overlay: PageOverlay): ReactNode;
}

export const CanvasPage = memo(function CanvasPage({
  canvas,
  file,
  pageIndex,
  getPageRenderer,
  renderLayerContent,
  renderPageOverlay,
}: PageContentProps & { pageIndex: number }): ReactElement {
  const styles = useStyles();
  const { motion, store } = canvas;
  const layout = useStore(store, (state) => state.layout);
  const viewport = useStore(store, (state) => state.settledViewport);
  const priority = useStore(store, (state) =>
    Math.abs(state.currentPageIndex - pageIndex),
  );
  const pageSize = canvas.getPageSize(pageIndex);
  const base = useMemo(
    () => getBaseLayer(layout, pageIndex, pageSize),
    [layout, pageIndex, pageSize],
  );
  const detail = useMemo(
    () => getDetailLayer(layout, viewport, base),
    [layout, viewport, base],
  );

  const unzoomed = { x: 0, y: 0, scale: getPageScale(layout, pageIndex) };
  const frame = toCanvasRect(unzoomed, toOriginRect(pageSize));
  const { w: width, h: height } = frame;
  // Each page is placed relative to the screen: native transforms are float32,
  // which would lose whole pixels at the offsets of a long document.
  const position = useAnimatedStyle(() => {
    const { x, y } = getLivePlacement(motion, pageIndex);
    const zoom = motion.zoom.get();
    return {
      transform: [
        { translateX: x + (width * (zoom - 1)) / 2 },
        { translateY: y + (height * (zoom - 1)) / 2 },
        { scale: zoom },
      ],
    };
  });

  const imageProps = { file, priority, renderer: getPageRenderer?.(pageIndex) };
  const renderLayer = (layer: PageLayer): ReactElement => (
    <View
      style={[
        styles.layer,
        getStretchStyle(layer, toCanvasRect(unzoomed, layer.region)),
      ]}
    >
      <LayerImage layer={base} parent={layer} {...imageProps} />
      {layer !== base && (
        <LayerImage layer={layer} parent={layer} {...imageProps} />
      )}
      {renderLayerContent?.(layer)}
    </View>
  );
  const overlaySize = {
    width: width * viewport.zoom,
    height: height * viewport.zoom,
  };

  return (
    <Animated.View
      testID={`page-${pageIndex + 1}`}
      style={[styles.page, { width, height }, position]}
    >
      {renderLayer(base)}
      {detail && renderLayer(detail)}
      {renderPageOverlay && (
        <View style={getStretchStyle(overlaySize, frame)}>
          {renderPageOverlay({
            pageIndex,
            scale: unzoomed.scale * viewport.zoom,
          })}
        </View>
      )}
    </Animated.View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  page: {
    position: "absolute",
    left: 0,
    top: 0,
    backgroundColor: colors.paper,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
  layer: { overflow: "hidden" },
}));
