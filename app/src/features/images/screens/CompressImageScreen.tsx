import {
  estimateCompressedSizeQuery,
  previewQualityQuery,
  previewTargetSizeQuery,
} from "@sheaf/common/queries/imageToolQueries";
import {
  QUALITY_RANGE,
  type CompressImageOptions,
} from "@sheaf/common/tools/images/compressImageTool";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../common/components/Notice";
import { useFormatters } from "../../../common/formatting/useFormatters";
import { useEngineQuery } from "../../../common/hooks/useEngineQuery";
import { useLivePreview } from "../../../common/previews/useLivePreview";
import { OptionFields } from "../../tools/components/OptionFields";
import type { ToolViewProps } from "../../tools/ToolView";
import { PanelSegments } from "../components/PanelSegments";
import { PanelSlider } from "../components/PanelSlider";
import { SizeComparison } from "../components/SizeComparison";
import { useIsSettled } from "../hooks/useIsSettled";
import { usePicture } from "../hooks/usePicture";
import { ImageScreen } from "./ImageScreen";

export function CompressImageScreen(props: ToolViewProps): ReactElement {
  const { tool, form, selection } = props;
  const options = form.values as CompressImageOptions;
  const { quality, targetBytes } = options;
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const picture = usePicture(props);
  const { file, original } = picture;

  const isByQuality = options.mode === "quality";
  const isAnimated = original?.isAnimated ?? false;
  const canPreview = original !== undefined && !isAnimated && form.canRun;
  const isSettled = useIsSettled(isByQuality ? quality : targetBytes);
  const qualityPreview = useLivePreview(
    previewQualityQuery,
    file,
    { quality },
    canPreview && isByQuality,
  );
  const estimate = useEngineQuery(
    estimateCompressedSizeQuery,
    file,
    { quality },
    canPreview && isByQuality && isSettled,
  );
  const targetPreview = useLivePreview(
    previewTargetSizeQuery,
    file,
    { targetBytes },
    canPreview && !isByQuality && isSettled,
  );

  return (
    <ImageScreen
      {...props}
      handlesAnimation
      picture={picture}
      canSave={!isAnimated}
      outputSize={targetPreview.data?.outputSize}
      preview={isByQuality ? qualityPreview : targetPreview}
    >
      {isAnimated && (
        <Notice
          tone="error"
          {...t("errors.IMAGE_ANIMATED", { returnObjects: true })}
        />
      )}
      {!isAnimated && !picture.error && (
        <SizeComparison
          inputBytes={file.sizeBytes}
          outputBytes={
            isByQuality ? estimate.data : targetPreview.data?.estimatedBytes
          }

          isStale={
            canPreview &&
            (!isSettled || estimate.isLoading || targetPreview.isLoading)
          }
        />
      )}
      <PanelSegments {...props} name="mode" />
      {isByQuality ? (
        <PanelSlider
          {...QUALITY_RANGE}
          step={0.05}
          label={t("images.compress.quality")}
          value={quality}
          valueText={formatPercent(quality)}
          onChange={(value) => form.setValues({ quality: value })}
        />
      ) : (
        <OptionFields
          tool={tool}
          form={form}
          inputs={selection.inputs}
          names={["targetBytes"]}
        />
      )}
    </ImageScreen>
  );
}
