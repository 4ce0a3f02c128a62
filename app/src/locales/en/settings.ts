export const settings = {
  title: "Settings",
  defaults: "Defaults",
  privacy: "Privacy",
  storage: "Storage",
  rows: {
    theme: {
      label: "Theme",
      choices: { auto: "Auto", light: "Light", dark: "Dark" },
    },
    defaultCompress: {
      label: "Compress level",
      hint: "Compress PDF starts with this level.",
      choices: { light: "Light", recommended: "Recommended", strong: "Strong" },
    },
    saveLocation: {
      label: "Save to",
      choices: { ask: "Ask each time", lastDirectory: "Last folder" },
      descriptions: {
        ask: "Choose a folder whenever you save",
        lastDirectory: "Ask only when that folder isn’t available",
      },
    },
    language: {
      label: "Language",
      choices: { auto: "Same as device", en: "English", es: "Español" },
    },
    remoteConsent: {
      label: "Sending files",
      hint: "Only PowerPoint to PDF and Any File to PDF send a file, to an outside conversion service.",
      choices: { ask: "Ask each time", remembered: "Don’t ask" },
    },
    adConsent: {
      label: "Ads",
      hint: "Sheaf collects no personal data, and ads never see your files.",
      choices: {
        nonPersonalized: "Not personalized",
        personalized: "Personalized",
      },
    },
  },
  empty: "Empty",
  clearHistory: "Clear history",
  clearHistoryTitle: "Clear history?",
  clearHistoryMessage_one:
    "This deletes the result in Files for good. Copies that you saved to your device stay.",
  clearHistoryMessage_other:
    "This deletes all {{count, number}} results in Files for good. Copies that you saved to your device stay.",
  historyCleared: "History cleared",
  clearCache: "Clear cache",
  cacheCleared: "Cache cleared",
};
