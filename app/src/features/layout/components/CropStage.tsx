import type { Rect } from "@sheaf/common/geometry/types";
import type { InputFile } from "@sheaf/common/model/files";
import { findTrimmedBoxQuery } from "@sheaf/common/queries/layoutQueries";
import type { CropOptions } from "@sheaf/common/tools/layout/geometryTools";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PixelRatio, useWindowDimensions } from "react-native";
import { CropBox } from "../../../common/cropBox/CropBox";
import { HANDLE_HIT_SLOP } from "../../../common/cropBox/cropGeometry";
import { useEngineQuery } from "../../../common/hooks/useEngineQuery";
import { PreviewError } from "../../../common/previews/PreviewError";
import { usePageImage } from "../../../common/previews/usePreviewImage";
import { PageStage } from "./PageStage";

interface CropStageProps {
  file: InputFile;
  pageIndex: number;
  options: CropOptions;
  onChangeBox(box: Rect): void;
}

/** A page with the user's box, or with the box that trimming its margins gives. */
export function CropStage({
  file,
  pageIndex,
  options,
  onChangeBox,
}: CropStageProps): ReactElement {
  const { t } = useTranslation();
  const pixelWidth = PixelRatio.getPixelSizeForLayoutSize(
    useWindowDimensions().width,
  );
  const { image, error, retry } = usePageImage(file, { pageIndex, pixelWidth });
  const trimmed = useEngineQuery(
    findTrimmedBoxQuery,
    file,
    { pageIndex, padding: options.padding },
    !options.box,
  );
  const box = options.box ?? trimmed.data;
  if (trimmed.error)
    return <PreviewError error={trimmed.error} onRetry={trimmed.retry} />;
  if (error) return <PreviewError error={error} onRetry={retry} />;
  return (
    <PageStage
      image={image}
      label={t("layout.preview")}
      margin={HANDLE_HIT_SLOP}
      renderOverlay={(bounds) =>
        box && <CropBox box={box} bounds={bounds} onChange={onChangeBox} />
      }
    />
  );
}
