import type { Rect } from "@sheaf/common/geometry/types";
import type { InputFile } from "@sheaf/common/model/files";
import {
  renderPageQuery,
  type PreviewImage,
  type RenderPageParams,
} from "@sheaf/common/queries/documentQueries";
import type { QueryDefinition } from "@sheaf/common/queries/QueryDefinition";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PixelRatio, StyleSheet } from "react-native";
import { AppText } from "../components/AppText";
import { LocalImage } from "../previews/LocalImage";
import { usePreviewImage } from "../previews/usePreviewImage";
import { toLayerRect, type PageLayer } from "./pageLayers";
import { getStretchStyle } from "./placementStyles";

/** Keeps a page legible during a pinch on a low-density screen. */
const MIN_PIXEL_RATIO = 2;

/** A query that renders pages, and the params that it takes beside RenderPageParams. */
export interface PageRenderer {
  query: QueryDefinition<never, PreviewImage>;
  params: object;
}

const DEFAULT_RENDERER: PageRenderer = { query: renderPageQuery, params: {} };

interface LayerImageProps {
  file: InputFile;
  renderer?: PageRenderer;
  /** What to render. */
  layer: PageLayer;
  /** The layer in whose view the image is placed. */
  parent: PageLayer;
  priority: number;
}

/** Shows the rendering of a layer. The previous one stays in its place until that has loaded. */
export function LayerImage({
  file,
  renderer = DEFAULT_RENDERER,
  layer,
  parent,
  priority,
}: LayerImageProps): ReactElement {
  const { t } = useTranslation();
  const { pageIndex, region } = layer;
  const pixelWidth = Math.round(
    layer.width * Math.max(MIN_PIXEL_RATIO, PixelRatio.get()),
  );
  const { image, error } = usePreviewImage(
    renderer.query as QueryDefinition<RenderPageParams, PreviewImage>,
    file,
    { pageIndex, pixelWidth, region, ...renderer.params },
    priority,
  );
  const [loaded, setLoaded] = useState<{ uri: string; region: Rect }>();
  const loading =
    image && image.uri !== loaded?.uri ? { uri: image.uri, region } : undefined;

  if (error && !loaded && layer === parent) {
    return (
      <AppText color="onPaper" align="center" style={styles.error}>
        {t("pageCanvas.pageFailed")}
      </AppText>
    );
  }
  return (
    <>
      {[loaded, loading].map(
        (rendering) =>
          rendering && (
            <LocalImage
              key={rendering.uri}
              uri={rendering.uri}
              contentFit="fill"
              allowDownscaling={false}
              onLoad={() => setLoaded(rendering)}
              style={getStretchStyle(
                parent,
                toLayerRect(parent, rendering.region),
              )}
            />
          ),
      )}
    </>
  );
}

const styles = StyleSheet.create({ error: { margin: "auto", padding: 24 } });
