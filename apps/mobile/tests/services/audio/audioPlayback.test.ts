/** The module keeps its players, so each test loads its own copy. */
function loadAudioPlayback() {
  jest.resetModules();
  const expoAudio = jest.requireMock("expo-audio");
  const getFirstPlayer = () => expoAudio.createAudioPlayer.mock.results[0].value;
  return { ...jest.requireActual("@/services/audio/audioPlayback"), expoAudio, getFirstPlayer };
}

describe("audioPlayback", () => {
  it("respects the silent switch, mixes with other audio and stays out of the background", async () => {
    const { applyAudioMode, expoAudio } = loadAudioPlayback();

    await applyAudioMode();

    expect(expoAudio.setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: false,
      interruptionMode: "mixWithOthers",
      shouldPlayInBackground: false
    });
  });

  it("rewinds an effect to play it again, at the new volume", async () => {
    const { playSoundEffect, getFirstPlayer } = loadAudioPlayback();

    await playSoundEffect("join", 1);
    await playSoundEffect("join", 0.4);

    expect(getFirstPlayer().seekTo).toHaveBeenLastCalledWith(0);
    expect(getFirstPlayer().play).toHaveBeenCalledTimes(2);
    expect(getFirstPlayer().volume).toBe(0.4);
  });

  it("loads no sound at volume 0", async () => {
    const { playSoundEffect, setMusicVolume, expoAudio } = loadAudioPlayback();

    await playSoundEffect("join", 0);
    setMusicVolume(0);

    expect(expoAudio.createAudioPlayer).not.toHaveBeenCalled();
  });

  it("loops the music", () => {
    const { setMusicVolume, getFirstPlayer } = loadAudioPlayback();

    setMusicVolume(0.25);

    expect(getFirstPlayer()).toMatchObject({ loop: true, volume: 0.25 });
    expect(getFirstPlayer().play).toHaveBeenCalled();
  });

  it("pauses the music at volume 0", () => {
    const { setMusicVolume, getFirstPlayer } = loadAudioPlayback();
    setMusicVolume(0.25);

    setMusicVolume(0);

    expect(getFirstPlayer().pause).toHaveBeenCalled();
  });
});
