import { previewResizeQuery } from "@sheaf/common/queries/imageToolQueries";
import {
  MAX_RESIZE_PERCENT,
  findEnlargementIssue,
  getResizedSize,
  type ResizeImageOptions,
} from "@sheaf/common/tools/images/scalingTools";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FieldMessage } from "../../../common/components/FieldMessage";
import { SegmentedControl } from "../../../common/components/SegmentedControl";
import { translateError } from "../../../common/formatting/translateError";
import { useFormatters } from "../../../common/formatting/useFormatters";
import type { ToolViewProps } from "../../tools/ToolView";
import { PanelSlider } from "../components/PanelSlider";
import { PixelFields } from "../components/PixelFields";
import { useLivePreview } from "../hooks/useLivePreview";
import { usePicture } from "../hooks/usePicture";
import { ComparisonStage } from "../stage/ComparisonStage";
import { ImageScreen } from "./ImageScreen";

const UNITS = ["percent", "pixels"] as const;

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
      hint={t("images.holdToCompare")}
      renderStage={(stage) => (
        <ComparisonStage stage={stage} edited={preview.data} />
      )}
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
        <PanelSlider
          min={5}
          max={MAX_RESIZE_PERCENT}
          step={5}
          label={t("images.resize.scale")}
          value={options.percent}
          valueText={formatPercent(options.percent / 100)}
          onChange={(percent) => form.setValues({ percent })}
        />
      )}
      {issue && <FieldMessage error={translateError(t, issue).message} />}
    </ImageScreen>
  );
}
