import type { ReactElement } from "react";
import { View } from "react-native";
import { createStylesHook } from "../../../app/theme/theme";
import { RADII } from "../../../app/theme/tokens";
import { AppText } from "../../../common/components/AppText";

/** Floats in the corner of its parent. */
export function PictureLabel({ text }: { text: string }): ReactElement {
  return (
    <View style={useStyles().label}>
      <AppText variant="tile" color="onOverlay">
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  label: {
    position: "absolute",
    left: 8,
    top: 8,
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.overlay,
  },
}));
