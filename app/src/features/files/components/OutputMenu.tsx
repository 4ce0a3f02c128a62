import type { OutputFile } from "@sheaf/common/model/OutputFile";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  ActionSheet,
  type SheetAction,
} from "../../../common/components/ActionSheet";
import type { SheetControls } from "../../../common/components/Sheet";
import { useFormatters } from "../../../common/formatting/useFormatters";
import { useOutputActions } from "../hooks/useOutputActions";

interface OutputMenuProps extends SheetControls {
  output: OutputFile;
  extraActions?: SheetAction[];
}

export function OutputMenu({
  output,
  extraActions = [],
  ...controls
}: OutputMenuProps): ReactElement {
  const { t } = useTranslation();
  const { describeFile } = useFormatters();
  const { saveAction, shareAction, navigationActions, startRename, overlays } =
    useOutputActions(output);
  const actions: SheetAction[] = [
    ...navigationActions,
    {
      icon: "tray-arrow-down",
      label: t("files.save"),
      onPress: saveAction.run,
    },
    {
      icon: "share-variant-outline",
      label: t("common.share"),
      onPress: shareAction.run,
    },
    { icon: "pencil-outline", label: t("files.rename"), onPress: startRename },
    ...extraActions,
  ];
  return (
    <>
      <ActionSheet
        title={output.name}
        subtitle={describeFile(output)}
        actions={actions}
        {...controls}
      />
      {overlays}
    </>
  );
}
