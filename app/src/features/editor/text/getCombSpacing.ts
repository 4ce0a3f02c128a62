import { MONOSPACE_ADVANCE } from "@sheaf/common/text/textStyle";
import { Platform } from "react-native";

/** Returns the letter spacing and indent, in points, that centre a TextInput's monospaced letters in cells. */
export function getCombSpacing(
  cellWidth: number | null | undefined,
  fontSize: number,
): { spacing: number; indent: number } {
  const spacing = cellWidth ? cellWidth - fontSize * MONOSPACE_ADVANCE : 0;
  // Android centres each letter in its spacing; iOS adds the spacing after it.
  return { spacing, indent: Platform.OS === "android" ? 0 : spacing / 2 };
}
