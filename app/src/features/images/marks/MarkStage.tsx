import type { Rect, Size } from "@sheaf/common/geometry/types";
import type { ReactElement, ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { playHaptic } from "../../../common/haptics";
import { getRectStyle } from "../../../common/pageCanvas/placementStyles";
import type { WithUri } from "../../../common/previews/useLivePreview";
import { EditedPicture } from "../stage/EditedPicture";
import type { Stage } from "../stage/Stage";
import { toMark, toMarkObject, type Mark } from "./Mark";
import { MarkContent, MarkSelection } from "./MarkSelection";
import { useMarkGesture } from "./useMarkGesture";

interface MarkStageProps {
  stage: Stage;
  /** The picture with its marks, if the engine draws them. */
  edited?: WithUri<Size>;
  marks: Mark[];
  selectedIndex: number | null;
  canRotate?: boolean;
  /** Draws a mark to fill its box, if the engine does not. */
  renderMark?(index: number, rect: Rect): ReactNode;
  onSelect(index: number | null): void;
  /** Called throughout a drag. */
  onMove?(mark: Mark, index: number): void;
  onDrop(mark: Mark, index: number, isResized: boolean): void;
}

/** A picture whose marks are selected and placed as objects are in the editor. */
export function MarkStage({
  stage,
  edited,
  marks,
  selectedIndex,
  canRotate = false,
  renderMark,
  onSelect,
  onMove,
  onDrop,
}: MarkStageProps): ReactElement {
  const { rect } = stage;
  const pictureSize = { width: rect.w, height: rect.h };
  const objects = marks
    .map((mark, index) => toMarkObject(mark, index, pictureSize))
    .filter((object) => object.rect.w > 0);
  const selected = objects.find(({ id }) => Number(id) === selectedIndex);
  const { gesture, liveMark, showsOriginal } = useMarkGesture({
    rect,
    objects,
    selected,
    canRotate,
    onSelect(object) {
      if (object) playHaptic("tick");
      else Keyboard.dismiss();
      onSelect(object && Number(object.id));
    },
    onMove: (object) =>
      onMove?.(toMark(object, pictureSize), Number(object.id)),
    onDrop: (object, isResized) =>
      onDrop(toMark(object, pictureSize), Number(object.id), isResized),
  });
  const layerStyle = [getRectStyle(rect), showsOriginal && styles.hidden];

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <EditedPicture
          stage={stage}
          edited={edited}
          showsOriginal={showsOriginal}
        />
        <View style={[layerStyle, styles.clipped]}>
          {objects.map((object) => (
            <MarkContent key={object.id} object={object} liveMark={liveMark}>
              {renderMark?.(Number(object.id), object.rect)}
            </MarkContent>
          ))}
        </View>
        <View style={layerStyle}>
          {selected && (
            <MarkSelection
              object={selected}
              liveMark={liveMark}
              canRotate={canRotate}
            />
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: "hidden" },
  hidden: { opacity: 0 },
});
