import {
  TEXT_FONT_FAMILIES,
  type FontFamily,
} from "@sheaf/common/text/textStyle";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE } from "../../../app/theme/tokens";
import { AppText } from "../../../common/components/AppText";
import { Chip } from "../../../common/components/Chip";
import { ColorSwatches } from "../../../common/components/ColorSwatches";
import { Icon } from "../../../common/components/Icon";
import { IconButton } from "../../../common/components/IconButton";
import { Touchable } from "../../../common/components/Touchable";
import { useIsNarrowScreen } from "../../../common/hooks/useIsNarrowScreen";
import { TEXT_COLORS } from "../state/toolStyles";
import { ColorButton } from "./ColorButton";
import { ChipRow, FloatingBar } from "./FloatingBar";
import { FontSizeStepper } from "./FontSizeStepper";
import type { StyleControlsProps } from "./StyleControlsProps";

const NEXT_ALIGNMENT = {
  left: "center",
  center: "right",
  right: "left",
} as const;

/** Replaced text can have a font that the bar does not offer. */
function getFontCategory(
  fontFamily: FontFamily,
): (typeof TEXT_FONT_FAMILIES)[number] {
  if (fontFamily === "serif" || fontFamily === "caladea") return "serif";
  return fontFamily === "mono" ? "mono" : "sans";
}

export function TextControls({
  value,
  onChange,
}: StyleControlsProps<"text">): ReactElement {
  const { t } = useTranslation();
  const [openMenu, setOpenMenu] = useState<"font" | "color" | null>(null);
  const toggleMenu = (menu: typeof openMenu): void =>
    setOpenMenu(menu === openMenu ? null : menu);
  const fontCategory = getFontCategory(value.fontFamily);
  // A narrow bar shows the font as an icon, and moves alignment into the font menu.
  const isNarrow = useIsNarrowScreen();
  const alignmentButton = (
    <IconButton
      icon={`format-align-${value.align}`}
      size={22}
      label={t(`editor.text.alignments.${value.align}`)}
      onPress={() => onChange({ align: NEXT_ALIGNMENT[value.align] })}
    />
  );

  return (
    <>
      {openMenu === "font" && (
        <FloatingBar>
          <ChipRow>
            {TEXT_FONT_FAMILIES.map((fontFamily) => (
              <Chip
                key={fontFamily}
                label={t(`editor.text.fonts.${fontFamily}`)}
                isSelected={fontFamily === fontCategory}
                onPress={() => {
                  onChange({ fontFamily });
                  setOpenMenu(null);
                }}
              />
            ))}
          </ChipRow>
          {isNarrow && alignmentButton}
        </FloatingBar>
      )}
      {openMenu === "color" && (
        <FloatingBar>
          <ColorSwatches
            label={t("editor.color")}
            presets={TEXT_COLORS}
            value={value.color}
            onChange={(color) => onChange({ color })}
          />
        </FloatingBar>
      )}
      <FloatingBar isWide>
        <Touchable
          aria-label={t("editor.text.font")}
          aria-expanded={openMenu === "font"}
          onPress={() => toggleMenu("font")}
          style={styles.button}
        >
          {isNarrow ? (
            <Icon name="format-font" />
          ) : (
            <>
              <AppText variant="bodyStrong" style={styles.font}>
                {t(`editor.text.fonts.${fontCategory}`)}
              </AppText>
              <Icon name="menu-down" size={20} />
            </>
          )}
        </Touchable>
        <FontSizeStepper
          value={value.fontSize}
          onChange={(fontSize) => onChange({ fontSize })}
        />
        <IconButton
          icon="format-bold"
          label={t("editor.text.bold")}
          isChecked={value.bold}
          onPress={() => onChange({ bold: !value.bold })}
        />
        <IconButton
          icon="format-italic"
          label={t("editor.text.italic")}
          isChecked={value.italic}
          onPress={() => onChange({ italic: !value.italic })}
        />
        <ColorButton
          color={value.color}
          isExpanded={openMenu === "color"}
          onPress={() => toggleMenu("color")}
        />
        {!isNarrow && alignmentButton}
      </FloatingBar>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
  },
  font: { paddingLeft: 10 },
});
