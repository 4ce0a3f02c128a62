import { fitInRect } from "@sheaf/common/geometry/fitInRect";
import { inflateRect } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import { isImageError } from "@sheaf/common/tools/images/imageToolDefaults";
import type { ReactElement, ReactNode } from "react";
import { SCREEN_MARGIN } from "../../../app/theme/tokens";
import { Skeleton } from "../../../common/components/Skeleton";
import { getRectStyle } from "../../../common/pageCanvas/placementStyles";
import { PreviewArea } from "../../../common/previews/PreviewArea";
import { PreviewError } from "../../../common/previews/PreviewError";
import type { Picture } from "../hooks/usePicture";
import { PictureView } from "./PictureView";
import type { Stage } from "./Stage";

interface ImageStageProps extends Pick<
  Picture,
  "original" | "error" | "retry"
> {
  /** Defaults to the original. */
  renderStage?(stage: Stage): ReactNode;
}

const PLACEHOLDER_SIZE = { width: 4, height: 3 };

function renderOriginal({ original, rect }: Stage): ReactElement {
  return (
    <PictureView
      uri={original.uri}
      rect={rect}
      showsTransparency={original.hasTransparency}
    />
  );
}

/** Takes the space that the controls leave, and shows the picture, its placeholder or its error. */
export function ImageStage({
  original,
  error,
  retry,
  renderStage = renderOriginal,
}: ImageStageProps): ReactElement {
  function renderContent(area: Rect): ReactNode {
    if (error) {
      return (
        <PreviewError
          error={error}
          onRetry={isImageError(error) ? undefined : retry}
        />
      );
    }
    const bounds = inflateRect(area, -SCREEN_MARGIN);
    const rect = fitInRect(original?.sourceSize ?? PLACEHOLDER_SIZE, bounds);
    if (rect.w <= 0) return null;
    if (!original) return <Skeleton style={getRectStyle(rect)} />;
    return renderStage({ original, bounds, rect });
  }

  return <PreviewArea>{renderContent}</PreviewArea>;
}
