import type { ReactElement } from "react";
import Svg, { Rect, Text } from "react-native-svg";
import { LIGHT_PALETTE } from "../../app/theme/palettes";
import { FONT_FAMILIES } from "../../app/theme/tokens";
import { getFileTypeColor, getFileTypeLabel } from "./fileTypes";

const LINE_WIDTHS = [34, 60, 54, 60, 40];

/** A page labelled with its format, for a file that cannot be rendered. It fills its parent. */
export function FileGraphic({ mimeType }: { mimeType: string }): ReactElement {
  const color = getFileTypeColor(mimeType);
  return (
    <Svg width="100%" height="100%" viewBox="0 0 84 108">
      {LINE_WIDTHS.map((width, index) => (
        <Rect
          key={index}
          x={12}
          y={16 + 10 * index}
          width={width}
          height={3.5}
          rx={1.75}
          fill={index === 0 ? color : LIGHT_PALETTE.paperLine}
        />
      ))}
      <Rect x={12} y={72} width={60} height={24} rx={6} fill={color} />
      <Text
        x={42}
        y={89.5}
        textAnchor="middle"
        fontFamily={FONT_FAMILIES.bold}
        fontSize={15}
        fill={LIGHT_PALETTE.paper}
      >
        {getFileTypeLabel(mimeType)}
      </Text>
    </Svg>
  );
}
