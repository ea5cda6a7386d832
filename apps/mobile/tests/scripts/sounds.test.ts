import { FOLLOW_TRACK, JOIN_TRACK, POST_TRACK } from "../../scripts/sounds/effectTracks";
import { MUSIC_TRACK } from "../../scripts/sounds/musicTrack";
import { renderTrack } from "../../scripts/sounds/synthesis";

const SILENCE_AMPLITUDE = 100;

describe("renderTrack", () => {
  it("renders a loop whose seam is no steeper than the samples before it", () => {
    const samples = [...renderTrack(MUSIC_TRACK)];
    const tail = samples.slice(-400);
    const tailSteps = tail.slice(1).map((sample, index) => Math.abs(sample - tail[index]));

    expect(Math.abs(samples[0] - samples.at(-1))).toBeLessThanOrEqual(Math.max(...tailSteps));
  });

  it.each([
    ["join", JOIN_TRACK],
    ["post", POST_TRACK],
    ["follow", FOLLOW_TRACK]
  ])("ends the %s effect in silence, so that it does not click", (_name, track) => {
    const tailAmplitudes = [...renderTrack(track).slice(-100)].map(Math.abs);

    expect(Math.max(...tailAmplitudes)).toBeLessThan(SILENCE_AMPLITUDE);
  });
});
