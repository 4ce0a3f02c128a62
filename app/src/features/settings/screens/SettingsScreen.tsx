import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useAppNavigation } from "../../../app/navigation/routes";
import { CONTENT_COLUMN } from "../../../app/theme/tokens";
import { ListCard } from "../../../common/components/Card";
import { ListRow } from "../../../common/components/ListRow";
import { Section } from "../../../common/components/Section";
import { SegmentedControl } from "../../../common/components/SegmentedControl";
import { TabScreen, TabTitle } from "../../../common/components/TabScreen";
import { SavedSignaturesRow } from "../../signatures/components/SavedSignaturesRow";
import { ChoiceRow } from "../../../common/components/ChoiceRow";
import { ClearCacheRow } from "../components/ClearCacheRow";
import { ClearHistoryRow } from "../components/ClearHistoryRow";
import { SETTING_CHOICES, useSettingsStore } from "../services/settingsStore";

const updateSettings = useSettingsStore.setState;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const settings = useSettingsStore();
  const strings = t("settings.rows", { returnObjects: true });
  const themeChoices = SETTING_CHOICES.theme.map((value) => ({
    value,
    label: strings.theme.choices[value],
  }));

  return (
    <TabScreen>
      <ScrollView contentContainerStyle={styles.content}>
        <TabTitle title={t("settings.title")} />
        <SegmentedControl
          label={strings.theme.label}
          choices={themeChoices}
          value={settings.theme}
          onChange={(theme) => updateSettings({ theme })}
        />
        <Section isMinor title={t("settings.defaults")}>
          <ListCard>
            <ChoiceRow
              icon="arrow-collapse-all"
              strings={strings.defaultCompress}
              values={SETTING_CHOICES.defaultCompress}
              value={settings.defaultCompress}
              onChange={(defaultCompress) =>
                updateSettings({ defaultCompress })
              }
            />
            <ChoiceRow
              icon="folder-outline"
              strings={strings.saveLocation}
              values={SETTING_CHOICES.saveLocation}
              value={settings.saveLocation}
              onChange={(saveLocation) => updateSettings({ saveLocation })}
            />
            <ChoiceRow
              icon="translate"
              strings={strings.language}
              values={SETTING_CHOICES.language}
              value={settings.language}
              onChange={(language) => updateSettings({ language })}
            />
          </ListCard>
        </Section>
        <Section isMinor title={t("settings.privacy")}>
          <ListCard>
            <SavedSignaturesRow />
            <ChoiceRow
              icon="cloud-upload-outline"
              strings={strings.remoteConsent}
              values={["ask", "remembered"]}
              value={settings.remoteConsentRemembered ? "remembered" : "ask"}
              onChange={(choice) =>
                updateSettings({
                  remoteConsentRemembered: choice === "remembered",
                })
              }
            />
            <ChoiceRow
              icon="bullhorn-outline"
              strings={strings.adConsent}
              values={SETTING_CHOICES.adConsent}
              value={
                settings.adConsent === "unknown"
                  ? "nonPersonalized"
                  : settings.adConsent
              }
              onChange={(adConsent) => updateSettings({ adConsent })}
            />
          </ListCard>
        </Section>
        <Section isMinor title={t("settings.storage")}>
          <ListCard>
            <ClearHistoryRow />
            <ClearCacheRow />
            <ListRow
              hasChevron
              icon="information-outline"
              title={t("about.title")}
              onPress={() => navigation.navigate("About")}
            />
          </ListCard>
        </Section>
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, gap: 14, paddingTop: 8, paddingBottom: 20 },
});
