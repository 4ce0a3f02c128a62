import { getLocales } from "expo-localization";
import { useTranslation } from "react-i18next";

/** Returns the app's language with the device's region for it, such as `en-GB`. */
export function useJobLocale(): string {
  const { language } = useTranslation().i18n;
  return (
    getLocales().find(({ languageCode }) => languageCode === language)
      ?.languageTag ?? language
  );
}
