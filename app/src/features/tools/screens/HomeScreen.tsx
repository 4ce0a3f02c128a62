import { useIsFocused } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useStore } from "zustand";
import { useServices } from "../../../app/ServicesContext";
import { createStylesHook } from "../../../app/theme/theme";
import { CONTENT_COLUMN } from "../../../app/theme/tokens";
import { SearchField } from "../../../common/components/SearchField";
import { StatusPill } from "../../../common/components/StatusPill";
import { TabScreen, TabTitle } from "../../../common/components/TabScreen";
import { useBackButton } from "../../../common/hooks/useBackButton";
import { useSettingsStore } from "../../settings/services/settingsStore";
import { EngineFailureView } from "../components/EngineFailureView";
import { ToolCatalog } from "../components/ToolCatalog";
import { ToolSearchResults } from "../components/ToolSearchResults";

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { engine, AdSlot } = useServices();
  const hasEngineFailed = useStore(
    engine.connection.store,
    ({ status }) => status === "failed",
  );
  const adConsent = useSettingsStore((settings) => settings.adConsent);
  const [query, setQuery] = useState<string | null>(null);
  const isSearching = query !== null;
  const closeSearch = (): void => setQuery(null);
  // This screen stays mounted under the others, where no ad may be.
  const isFocused = useIsFocused();
  useBackButton(isFocused && isSearching, closeSearch);

  if (hasEngineFailed)
    return (
      <TabScreen>
        <EngineFailureView />
      </TabScreen>
    );
  return (
    <TabScreen>
      {!isSearching && <View style={styles.backgroundShape} />}
      <KeyboardAwareScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {!isSearching && (
          <TabTitle title={t("common.appName")}>
            <StatusPill
              tone="success"
              icon="shield-check"
              label={t("home.noAccount")}
            />
          </TabTitle>
        )}
        <SearchField
          label={t("home.search")}
          value={query ?? ""}
          onChangeText={setQuery}
          onFocus={() => setQuery(query ?? "")}
          onCancel={isSearching ? closeSearch : undefined}
        />
        {isSearching ? (
          <ToolSearchResults query={query} onChangeQuery={setQuery} />
        ) : (
          <ToolCatalog />
        )}
      </KeyboardAwareScrollView>
      {isFocused && !isSearching && (
        <AdSlot isPersonalized={adConsent === "personalized"} />
      )}
    </TabScreen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  backgroundShape: {
    position: "absolute",
    top: -130,
    right: -110,
    width: 320,
    height: 320,
    borderRadius: 160,
    backgroundColor: colors.tint,
  },
  content: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    gap: 12,
    paddingTop: 8,
    paddingBottom: 20,
  },
}));
