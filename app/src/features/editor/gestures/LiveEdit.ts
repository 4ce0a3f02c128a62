import type { SharedValue } from "react-native-reanimated";
import { scheduleOnUI } from "react-native-worklets";
import type { DragResult } from "../model/dragging";

/** The object under the finger. It exists only on the UI thread until the gesture ends. */
export interface LiveEdit extends DragResult {
  /** Whether its path is rebuilt on every frame, instead of its picture being moved. */
  isRedrawn: boolean;
  hasEnded: boolean;
}

/** Removes an ended gesture's preview once React has drawn its result, so that nothing blinks. */
export function clearEndedEdit(liveEdit: SharedValue<LiveEdit | null>): void {
  const clearIfEnded = (): void => {
    "worklet";
    if (liveEdit.get()?.hasEnded) liveEdit.set(null);
  };
  requestAnimationFrame(() => scheduleOnUI(clearIfEnded));
}
