import { useWindowDimensions } from "react-native";
import { MAX_CONTENT_WIDTH } from "../../app/theme/tokens";

/** Returns whether the window is wider than the content column, as on a tablet. */
export function useIsWideScreen(): boolean {
  return useWindowDimensions().width > MAX_CONTENT_WIDTH;
}
