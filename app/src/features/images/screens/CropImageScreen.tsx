import {
  getCropRegion,
  circleCropTool,
  getAspectRatio,
  getCenteredBox,
  type CropRatio,
} from "@sheaf/common/tools/images/framingTools";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ToolViewProps } from "../../tools/ToolView";
import { CircleSample } from "../components/CircleSample";
import { RatioChoices } from "../components/RatioChoices";
import { usePicture } from "../hooks/usePicture";
import { FULL_WINDOW, toPictureBox } from "../model/cropWindow";
import { CircleMask, ThirdsGrid } from "../stage/CropGuides";
import { ZoomableCropStage, type CropState } from "../stage/ZoomableCropStage";
import { ImageScreen } from "./ImageScreen";

/** Stands for the picture until its size is known. */
const UNIT_SIZE = { width: 1, height: 1 };

/** Serves Crop and Circle crop. */
export function CropImageScreen(props: ToolViewProps): ReactElement {
  const { t } = useTranslation();
  const picture = usePicture(props);
  const isCircle = props.tool.id === circleCropTool.id;
  const sourceSize = picture.original?.sourceSize ?? UNIT_SIZE;
  const [changes, setChanges] = useState<
    Partial<CropState & { ratio: CropRatio }>
  >({});

  const ratio = changes.ratio ?? (isCircle ? "1:1" : "free");
  const crop = {
    window: FULL_WINDOW,
    frame: getCenteredBox(ratio, sourceSize),
    ...changes,
  };
  const box = toPictureBox(crop.frame, crop.window);
  const region = getCropRegion(box, sourceSize);

  function changeRatio(newRatio: CropRatio): void {
    const frame =
      newRatio === "free" ? crop.frame : getCenteredBox(newRatio, sourceSize);
    setChanges({ ...changes, ratio: newRatio, frame });
  }

  return (
    <ImageScreen
      {...props}
      picture={picture}
      options={{ box }}
      outputSize={{ width: region.w, height: region.h }}
      hint={t("images.crop.hint")}
      hasChanges={Object.keys(changes).length > 0}
      onReset={() => setChanges({})}
      renderStage={(stage) => (
        <ZoomableCropStage
          {...crop}
          stage={stage}
          aspectRatio={
            ratio === "free" ? undefined : getAspectRatio(ratio, sourceSize)
          }
          onChange={(change) =>
            setChanges((previous) => ({ ...previous, ...change }))
          }
        >
          {isCircle ? <CircleMask /> : <ThirdsGrid />}
        </ZoomableCropStage>
      )}
    >
      {isCircle ? (
        <CircleSample uri={picture.original?.uri} box={box} />
      ) : (
        <RatioChoices value={ratio} onChange={changeRatio} />
      )}
    </ImageScreen>
  );
}
