import { useState } from "react";
import { Gesture, type LongPressGesture } from "react-native-gesture-handler";
import { scheduleOnRN } from "react-native-worklets";
import { MIN_TOUCH_SIZE } from "../../../app/theme/tokens";
import { playHaptic } from "../../../common/haptics";

const HOLD_MS = 180;

/** Press and hold to see the original. The worklet `canStart` can leave a touch to another gesture. */
export function useOriginalHold(canStart?: () => boolean): {
  isHeld: boolean;
  holdGesture: LongPressGesture;
} {
  const [isHeld, setIsHeld] = useState(false);
  const holdGesture = Gesture.LongPress()
    .minDuration(HOLD_MS)
    .maxDistance(MIN_TOUCH_SIZE)
    .onStart(() => {
      if (canStart && !canStart()) return;
      scheduleOnRN(setIsHeld, true);
      scheduleOnRN(playHaptic, "tick");
    })
    .onFinalize(() => {
      scheduleOnRN(setIsHeld, false);
    });
  return { isHeld, holdGesture };
}
