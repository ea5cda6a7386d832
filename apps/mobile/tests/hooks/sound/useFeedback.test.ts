import { renderHook } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";

import { useFeedback } from "@/hooks/sound/useFeedback";
import { playSoundEffect } from "@/services/audio/audioPlayback";
import { updateSettings } from "@/stores/settingsStore";

jest.mock("expo-haptics", () => ({ ...jest.requireActual("expo-haptics"), notificationAsync: jest.fn() }));
jest.mock("@/services/audio/audioPlayback", () => ({ playSoundEffect: jest.fn() }));

it("useFeedback plays the effect at the stored volume, with a haptic", () => {
  updateSettings({ sfxVolume: 0.4 });
  const { result } = renderHook(useFeedback);

  result.current("follow");

  expect(playSoundEffect).toHaveBeenCalledWith("follow", 0.4);
  expect(notificationAsync).toHaveBeenCalledWith("success");
});
