import type { OutputFile } from "@sheaf/common/model/OutputFile";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../common/components/Button";
import { ListCard } from "../../../common/components/Card";
import { ListRow } from "../../../common/components/ListRow";
import { Screen } from "../../../common/components/Screen";
import { useOutputActions } from "../../files/hooks/useOutputActions";
import { ResultHero } from "./ResultHero";

interface SingleResultProps {
  output: OutputFile;
  header: ReactNode;
  details: ReactNode;
}

export function SingleResult({
  output,
  header,
  details,
}: SingleResultProps): ReactElement {
  const { t } = useTranslation();
  const { saveAction, shareAction, navigationActions, startRename, overlays } =
    useOutputActions(output);
  const footer = (
    <>
      <Button
        icon="tray-arrow-down"
        label={t("files.save")}
        isBusy={saveAction.isRunning}
        onPress={saveAction.run}
      />
      <Button
        variant="tonal"
        icon="share-variant-outline"
        label={t("common.share")}
        isBusy={shareAction.isRunning}
        onPress={shareAction.run}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <ResultHero output={output} onRename={startRename} />
      {details}
      {navigationActions.length > 0 && (
        <ListCard>
          {navigationActions.map(({ label, ...action }) => (
            <ListRow key={label} hasChevron title={label} {...action} />
          ))}
        </ListCard>
      )}
      {overlays}
    </Screen>
  );
}
