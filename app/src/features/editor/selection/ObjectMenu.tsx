import { intersectRects } from "@sheaf/common/geometry/rects";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../../common/components/IconButton";
import { useSettledScale } from "../../../common/pageCanvas/usePageCanvas";
import { usePageObjects } from "../hooks/usePageObjects";
import type { EditorObject } from "../model/EditorObject";
import { getHandles } from "../model/handles";
import { getObjectBounds } from "../model/objectGeometry";
import { useEditor } from "../state/Editor";
import {
  bringObjectForward,
  deleteObject,
  duplicateObject,
} from "../state/objectActions";
import { startTyping } from "../text/typing";
import { ActionMenu } from "./ActionMenu";

export function ObjectMenu({ object }: { object: EditorObject }): ReactElement {
  const { t } = useTranslation();
  const editor = useEditor();
  const pageIndex = object.page - 1;
  const objects = usePageObjects(pageIndex);
  const bounds = getObjectBounds(object);
  const isCovered = objects
    .slice(objects.findIndex(({ id }) => id === object.id) + 1)
    .some((other) => intersectRects(getObjectBounds(other), bounds));
  const handleRects = getHandles(
    object,
    useSettledScale(editor.canvas, pageIndex),
  ).map(({ position }) => ({ ...position, w: 0, h: 0 }));
  return (
    <ActionMenu pageIndex={pageIndex} rects={[bounds, ...handleRects]}>
      {object.type === "text" && (
        <IconButton
          icon="pencil-outline"
          size={22}
          label={t("editor.menu.editText")}
          onPress={() => startTyping(editor, object)}
        />
      )}
      <IconButton
        icon="content-copy"
        size={20}
        label={t("editor.menu.duplicate")}
        onPress={() => duplicateObject(editor, object)}
      />
      {isCovered && (
        <IconButton
          icon="arrange-bring-forward"
          size={20}
          label={t("editor.menu.bringForward")}
          onPress={() => bringObjectForward(editor, object)}
        />
      )}
      <IconButton
        icon="trash-can-outline"
        size={22}
        color="error"
        label={t("editor.menu.delete")}
        onPress={() => deleteObject(editor, object)}
      />
    </ActionMenu>
  );
}
