import { useEffect } from "react";
import { useAppNavigation } from "../../app/navigation/routes";

/** For a screen whose drags can start at its left edge, where iOS would go back. */
export function useDisabledBackSwipe(): void {
  const navigation = useAppNavigation();
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);
}
