import { getName, registerLocale } from "i18n-iso-countries";
import english from "i18n-iso-countries/langs/en.json";
import spanish from "i18n-iso-countries/langs/es.json";

// Hermes has no Intl.DisplayNames.
registerLocale(english);
registerLocale(spanish);

/** Returns `countryCode` itself if ISO 3166 does not list it. */
export function getCountryName(countryCode: string, language: string): string {
  return getName(countryCode, language) ?? countryCode;
}
