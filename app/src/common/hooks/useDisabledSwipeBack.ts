import { useEffect } from "react";
import { useAppNavigation } from "../../app/navigation/routes";

/** Turns off the screen's iOS swipe-back gesture, which would take a drag that starts at the left edge. */
export function useDisabledSwipeBack(): void {
  const navigation = useAppNavigation();
  useEffect(
    () => navigation.setOptions({ gestureEnabled: false }),
    [navigation],
  );
}
