import { updateSettings, useSettingsStore } from "@/stores/settingsStore";

/** Stores the answer with its date, as proof of when consent was given or refused. */
function answerAdConsent(isGranted: boolean): void {
  updateSettings({
    adConsent: isGranted ? "granted" : "declined",
    adConsentAnsweredAt: new Date().toISOString()
  });
}

export function useAdConsent() {
  const adConsent = useSettingsStore((settings) => settings.adConsent);
  const answeredAt = useSettingsStore((settings) => settings.adConsentAnsweredAt);
  return { adConsent, answeredAt, answerAdConsent };
}
