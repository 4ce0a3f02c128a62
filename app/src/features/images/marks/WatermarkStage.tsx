import { getRectCenter } from "@sheaf/common/geometry/rects";
import type { Size } from "@sheaf/common/geometry/types";
import { getSizeInPoints } from "@sheaf/common/images/captions";
import { clamp } from "@sheaf/common/math/clamp";
import { measureWatermarkQuery } from "@sheaf/common/queries/imageToolQueries";
import type { ImageWatermarkOptions } from "@sheaf/common/tools/images/markTools";
import { WATERMARK_SIZE_RANGE } from "@sheaf/common/tools/layout/stampTools";
import { useState, type ReactElement } from "react";
import { useEngineQuery } from "../../../common/hooks/useEngineQuery";
import type { WithUri } from "../../../common/previews/useLivePreview";
import type { ToolViewProps } from "../../tools/ToolView";
import type { Stage } from "../stage/Stage";
import type { Mark } from "./Mark";
import { MarkStage } from "./MarkStage";

interface WatermarkStageProps extends Pick<ToolViewProps, "file" | "form"> {
  stage: Stage;
  edited?: WithUri<Size>;
}

/** The engine draws the watermark. A single one can be dragged and scaled. */
export function WatermarkStage({
  file,
  form,
  stage,
  edited,
}: WatermarkStageProps): ReactElement {
  const options = form.values as ImageWatermarkOptions;
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const isMovable = form.canRun && options.arrangement === "single";
  const { data: box } = useEngineQuery(
    measureWatermarkQuery,
    file,
    options,
    isMovable,
    form.attachments,
  );

  function listMarks(): Mark[] {
    if (!box || !isMovable) return [];
    const { rect } = box;
    const center = getRectCenter(rect);
    const { width, height } = getSizeInPoints(stage.original.sourceSize);
    return [
      {
        center: { x: center.x / width, y: center.y / height },
        size: { width: rect.w, height: rect.h },
        rotation: -options.angle,
      },
    ];
  }

  function placeMark({ center, size }: Mark): void {
    if (!box) return;
    const { min, max } = WATERMARK_SIZE_RANGE;
    form.setValues({
      center,
      size: clamp(size.width / box.widthAtFullSize, min, max),
    });
  }

  return (
    <MarkStage
      stage={stage}
      edited={edited}
      marks={listMarks()}
      selectedIndex={selectedIndex}
      onSelect={setSelectedIndex}
      onMove={placeMark}
      onDrop={placeMark}
    />
  );
}
