import { MAX_PAGE_COUNT } from "@sheaf/common/limits";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Toolbar,
  type ToolbarAction,
} from "../../../common/components/Toolbar";
import type { ToolViewProps } from "../../tools/ToolView";
import { MoveButton } from "../components/MoveButton";
import { PageEditActions } from "../components/PageEditActions";
import { PageGridScreen } from "../components/PageGridScreen";
import { StatusRow } from "../components/StatusRow";
import { useDeletionSnackbar } from "../hooks/useDeletionSnackbar";
import { usePageList } from "../hooks/usePageList";
import { useRotateActions } from "../hooks/useRotateActions";

const MAX_SORTABLE_PAGE_COUNT = 120;

export function OrganizeWorkspace({ file, form }: ToolViewProps): ReactElement {
  const { t } = useTranslation();
  const list = usePageList(file);
  const { pages, selectedKeys, dispatch } = list;
  const [refusedSelection, setRefusedSelection] =
    useState<ReadonlySet<string>>();
  const hasSelection = selectedKeys.size > 0;
  const isSortable = pages.length <= MAX_SORTABLE_PAGE_COUNT;
  useDeletionSnackbar(list);

  const actions: ToolbarAction[] = [
    ...useRotateActions(list).map((action) => ({
      ...action,
      isDisabled: !hasSelection,
    })),
    {
      icon: "content-copy",
      label: t("pages.duplicate"),
      isDisabled:
        !hasSelection || pages.length + selectedKeys.size > MAX_PAGE_COUNT,
      onPress: () => dispatch({ type: "duplicate" }),
    },
    {
      icon: "file-plus-outline",
      label: t("pages.insertBlank"),
      onPress: () => dispatch({ type: "insertBlank" }),
    },
    {
      icon: "trash-can-outline",
      label: t("common.delete"),
      isDisabled: !hasSelection,
      onPress: () =>
        selectedKeys.size === pages.length
          ? setRefusedSelection(selectedKeys)
          : dispatch({ type: "delete" }),
    },
  ];

  return (
    <PageGridScreen
      list={list}
      title={t("pages.title")}
      isSortable={isSortable}
      headerActions={
        <PageEditActions
          list={list}
          onSave={(onSuccess) => form.runTool({ pages }, onSuccess)}
        />
      }
    >
      <StatusRow
        hint={t(isSortable ? "pages.hints.drag" : "pages.hints.move")}
        error={
          refusedSelection === selectedKeys
            ? t("errors.NO_PAGES_LEFT.message")
            : undefined
        }
      >
        {hasSelection && <MoveButton list={list} />}
      </StatusRow>
      <Toolbar actions={actions} />
    </PageGridScreen>
  );
}
