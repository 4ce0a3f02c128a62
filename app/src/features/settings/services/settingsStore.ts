import * as z from "zod";
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { createPersistOptions } from "../../../services/storage/createPersistOptions";

const FORMAT_VERSION = 1;

/** The values of each setting that is chosen from a list. */
export const SETTING_CHOICES = {
  theme: ["auto", "light", "dark"],
  language: ["auto", "en", "es"],
  defaultCompress: ["light", "recommended", "strong"],
  saveLocation: ["ask", "lastDirectory"],
  adConsent: ["nonPersonalized", "personalized"],
} as const;

export const TTS_RATE_RANGE = { min: 0.5, max: 2 };

const settingsSchema = z.object({
  theme: z.enum(SETTING_CHOICES.theme).catch("auto"),
  language: z.enum(SETTING_CHOICES.language).catch("auto"),
  defaultCompress: z.enum(SETTING_CHOICES.defaultCompress).catch("recommended"),
  saveLocation: z.enum(SETTING_CHOICES.saveLocation).catch("ask"),
  lastDirectoryUri: z.string().nullable().catch(null),
  remoteConsentRemembered: z.boolean().catch(false),
  ttsRate: z.number().min(TTS_RATE_RANGE.min).max(TTS_RATE_RANGE.max).catch(1),
  adConsent: z.enum(["unknown", ...SETTING_CHOICES.adConsent]).catch("unknown"),
});

export const useSettingsStore = create(
  persist(
    () => settingsSchema.parse({}),
    createPersistOptions("settings", FORMAT_VERSION, settingsSchema),
  ),
);
