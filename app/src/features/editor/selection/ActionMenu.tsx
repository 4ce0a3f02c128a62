import type { ReactElement } from "react";
import {
  CanvasMenu,
  type CanvasMenuProps,
} from "../../../common/pageCanvas/CanvasMenu";
import { useEditor } from "../state/Editor";

export function ActionMenu(
  props: Omit<CanvasMenuProps, "motion" | "activeGesture">,
): ReactElement {
  const { liveEdit, canvas } = useEditor();
  return (
    <CanvasMenu motion={canvas.motion} activeGesture={liveEdit} {...props} />
  );
}
