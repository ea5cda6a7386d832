import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from "expo-audio";

import followSound from "../../../assets/sounds/follow.wav";
import joinSound from "../../../assets/sounds/join.wav";
import musicSound from "../../../assets/sounds/music.wav";
import postSound from "../../../assets/sounds/post.wav";

const SOUNDS = { join: joinSound, post: postSound, follow: followSound, music: musicSound };

type SoundName = keyof typeof SOUNDS;
export type SoundEffect = Exclude<SoundName, "music">;

// Players are created on first use, so that muted sounds are never loaded, and live as long as the app:
// an effect must finish after the screen that started it has closed.
const players = new Map<SoundName, AudioPlayer>();

function getPlayer(name: SoundName): AudioPlayer {
  const player = players.get(name) ?? createAudioPlayer(SOUNDS[name]);
  players.set(name, player);
  return player;
}

/** The silent switch mutes the app, and other apps' audio keeps playing. Call before any playback. */
export function applyAudioMode(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: false,
    interruptionMode: "mixWithOthers",
    shouldPlayInBackground: false
  });
}

export async function playSoundEffect(effect: SoundEffect, volume: number): Promise<void> {
  if (volume === 0) return;
  const player = getPlayer(effect);
  player.volume = volume;
  await player.seekTo(0);
  player.play();
}

/** Starts or resumes the loop at `volume`. A `volume` of 0 pauses it. */
export function setMusicVolume(volume: number): void {
  if (volume === 0) {
    players.get("music")?.pause();
    return;
  }
  const player = getPlayer("music");
  player.loop = true;
  player.volume = volume;
  player.play();
}
