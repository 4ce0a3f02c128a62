import { formatPageRanges } from "@sheaf/common/pages/formatPageRanges";
import { findOptionIssues } from "@sheaf/common/tools/validateOptions";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../common/components/Button";
import { translateError } from "../../../common/formatting/translateError";
import { useToolStrings } from "../../tools/hooks/useToolStrings";
import type { ToolViewProps } from "../../tools/ToolView";
import { PageGridScreen } from "../components/PageGridScreen";
import { SelectionMenu } from "../components/SelectionMenu";
import { StatusRow } from "../components/StatusRow";
import { usePageList } from "../hooks/usePageList";
import { getSelectedIndexes } from "../model/pageList";

/** The workspace of Extract pages and Remove pages. */
export function SelectPagesWorkspace({
  tool,
  file,
  form,
}: ToolViewProps): ReactElement {
  const { t } = useTranslation();
  const { name } = useToolStrings()(tool.id);
  const list = usePageList(file);
  const purpose = tool.id === "remove-pages" ? "remove" : "extract";
  const count = list.selectedKeys.size;
  const pageRanges = formatPageRanges(getSelectedIndexes(list));
  const [issue] = findOptionIssues(tool, { pageRanges }, [file]);
  const outputPageCount =
    purpose === "remove" ? list.pages.length - count : count;
  return (
    <PageGridScreen
      list={list}
      title={name}
      isDestructive={purpose === "remove"}
      headerActions={<SelectionMenu list={list} />}
    >
      {count > 0 ? (
        <StatusRow
          hint={t("pages.hints.outputPageCount", { count: outputPageCount })}
          error={issue && translateError(t, issue).message}
        />
      ) : (
        <StatusRow hint={t(`pages.hints.${purpose}`)} />
      )}
      <Button
        label={count > 0 ? t(`pages.${purpose}Count`, { count }) : name}
        isDisabled={issue !== undefined}
        onPress={() => form.runTool({ pageRanges })}
      />
    </PageGridScreen>
  );
}
