import { imageFiltersTool } from "@sheaf/common/tools/images/colorTools";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../../common/formatting/useFormatters";
import type { ToolViewProps } from "../../tools/ToolView";
import { FilterStrip } from "../components/FilterStrip";
import { PanelSlider } from "../components/PanelSlider";
import { useEditPreview } from "../hooks/useEditPreview";
import { usePicture } from "../hooks/usePicture";
import { ImageScreen } from "./ImageScreen";

export function FiltersScreen(props: ToolViewProps): ReactElement {
  const { file, form } = props;
  const { filter, intensity } = imageFiltersTool.optionsSchema.parse(
    form.values,
  );
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const picture = usePicture(props);
  const preview = useEditPreview(props);
  return (
    <ImageScreen {...props} picture={picture} preview={preview}>
      <PanelSlider
        min={0}
        max={1}
        step={0.01}
        label={t("images.intensity")}
        value={intensity}
        valueText={formatPercent(intensity)}
        onChange={(value) => form.setValues({ intensity: value })}
      />
      <FilterStrip
        file={file}
        value={filter}
        onChange={(value) => form.setValues({ filter: value, intensity: 1 })}
      />
    </ImageScreen>
  );
}
