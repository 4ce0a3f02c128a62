import { previewResizeQuery } from "@sheaf/common/queries/imageToolQueries";
import {
  MAX_RESIZE_PERCENT,
  findEnlargementIssue,
  getResizedSize,
  type ResizeImageOptions,
} from "@sheaf/common/tools/images/scalingTools";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChipGroup } from "../../../common/components/ChipGroup";
import { FieldMessage } from "../../../common/components/FieldMessage";
import { SegmentedControl } from "../../../common/components/SegmentedControl";
import { translateError } from "../../../common/formatting/translateError";
import { useFormatters } from "../../../common/formatting/useFormatters";
import { useLivePreview } from "../../../common/previews/useLivePreview";
import type { ToolViewProps } from "../../tools/ToolView";
import { PanelSlider } from "../components/PanelSlider";
import { PixelFields } from "../components/PixelFields";
import { usePicture } from "../hooks/usePicture";
import { ImageScreen } from "./ImageScreen";

const UNITS = ["percent", "pixels"] as const;
const COMMON_PERCENTS = [10, 25, 50, 75, 150];

export function ResizeImageScreen(props: ToolViewProps): ReactElement {
  const { form } = props;
  const options = form.values as ResizeImageOptions;
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const picture = usePicture(props);

  const sourceSize = picture.original?.sourceSize;
  const outputSize =
    sourceSize && form.canRun ? getResizedSize(sourceSize, options) : undefined;
  const issue =
    sourceSize && outputSize
      ? findEnlargementIssue(sourceSize, outputSize)
      : form.issues[0];
  const unit =
    options.width === null && options.height === null ? "percent" : "pixels";

  const setPercent = (percent: number): void => form.setValues({ percent });

  function changeUnit(newUnit: (typeof UNITS)[number]): void {
    if (newUnit === unit) return;
    const width = newUnit === "pixels" ? (outputSize?.width ?? NaN) : null;
    form.setValues({ width, height: null, keepsAspectRatio: true });
  }

  const preview = useLivePreview(
    previewResizeQuery,
    picture.file,
    options,
    form.canRun,
  );
  return (
    <ImageScreen
      {...props}
      picture={picture}
      canSave={!issue}
      outputSize={outputSize}
      preview={preview}
    >
      <SegmentedControl
        label={t("images.resize.unit")}
        choices={UNITS.map((value) => ({
          value,
          label: t(`images.resize.${value}`),
        }))}
        value={unit}
        onChange={changeUnit}
      />
      {unit === "pixels" ? (
        <PixelFields form={form} outputSize={outputSize} />
      ) : (
        <>
          <PanelSlider
            min={1}
            max={MAX_RESIZE_PERCENT}
            step={1}
            label={t("images.resize.scale")}
            value={options.percent}
            valueText={formatPercent(options.percent / 100)}
            onChange={setPercent}
          />
          <ChipGroup
            isScrollable
            label={t("images.resize.commonScales")}
            choices={COMMON_PERCENTS.map((value) => ({
              value,
              label: formatPercent(value / 100),
            }))}
            value={options.percent}
            onChange={setPercent}
          />
        </>
      )}
      {issue && <FieldMessage error={translateError(t, issue).message} />}
    </ImageScreen>
  );
}
