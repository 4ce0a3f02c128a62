import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StackScreenProps } from "../../../app/navigation/routes";
import { Button } from "../../../common/components/Button";
import { Header } from "../../../common/components/Header";
import { useHistoryStore } from "../../files/services/historyStore";
import { TOOL_VIEWS } from "../../tools/toolViews";
import { MultipleResult } from "../components/MultipleResult";
import { SingleResult } from "../components/SingleResult";

export function ResultScreen({
  route,
  navigation,
}: StackScreenProps<"Result">): ReactElement {
  const { t } = useTranslation();
  const entry = useHistoryStore(({ entries }) =>
    entries.find(({ id }) => id === route.params.entryId),
  );
  const header = (
    <Header>
      <Button
        isCompact
        variant="text"
        label={t("common.done")}
        onPress={navigation.popToTop}
      />
    </Header>
  );
  if (!entry) return header;

  const ResultDetails = TOOL_VIEWS[entry.toolId]?.ResultDetails;
  const details = ResultDetails && <ResultDetails entry={entry} />;
  if (entry.outputs.length > 1)
    return <MultipleResult entry={entry} header={header} details={details} />;
  return (
    <SingleResult output={entry.outputs[0]} header={header} details={details} />
  );
}
