import { useEffect } from "react";
import {
  useInputList,
  type InputSelection,
} from "../../intake/hooks/useInputList";
import type { ToolViewProps } from "../../tools/ToolView";

/** Keeps the form's attachment and `imageName` in step with the picture that the user picks. */
export function useWatermarkImage({
  tool,
  form,
}: ToolViewProps): InputSelection {
  const { values, setValues, setAttachments } = form;
  const images = useInputList({
    inputTypes: tool.attachmentTypes,
    maxInputs: 1,
    acceptsCorruptPdf: false,
  });
  const imageName = images.inputs[0]?.name ?? "";
  useEffect(
    () => setAttachments(images.inputs),
    [images.inputs, setAttachments],
  );
  useEffect(() => {
    if (imageName !== values.imageName) setValues({ imageName });
  }, [imageName, values.imageName, setValues]);
  return images;
}
