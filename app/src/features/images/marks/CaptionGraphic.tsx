import { toOriginRect } from "@sheaf/common/geometry/createRect";
import { inflateRect, scaleRect } from "@sheaf/common/geometry/rects";
import {
  CAPTION_OUTLINE_RATIO,
  getOutlineColor,
  type Caption,
} from "@sheaf/common/images/captions";
import type { CaptionLayout } from "@sheaf/common/queries/imageToolQueries";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { Path } from "react-native-svg";
import { createLayer } from "../../../common/pageCanvas/pageLayers";
import { getStretchStyle } from "../../../common/pageCanvas/placementStyles";
import { LayerSvg } from "../../editor/objects/LayerSvg";

interface CaptionGraphicProps {
  caption: Caption;
  layout: CaptionLayout;
  /** On the screen, in pixels. */
  width: number;
}

/** Draws the glyph outlines that the engine also saves. */
export function CaptionGraphic({
  caption: { text, color, hasOutline },
  layout,
  width,
}: CaptionGraphicProps): ReactElement {
  const scale = width / layout.width;
  // Italics, accents and the outline reach beyond the layout's box.
  const region = inflateRect(toOriginRect(layout), layout.fontSize / 2);
  // A long caption in a large font can be many screens tall.
  const layer = createLayer(0, region, scale, useWindowDimensions());
  return (
    <View
      accessible
      role="img"
      aria-label={text}
      style={getStretchStyle(layer, scaleRect(region, scale))}
    >
      <LayerSvg layer={layer}>
        {hasOutline && (
          <Path
            d={layout.path}
            fill="none"
            stroke={getOutlineColor(color)}
            strokeWidth={CAPTION_OUTLINE_RATIO * layout.fontSize}
            strokeLinejoin="round"
          />
        )}
        <Path d={layout.path} fill={color} />
      </LayerSvg>
    </View>
  );
}
