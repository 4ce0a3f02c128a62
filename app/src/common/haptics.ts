import * as Haptics from "expo-haptics";

const FEEDBACK = {
  /** A snap, or a change of selection. */
  tick: () => Haptics.selectionAsync(),
  /** The start of a drag or of a Job. */
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
} satisfies Record<string, () => Promise<void>>;

export function playHaptic(kind: keyof typeof FEEDBACK): void {
  // A device without a vibration motor rejects.
  FEEDBACK[kind]().catch(() => undefined);
}
