import { TOOLS } from "@sheaf/common/tools/catalog";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useAppNavigation } from "../../../app/navigation/routes";
import { AppText } from "../../../common/components/AppText";
import { ChipGroup } from "../../../common/components/ChipGroup";
import { Section } from "../../../common/components/Section";
import { StateView } from "../../../common/components/StateView";
import { useToolStrings } from "../hooks/useToolStrings";
import { openTool } from "../services/openTool";
import { searchTools } from "../services/searchTools";
import { ToolList } from "./ToolList";

interface ToolSearchResultsProps {
  query: string;
  onChangeQuery(query: string): void;
}

export function ToolSearchResults({
  query,
  onChangeQuery,
}: ToolSearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getStrings = useToolStrings();

  if (query.trim() === "") {
    const suggestions = t("home.suggestions", { returnObjects: true }).map(
      (text) => ({ value: text, label: text }),
    );
    return (
      <Section isMinor title={t("home.suggestionsTitle")}>
        <ChipGroup
          label={t("home.suggestionsTitle")}
          choices={suggestions}
          value={null}
          onChange={onChangeQuery}
        />
      </Section>
    );
  }

  const tools = searchTools(query, TOOLS, (tool) => getStrings(tool.id));
  if (tools.length === 0)
    return (
      <StateView
        icon="magnify"
        title={t("home.noMatchTitle")}
        message={t("home.noMatchMessage")}
      />
    );
  return (
    <>
      <AppText aria-live="polite" variant="caption" color="textSecondary">
        {t("home.toolCount", { count: tools.length })}
      </AppText>
      <ToolList
        tools={tools}
        onSelect={(tool) => {
          Keyboard.dismiss();
          openTool(navigation, { toolId: tool.id });
        }}
      />
    </>
  );
}
