import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 360;

/** Returns whether the window is so narrow that a bar of controls must be condensed. */
export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
