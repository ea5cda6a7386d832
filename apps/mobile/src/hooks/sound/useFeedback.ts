import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

import { playSoundEffect, type SoundEffect } from "@/services/audio/audioPlayback";
import { useSettingsStore } from "@/stores/settingsStore";

function playFeedback(effect: SoundEffect): void {
  // A device without a haptic engine or an audio output must not turn a successful action into an error.
  void Promise.allSettled([
    notificationAsync(NotificationFeedbackType.Success),
    playSoundEffect(effect, useSettingsStore.getState().sfxVolume)
  ]);
}

/** Returns a function that confirms an action with a sound and a haptic. */
export function useFeedback(): (effect: SoundEffect) => void {
  return playFeedback;
}
