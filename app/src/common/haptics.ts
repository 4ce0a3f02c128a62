import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

/** `tick` marks a snap or a change of selection, and `impact` the start of a drag or of a Job. */
type HapticKind = "tick" | "impact" | "success";

const IOS_FEEDBACK: Record<HapticKind, () => Promise<void>> = {
  tick: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

// On Android the functions above need the VIBRATE permission and ignore the touch feedback setting.
const ANDROID_FEEDBACK: Record<HapticKind, Haptics.AndroidHaptics> = {
  tick: Haptics.AndroidHaptics.Clock_Tick,
  impact: Haptics.AndroidHaptics.Virtual_Key,
  success: Haptics.AndroidHaptics.Confirm,
};

export function playHaptic(kind: HapticKind): void {
  const feedback =
    Platform.OS === "android"
      ? Haptics.performAndroidHapticsAsync(ANDROID_FEEDBACK[kind])
      : IOS_FEEDBACK[kind]();
  // A device that lacks the effect rejects.
  feedback.catch(() => undefined);
}
