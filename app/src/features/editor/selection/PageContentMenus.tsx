import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../common/components/Button";
import { IconButton } from "../../../common/components/IconButton";
import { changeObjects, confirmRemoval, setSelection } from "../state/actions";
import { createAnnotationDeletion } from "../state/annotations";
import { useEditor } from "../state/Editor";
import type { Selection } from "../state/editorStore";
import { startFreeText } from "../text/handleTextTap";
import { createReplacement } from "../text/textPlacement";
import { startReplacing } from "../text/typing";
import { ActionMenu } from "./ActionMenu";

/** For a highlight or pen stroke that was already in the file. */
export function AnnotationMenu({
  annotation,
  pageIndex,
}: Extract<Selection, { kind: "annotation" }>): ReactElement {
  const { t } = useTranslation();
  const editor = useEditor();

  function deleteAnnotation(): void {
    changeObjects(editor, {
      upserts: [createAnnotationDeletion(pageIndex, annotation)],
    });
    setSelection(editor, null);
  }

  return (
    <ActionMenu pageIndex={pageIndex} rects={[annotation.rect]}>
      <IconButton
        icon="trash-can-outline"
        size={22}
        color="error"
        label={t("editor.menu.delete")}
        onPress={deleteAnnotation}
      />
    </ActionMenu>
  );
}

/** For a line of the page's own text. */
export function PageTextMenu({
  line,
  tap,
}: Extract<Selection, { kind: "pageText" }>): ReactElement {
  const { t } = useTranslation();
  const editor = useEditor();
  return (
    <ActionMenu pageIndex={tap.pageIndex} rects={[line.rect]}>
      <Button
        isCompact
        variant="text"
        icon="pencil-outline"
        label={t("editor.menu.editText")}
        onPress={() =>
          confirmRemoval(editor, () =>
            startReplacing(
              editor,
              createReplacement(tap.pageIndex, line),
              tap.x,
            ),
          )
        }
      />
      <Button
        isCompact
        variant="text"
        icon="plus"
        label={t("editor.menu.addText")}
        onPress={() => startFreeText(editor, tap)}
      />
    </ActionMenu>
  );
}
