import { Platform, type TextStyle } from "react-native";

export const CODE_STYLE: TextStyle = {
  fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }),
  fontSize: 12,
  lineHeight: 18,
};
