import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

import { useSettingsStore } from "@/stores/settingsStore";

import { playSoundEffect, type SoundEffect } from "./audioPlayback";

/** Confirms an action with a sound and a haptic. */
export function playFeedback(effect: SoundEffect): void {
  // A device without a haptic engine or an audio output must not turn a successful action into an error.
  void Promise.allSettled([
    notificationAsync(NotificationFeedbackType.Success),
    playSoundEffect(effect, useSettingsStore.getState().sfxVolume)
  ]);
}
