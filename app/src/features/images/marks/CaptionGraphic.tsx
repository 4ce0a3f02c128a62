import {
  CAPTION_OUTLINE_RATIO,
  getOutlineColor,
  type Caption,
} from "@sheaf/common/images/captions";
import type { CaptionLayout } from "@sheaf/common/queries/imageToolQueries";
import type { ReactElement } from "react";
import { View } from "react-native";
import { G, Path, Svg } from "react-native-svg";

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
  const margin = (layout.fontSize * scale) / 2;
  return (
    <View accessible role="img" aria-label={text} style={{ margin: -margin }}>
      <Svg
        width={width + 2 * margin}
        height={layout.height * scale + 2 * margin}
      >
        <G transform={`translate(${margin} ${margin}) scale(${scale})`}>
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
        </G>
      </Svg>
    </View>
  );
}
