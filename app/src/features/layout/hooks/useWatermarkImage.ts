import { useEffect } from "react";
import type { InputSelection } from "../../intake/hooks/useInputList";
import { useAttachmentList } from "../../tools/hooks/useAttachmentList";
import type { ToolViewProps } from "../../tools/ToolView";

/** Owns the watermark's picture, and synchronizes the `imageName` option with it. */
export function useWatermarkImage({
  tool,
  form,
}: ToolViewProps): InputSelection {
  const { values, setValues } = form;
  const images = useAttachmentList({ tool, form }, 1);
  const imageName = images.inputs[0]?.name ?? "";
  useEffect(() => {
    if (imageName !== values.imageName) setValues({ imageName });
  }, [imageName, values.imageName, setValues]);
  return images;
}
