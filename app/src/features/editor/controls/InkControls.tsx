import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ColorSwatches } from "../../../common/components/ColorSwatches";
import { useIsNarrowScreen } from "../../../common/hooks/useIsNarrowScreen";
import { PEN_COLORS } from "../state/toolStyles";
import { BarSlider } from "./BarSlider";
import { FloatingBar } from "./FloatingBar";
import type { StyleControlsProps } from "./StyleControlsProps";

const STROKE_WIDTH_RANGE = { min: 0.5, max: 10, step: 0.5 };

/** `children` are the controls that only the Pen tool has. */
export function InkControls({
  value,
  onChange,
  children,
}: StyleControlsProps<"ink"> & { children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  // A narrow bar omits one preset, since dragging a slider conflicts with scrolling.
  const isNarrow = useIsNarrowScreen();
  return (
    <FloatingBar isWide>
      {children}
      <ColorSwatches
        label={t("editor.color")}
        presets={isNarrow && children ? PEN_COLORS.slice(0, -1) : PEN_COLORS}
        value={value.color}
        onChange={(color) => onChange({ color })}
      />
      <BarSlider
        label={t("editor.pen.width")}
        value={value.strokeWidth}
        range={STROKE_WIDTH_RANGE}
        onChange={(strokeWidth, mergeKey) =>
          onChange({ strokeWidth }, mergeKey)
        }
      />
    </FloatingBar>
  );
}
