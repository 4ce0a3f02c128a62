import type { ReactElement } from "react";
import Svg, { G, Rect } from "react-native-svg";
import {
  applyOpacity,
  CATEGORY_COLORS,
  LIGHT_PALETTE,
} from "../../app/theme/palettes";

const ASPECT_RATIO = 140 / 112;
const TEXT_LINES = [
  { y: 32, width: 44 },
  { y: 38, width: 48 },
  { y: 44, width: 40 },
  { y: 50, width: 26 },
  { y: 82, width: 48 },
  { y: 88, width: 36 },
];

function Page({
  angle,
  accentColor,
}: {
  angle: number;
  accentColor: string;
}): ReactElement {
  return (
    <G transform={`rotate(${angle} 70 150)`}>
      <Rect
        x={36}
        y={10}
        width={68}
        height={90}
        rx={6}
        fill={LIGHT_PALETTE.paper}
        stroke={LIGHT_PALETTE.paperLine}
        strokeWidth={0.8}
      />
      <Rect
        x={46}
        y={20}
        width={30}
        height={4.5}
        rx={2.25}
        fill={accentColor}
      />
      <Rect
        x={46}
        y={58}
        width={48}
        height={17}
        rx={3}
        fill={applyOpacity(accentColor, 0.15)}
      />
      {TEXT_LINES.map(({ y, width }) => (
        <Rect
          key={y}
          x={46}
          y={y}
          width={width}
          height={2}
          rx={1}
          fill={LIGHT_PALETTE.paperLine}
        />
      ))}
    </G>
  );
}

/** Sheaf's illustration: three fanned pages. */
export function FannedPages({ width }: { width: number }): ReactElement {
  return (
    <Svg
      aria-hidden
      width={width}
      height={width / ASPECT_RATIO}
      viewBox="0 0 140 112"
    >
      <Page angle={-14} accentColor={CATEGORY_COLORS.light.convertToPdf} />
      <Page angle={14} accentColor={CATEGORY_COLORS.light.pdfTools} />
      <Page angle={0} accentColor={LIGHT_PALETTE.primary} />
    </Svg>
  );
}
