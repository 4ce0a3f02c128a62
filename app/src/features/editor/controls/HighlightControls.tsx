import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ColorSwatches } from "../../../common/components/ColorSwatches";
import { getHighlightColors } from "../state/toolStyles";
import { FloatingBar } from "./FloatingBar";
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
    <FloatingBar isWide>
      <IconChoices
        icons={STYLE_ICONS}
        value={value.style}
        getLabel={(style) => t(`editor.highlight.${style}`)}
        onChange={changeStyle}
      />
      <ColorSwatches
        label={t("editor.color")}
        presets={getHighlightColors(value.style)}
        value={value.color}
        onChange={(color) => onChange({ style: value.style, color })}
      />
    </FloatingBar>
  );
}
