import type { Shape } from "@sheaf/common/editor/shapes";
import type { ReactElement } from "react";
import { Path } from "react-native-svg";

export function ShapeGraphic({
  path,
  color,
  strokeWidth,
}: Shape): ReactElement {
  if (strokeWidth === null) return <Path d={path} fill={color} />;
  return (
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
