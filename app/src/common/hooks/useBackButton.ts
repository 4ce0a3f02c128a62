import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Makes Android's Back button call `onBack`, instead of navigating, while `isActive`. */
export function useBackButton(isActive: boolean, onBack: () => void): void {
  const handleBack = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isActive || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () =>
      handleBack(),
    );
    return () => subscription.remove();
  }, [isActive]);
}
