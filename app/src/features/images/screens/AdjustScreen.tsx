import {
  MAX_ADJUSTMENT,
  NEUTRAL_ADJUSTMENTS,
  type Adjustments,
} from "@sheaf/common/tools/images/colorTools";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { IconName } from "../../../common/components/Icon";
import { showSnackbar } from "../../../common/snackbar/snackbarStore";
import type { ToolViewProps } from "../../tools/ToolView";
import { PanelButtons } from "../components/PanelButtons";
import { PanelSlider } from "../components/PanelSlider";
import { useEditPreview } from "../hooks/useEditPreview";
import { usePicture } from "../hooks/usePicture";
import { ImageScreen } from "./ImageScreen";

const ICONS: Record<keyof Adjustments, IconName> = {
  brightness: "white-balance-sunny",
  contrast: "circle-half-full",
  saturation: "water-outline",
  warmth: "thermometer",
  sharpness: "triangle-outline",
};
const NAMES = Object.keys(ICONS) as (keyof Adjustments)[];

export function AdjustScreen(props: ToolViewProps): ReactElement {
  const { values, setValues } = props.form;
  const adjustments = values as Adjustments;
  const { t } = useTranslation();
  const picture = usePicture(props);
  const preview = useEditPreview(props);
  const [selectedName, setSelectedName] =
    useState<keyof Adjustments>("brightness");
  const amount = adjustments[selectedName];

  function resetAdjustments(): void {
    setValues(NEUTRAL_ADJUSTMENTS);
    showSnackbar({
      text: t("images.wasReset"),
      action: {
        label: t("common.undo"),
        onPress: () => setValues(adjustments),
      },
    });
  }

  return (
    <ImageScreen
      {...props}
      picture={picture}
      hasChanges={NAMES.some((name) => adjustments[name] !== 0)}
      onReset={resetAdjustments}
      preview={preview}
    >
      <PanelSlider
        key={selectedName}
        isCentered
        min={-MAX_ADJUSTMENT}
        max={MAX_ADJUSTMENT}
        step={2}
        label={t(`images.adjustments.${selectedName}`)}
        value={amount}
        valueText={amount > 0 ? `+${amount}` : String(amount).replace("-", "−")}
        onChange={(value) => setValues({ [selectedName]: value })}
      />
      <PanelButtons
        buttons={NAMES.map((name) => ({
          icon: ICONS[name],
          label: t(`images.adjustments.${name}`),
          isSelected: name === selectedName,
          amount: adjustments[name] / MAX_ADJUSTMENT,
          onPress: () => setSelectedName(name),
        }))}
      />
    </ImageScreen>
  );
}
