import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getHighlightColors } from "../state/toolStyles";
import { ColorBar } from "./ColorBar";
import { IconChoices } from "./IconChoices";
import type { StyleControlsProps } from "./StyleControlsProps";

const STYLE_ICONS = {
  highlight: "marker",
  underline: "format-underline",
  strikeout: "format-strikethrough-variant",
} as const;

export function HighlightControls({
  value,
  onChange,
}: StyleControlsProps<"highlight">): ReactElement {
  const { t } = useTranslation();

  function changeStyle(style: keyof typeof STYLE_ICONS): void {
    const keepsColor =
      (style === "highlight") === (value.style === "highlight");
    onChange({
      style,
      color: keepsColor ? value.color : getHighlightColors(style)[0],
    });
  }

  return (
    <ColorBar
      presets={getHighlightColors(value.style)}
      value={value.color}
      onChange={(color) => onChange({ style: value.style, color })}
    >
      <IconChoices
        icons={STYLE_ICONS}
        value={value.style}
        getLabel={(style) => t(`editor.highlight.${style}`)}
        onChange={changeStyle}
      />
    </ColorBar>
  );
}
