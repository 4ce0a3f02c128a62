import { formatPageRanges } from "@sheaf/common/pages/formatPageRanges";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionSheet } from "../../../common/components/ActionSheet";
import { IconButton } from "../../../common/components/IconButton";
import type { PageList } from "../hooks/usePageList";
import { getSelectedIndexes } from "../model/pageList";
import { PageRangesDialog } from "./PageRangesDialog";

const PRESETS = [
  { name: "all", icon: "select-all", includesPage: () => true },
  {
    name: "odd",
    icon: "numeric-1-box-multiple-outline",
    includesPage: (pageNumber: number) => pageNumber % 2 === 1,
  },
  {
    name: "even",
    icon: "numeric-2-box-multiple-outline",
    includesPage: (pageNumber: number) => pageNumber % 2 === 0,
  },
  { name: "none", icon: "select-off", includesPage: () => false },
] as const;

/** The header button that selects many pages at once. */
export function SelectionMenu({ list }: { list: PageList }): ReactElement {
  const { t } = useTranslation();
  const [openPanel, setOpenPanel] = useState<"menu" | "ranges" | null>(null);
  const selectIndexes = (indexes: number[]): void =>
    list.dispatch({ type: "select", indexes });
  const presetActions = PRESETS.map(({ name, icon, includesPage }) => ({
    icon,
    label: t(`pages.presets.${name}`),
    onPress: () =>
      selectIndexes(
        [...list.pages.keys()].filter((index) => includesPage(index + 1)),
      ),
  }));

  return (
    <>
      <IconButton
        icon="select-all"
        label={t("pages.selectPages")}
        onPress={() => setOpenPanel("menu")}
      />
      <ActionSheet
        title={t("pages.selectPages")}
        subtitle={t("common.pageCount", { count: list.pages.length })}
        actions={[
          ...presetActions,
          {
            icon: "form-textbox",
            label: t("pages.typeRange"),
            onPress: () => setOpenPanel("ranges"),
          },
        ]}
        isVisible={openPanel === "menu"}
        onClose={() =>
          setOpenPanel((panel) => (panel === "menu" ? null : panel))
        }
      />
      {openPanel === "ranges" && (
        <PageRangesDialog
          pageCount={list.pages.length}
          initialText={formatPageRanges(getSelectedIndexes(list))}
          onSubmit={selectIndexes}
          onClose={() => setOpenPanel(null)}
        />
      )}
    </>
  );
}
