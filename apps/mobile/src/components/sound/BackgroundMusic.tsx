import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { applyAudioMode, setMusicVolume } from "@/services/audio/audioPlayback";
import { waitForAutoplay } from "@/services/audio/waitForAutoplay";
import { useSettingsStore } from "@/stores/settingsStore";

/** Sets up the audio session, and plays the music loop while the app is in the foreground. */
export function BackgroundMusic() {
  const musicVolume = useSettingsStore((settings) => settings.musicVolume);
  const [isAudioReady, setIsAudioReady] = useState(false);
  const [isInForeground, setIsInForeground] = useState(AppState.currentState !== "background");

  useEffect(() => {
    void Promise.all([applyAudioMode(), waitForAutoplay()]).then(() => setIsAudioReady(true));
    const subscription = AppState.addEventListener("change", (state) =>
      setIsInForeground(state === "active")
    );
    return () => {
      subscription.remove();
      setMusicVolume(0);
    };
  }, []);

  useEffect(() => {
    if (isAudioReady) setMusicVolume(isInForeground ? musicVolume : 0);
  }, [isAudioReady, isInForeground, musicVolume]);

  return null;
}
