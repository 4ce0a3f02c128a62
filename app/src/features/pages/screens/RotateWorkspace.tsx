import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Toolbar } from "../../../common/components/Toolbar";
import type { ToolViewProps } from "../../tools/ToolView";
import { PageEditActions } from "../components/PageEditActions";
import { PageGridScreen } from "../components/PageGridScreen";
import { StatusRow } from "../components/StatusRow";
import { usePageList } from "../hooks/usePageList";
import { useRotateActions } from "../hooks/useRotateActions";

export function RotateWorkspace({ file, form }: ToolViewProps): ReactElement {
  const { t } = useTranslation();
  const list = usePageList(file);
  const actions = useRotateActions(list);
  const count = list.selectedKeys.size;
  const pageDegrees = list.pages.map(({ degrees }) => degrees);
  return (
    <PageGridScreen
      list={list}
      title={t("pages.title")}
      headerActions={
        <PageEditActions
          list={list}
          onSave={(onSuccess) => form.runTool({ pageDegrees }, onSuccess)}
        />
      }
    >
      <StatusRow
        hint={
          count > 0
            ? t("pages.hints.rotateSelected", { count })
            : t("pages.hints.rotateAll")
        }
      />
      <Toolbar actions={actions} />
    </PageGridScreen>
  );
}
