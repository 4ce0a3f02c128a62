import { normalizeRotation } from "@sheaf/common/geometry/pageTransform";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ToolViewProps } from "../../tools/ToolView";
import { PanelButtons } from "../components/PanelButtons";
import { usePicture } from "../hooks/usePicture";
import { ComparisonStage } from "../stage/ComparisonStage";
import { RotatedPicture, type Orientation } from "../stage/RotatedPicture";
import { ImageScreen } from "./ImageScreen";

const UPRIGHT: Orientation = {
  quarterTurnCount: 0,
  flipsHorizontally: false,
  flipsVertically: false,
};

export function RotateImageScreen(props: ToolViewProps): ReactElement {
  const { t } = useTranslation();
  const picture = usePicture(props);
  const [orientation, setOrientation] = useState(UPRIGHT);
  const { quarterTurnCount, flipsHorizontally, flipsVertically } = orientation;
  const degrees = normalizeRotation(90 * quarterTurnCount);

  function turnPicture(direction: 1 | -1): void {
    // The turn applies before the flips, and one flip reverses its direction on the screen.
    const step = flipsHorizontally === flipsVertically ? direction : -direction;
    setOrientation({
      ...orientation,
      quarterTurnCount: quarterTurnCount + step,
    });
  }

  return (
    <ImageScreen
      {...props}
      picture={picture}
      options={{ degrees, flipsHorizontally, flipsVertically }}
      outputSize={
        picture.original && quarterTurnCount % 2 !== 0
          ? {
              width: picture.original.sourceSize.height,
              height: picture.original.sourceSize.width,
            }
          : undefined
      }
      hint={t("images.holdToCompare")}
      hasChanges={degrees !== 0 || flipsHorizontally || flipsVertically}
      onReset={() => setOrientation(UPRIGHT)}
      renderStage={(stage) => (
        <ComparisonStage stage={stage}>
          <RotatedPicture stage={stage} orientation={orientation} />
        </ComparisonStage>
      )}
    >
      <PanelButtons
        buttons={[
          {
            icon: "rotate-left",
            label: t("images.rotate.left"),
            onPress: () => turnPicture(-1),
          },
          {
            icon: "rotate-right",
            label: t("images.rotate.right"),
            onPress: () => turnPicture(1),
          },
          {
            icon: "flip-horizontal",
            label: t("images.rotate.mirror"),
            onPress: () =>
              setOrientation({
                ...orientation,
                flipsHorizontally: !flipsHorizontally,
              }),
          },
          {
            icon: "flip-vertical",
            label: t("images.rotate.flip"),
            onPress: () =>
              setOrientation({
                ...orientation,
                flipsVertically: !flipsVertically,
              }),
          },
        ]}
      />
    </ImageScreen>
  );
}
