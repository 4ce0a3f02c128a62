import type { Rect } from "@sheaf/common/geometry/types";
import {
  CAPTION_FONT_SIZE_RANGE,
  getMaxCaptionWidth,
  type Caption,
} from "@sheaf/common/images/captions";
import { clamp } from "@sheaf/common/math/clamp";
import type { CaptionLayout } from "@sheaf/common/queries/imageToolQueries";
import type { ReactElement, ReactNode } from "react";
import type { Stage } from "../stage/Stage";
import { CaptionGraphic } from "./CaptionGraphic";
import type { Mark } from "./Mark";
import { MarkStage } from "./MarkStage";
import type { CaptionEditor } from "./useCaptionEditor";

interface CaptionStageProps {
  stage: Stage;
  editor: CaptionEditor;
  layouts: CaptionLayout[];
}

/** A layout can lag behind its caption's font size, and is then scaled to it. */
function toCaptionMark(
  { center, rotation, fontSize }: Caption,
  layout?: CaptionLayout,
): Mark {
  if (!layout) return { center, rotation, size: { width: 0, height: 0 } };
  const scale = fontSize / layout.fontSize;
  return {
    center,
    rotation,
    size: { width: layout.width * scale, height: layout.height * scale },
  };
}

export function CaptionStage({
  stage,
  editor,
  layouts,
}: CaptionStageProps): ReactElement {
  const { captions } = editor;

  function placeCaption(
    { center, rotation, size }: Mark,
    index: number,
    isResized: boolean,
  ): void {
    const layout = layouts[index];
    // `size` can come from the layout of an earlier text.
    if (!layout || !isResized) {
      editor.updateCaption({ center, rotation }, index);
      return;
    }
    // Any wider, and the text would wrap as it is dropped.
    const width = Math.min(
      size.width,
      getMaxCaptionWidth(stage.original.sourceSize) - 1,
    );
    const { min, max } = CAPTION_FONT_SIZE_RANGE;
    editor.updateCaption(
      {
        center,
        rotation,
        fontSize: clamp((layout.fontSize * width) / layout.width, min, max),
      },
      index,
    );
  }

  function renderCaption(index: number, { w }: Rect): ReactNode {
    const [caption, layout] = [captions[index], layouts[index]];
    return (
      caption &&
      layout && <CaptionGraphic caption={caption} layout={layout} width={w} />
    );
  }

  return (
    <MarkStage
      canRotate
      stage={stage}
      marks={captions.map((caption, index) =>
        toCaptionMark(caption, layouts[index]),
      )}
      selectedIndex={editor.selectedIndex}
      renderMark={renderCaption}
      onSelect={editor.selectCaption}
      onDrop={placeCaption}
    />
  );
}
