import { getLocales } from "expo-localization";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import { useSettingsStore } from "../features/settings/services/settingsStore";
import { en } from "../locales/en";
import { es } from "../locales/es";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const RESOURCES = { en: { translation: en }, es: { translation: es } };

function resolveLanguage(): string {
  const { language } = useSettingsStore.getState();
  if (language !== "auto") return language;
  return (
    getLocales()
      .map(({ languageCode }) => languageCode)
      .find((code) => code && code in RESOURCES) ?? "en"
  );
}

/** Initializes i18next, and keeps its language equal to the setting. */
export async function startTranslations(): Promise<void> {
  await i18next.use(initReactI18next).init({
    resources: RESOURCES,
    lng: resolveLanguage(),
    fallbackLng: "en",
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  useSettingsStore.subscribe((settings, previous) => {
    if (settings.language !== previous.language)
      void i18next.changeLanguage(resolveLanguage());
  });
}
