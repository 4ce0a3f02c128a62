import { memo, type ReactElement } from "react";
import { G } from "react-native-svg";
import type { PageLayer } from "../../../common/pageCanvas/pageLayers";
import { usePageObjects } from "../hooks/usePageObjects";
import type { EditorObject } from "../model/EditorObject";
import { useEditorState } from "../state/Editor";
import { getBlendStyle, isMultiplied, LayerSvg } from "./LayerSvg";
import { ObjectGraphic } from "./ObjectGraphic";

/** As in the saved file, where highlights and pen strokes are annotations above the page's content. */
const STACKING_ORDER = ["content", "multiplied", "annotation"] as const;

function getStackingGroup(
  object: EditorObject,
): (typeof STACKING_ORDER)[number] {
  if (isMultiplied(object)) return "multiplied";
  return object.type === "ink" || object.type === "highlight"
    ? "annotation"
    : "content";
}

/** Draws the added objects of a page into one of its layers. */
export const PageObjects = memo(function PageObjects({
  layer,
}: {
  layer: PageLayer;
}): ReactElement {
  const objects = usePageObjects(layer.pageIndex);
  const hiddenId = useEditorState(({ selection, draggedId }) =>
    selection?.kind === "typing" ? selection.object.id : draggedId,
  );
  return (
    <>
      {STACKING_ORDER.map((group) => {
        const members = objects.filter(
          (object) => getStackingGroup(object) === group,
        );
        return (
          members[0] && (
            <LayerSvg
              key={group}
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
          )
        );
      })}
    </>
  );
});

/** A hidden object stays mounted, so that its layout or picture is ready when it returns. */
const PageObject = memo(function PageObject({
  object,
  isHidden,
}: {
  object: EditorObject;
  isHidden: boolean;
}): ReactElement {
  return (
    <G opacity={isHidden ? 0 : 1}>
      <ObjectGraphic object={object} />
    </G>
  );
});
