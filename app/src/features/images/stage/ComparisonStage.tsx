import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useOriginalHold } from "../hooks/useOriginalHold";
import { EditedPicture, type EditedPictureProps } from "./EditedPicture";

/** The edited picture, which gives way to the original while a finger rests on it. */
export function ComparisonStage(
  props: Omit<EditedPictureProps, "showsOriginal">,
): ReactElement {
  const { isHeld, holdGesture } = useOriginalHold();
  return (
    <GestureDetector gesture={holdGesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <EditedPicture {...props} showsOriginal={isHeld} />
      </View>
    </GestureDetector>
  );
}
