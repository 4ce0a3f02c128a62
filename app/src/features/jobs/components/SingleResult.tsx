import type { OutputFile } from "@sheaf/common/model/OutputFile";
import type { ReactElement, ReactNode } from "react";
import { ListCard } from "../../../common/components/Card";
import { ListRow } from "../../../common/components/ListRow";
import { Screen } from "../../../common/components/Screen";
import { useIsShortScreen } from "../../../common/hooks/useIsShortScreen";
import { useIsWideScreen } from "../../../common/hooks/useIsWideScreen";
import { ExportButtons } from "../../files/components/ExportButtons";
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
  const { saveAction, shareAction, navigationActions, startRename, overlays } =
    useOutputActions(output);
  const isShortScreen = useIsShortScreen();
  const isWideScreen = useIsWideScreen();
  const footer = (
    <ExportButtons
      isRow={isShortScreen || isWideScreen}
      saveAction={saveAction}
      shareAction={shareAction}
    />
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
