import { useWindowDimensions } from "react-native";

const MAX_SHORT_HEIGHT = 680;

/** Returns whether the window is so short that decoration must yield to content. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height <= MAX_SHORT_HEIGHT;
}
