import { act, render } from "@testing-library/react-native";
import { AppState } from "react-native";

import { BackgroundMusic } from "@/components/sound/BackgroundMusic";
import { setMusicVolume } from "@/services/audio/audioPlayback";
import { updateSettings } from "@/stores/settingsStore";

jest.mock("@/services/audio/audioPlayback", () => ({ applyAudioMode: jest.fn(), setMusicVolume: jest.fn() }));

async function renderMusic() {
  updateSettings({ musicVolume: 0.3 });
  render(<BackgroundMusic />);
  await act(async () => {});
}

function changeAppState(state) {
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall;
  act(() => listener(state));
}

describe("BackgroundMusic", () => {
  it("plays at the stored volume", async () => {
    await renderMusic();

    expect(setMusicVolume).toHaveBeenLastCalledWith(0.3);
  });

  it("follows a change of volume", async () => {
    await renderMusic();

    act(() => updateSettings({ musicVolume: 0.8 }));

    expect(setMusicVolume).toHaveBeenLastCalledWith(0.8);
  });

  it("stops in the background", async () => {
    await renderMusic();

    changeAppState("background");

    expect(setMusicVolume).toHaveBeenLastCalledWith(0);
  });

  it("resumes in the foreground", async () => {
    await renderMusic();
    changeAppState("background");

    changeAppState("active");

    expect(setMusicVolume).toHaveBeenLastCalledWith(0.3);
  });
});
