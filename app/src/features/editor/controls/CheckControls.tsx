import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PEN_COLORS } from "../state/toolStyles";
import { ColorBar } from "./ColorBar";
import { IconChoices } from "./IconChoices";
import type { StyleControlsProps } from "./StyleControlsProps";

const MARK_ICONS = {
  tick: "check",
  cross: "close",
  dot: "circle-medium",
} as const;

export function CheckControls({
  value,
  onChange,
}: StyleControlsProps<"check">): ReactElement {
  const { t } = useTranslation();
  return (
    <ColorBar
      presets={PEN_COLORS}
      value={value.color}
      onChange={(color) => onChange({ color })}
    >
      <IconChoices
        icons={MARK_ICONS}
        value={value.mark}
        getLabel={(mark) => t(`editor.check.${mark}`)}
        onChange={(mark) => onChange({ mark })}
      />
    </ColorBar>
  );
}
