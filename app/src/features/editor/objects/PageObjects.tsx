import { memo, type ReactElement } from "react";
import { G } from "react-native-svg";
import type { PageLayer } from "../../../common/pageCanvas/pageLayers";
import { usePaintedObjects } from "../hooks/usePaintedObjects";
import { isShape, type EditorObject } from "../model/EditorObject";
import { groupByStackingLevel } from "../model/stacking";
import { useEditorState } from "../state/Editor";
import { getBlendStyle, LayerSvg } from "./LayerSvg";
import { ObjectGraphic } from "./ObjectGraphic";

/** Draws the added objects of a page into one of its layers. */
export const PageObjects = memo(function PageObjects({
  layer,
}: {
  layer: PageLayer;
}): ReactElement {
  const objects = usePaintedObjects(layer.pageIndex);
  const hiddenId = useEditorState(({ selection, draggedId }) =>
    selection?.kind === "typing" ? selection.object.id : draggedId,
  );
  return (
    <>
      {groupByStackingLevel(objects).map(
        (members, level) =>
          members[0] && (
            <LayerSvg
              key={level}
              layer={layer}
              style={getBlendStyle(members[0])}
            >
              {members.map((object) => (
                <PageObject
                  key={object.id}
                  object={object}
                  isHidden={object.id === hiddenId}
                />
              ))}
            </LayerSvg>
          ),
      )}
    </>
  );
});

/** Hidden text and pictures stay mounted, so that they are loaded when they return. */
const PageObject = memo(function PageObject({
  object,
  isHidden,
}: {
  object: EditorObject;
  isHidden: boolean;
}): ReactElement | null {
  if (isShape(object))
    return isHidden ? null : <ObjectGraphic object={object} />;
  return (
    <G opacity={isHidden ? 0 : 1}>
      <ObjectGraphic object={object} />
    </G>
  );
});
