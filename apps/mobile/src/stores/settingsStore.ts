import { Platform } from "react-native";
import * as v from "valibot";

import { PALETTE_IDS } from "@/theme/palettes";

import { createDeviceStore } from "./createDeviceStore";

export const REMINDER_LEAD_MINUTES = [15, 60, 180] as const;

const volumeSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(1));

const settingsSchema = v.object({
  theme: v.fallback(v.picklist(["light", "dark", "system"]), "system"),
  palette: v.fallback(v.picklist(PALETTE_IDS), 1),
  sfxVolume: v.fallback(volumeSchema, 0.7),
  // Nobody expects a web page to play music.
  musicVolume: v.fallback(volumeSchema, Platform.OS === "web" ? 0 : 0.25),
  reminderLeadMin: v.fallback(v.picklist(REMINDER_LEAD_MINUTES), 60),
  adConsent: v.fallback(v.picklist(["unknown", "granted", "declined"]), "unknown"),
  adConsentAnsweredAt: v.fallback(v.nullable(v.string()), null),
  hasSeenWelcome: v.fallback(v.boolean(), false)
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const useSettingsStore = createDeviceStore({ name: "settings", version: 1, schema: settingsSchema });

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}
