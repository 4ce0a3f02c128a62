import type { Rect } from "@sheaf/common/geometry/types";
import type { ReactElement } from "react";
import { FocusedField } from "../../forms/components/FocusedField";
import { useEditorState } from "../state/Editor";
import { getSelectedObject } from "../state/editorStore";
import { TextEntry } from "../text/TextEntry";
import { LiveShape } from "./LiveShape";
import { ObjectFrame } from "./ObjectFrame";
import { ObjectMenu } from "./ObjectMenu";
import { Outline } from "./Outline";
import { AnnotationMenu, PageTextMenu } from "./PageContentMenus";
import { SelectionHandles } from "./SelectionHandles";
import { SnapGuide } from "./SnapGuide";

function DashedOutline({
  page,
  rect,
}: {
  page: number;
  rect: Rect;
}): ReactElement {
  return (
    <Outline
      variant="offered"
      getFrame={() => {
        "worklet";
        return { page, rect };
      }}
    />
  );
}

/** Everything that the selection shows over the pages. */
export function SelectionOverlay(): ReactElement {
  const selection = useEditorState((state) => state.selection);
  const object = useEditorState(getSelectedObject);
  return (
    <>
      {object && <LiveShape object={object} />}
      <ObjectFrame object={object} />
      {object && (
        <>
          <SnapGuide axis="vertical" />
          <SnapGuide axis="horizontal" />
          <SelectionHandles object={object} />
          <ObjectMenu object={object} />
        </>
      )}
      {selection?.kind === "typing" && (
        <>
          <DashedOutline {...selection.object} />
          <TextEntry {...selection} />
        </>
      )}
      {selection?.kind === "field" && <FocusedField {...selection} />}
      {selection?.kind === "annotation" && (
        <>
          <DashedOutline
            page={selection.pageIndex + 1}
            rect={selection.annotation.rect}
          />
          <AnnotationMenu {...selection} />
        </>
      )}
      {selection?.kind === "pageText" && (
        <>
          <DashedOutline
            page={selection.tap.pageIndex + 1}
            rect={selection.line.replacedRect}
          />
          <PageTextMenu {...selection} />
        </>
      )}
    </>
  );
}
