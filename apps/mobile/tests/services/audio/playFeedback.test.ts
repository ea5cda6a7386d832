import { notificationAsync } from "expo-haptics";

import { playSoundEffect } from "@/services/audio/audioPlayback";
import { playFeedback } from "@/services/audio/playFeedback";
import { updateSettings } from "@/stores/settingsStore";

jest.mock("expo-haptics", () => ({ ...jest.requireActual("expo-haptics"), notificationAsync: jest.fn() }));
jest.mock("@/services/audio/audioPlayback", () => ({ playSoundEffect: jest.fn() }));

it("plays the effect at the stored volume, with a haptic", () => {
  updateSettings({ sfxVolume: 0.4 });

  playFeedback("follow");

  expect(playSoundEffect).toHaveBeenCalledWith("follow", 0.4);
  expect(notificationAsync).toHaveBeenCalledWith("success");
});
