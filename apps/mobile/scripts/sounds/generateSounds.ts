/**
 * Synthesizes the sound effects and the music loop. The output is committed.
 * The files are WAV because MP3 and AAC encoders pad both ends, which is heard as a gap in a loop.
 */
import { writeFileSync } from "node:fs";
import path from "node:path";

import { WaveFile } from "wavefile";

import { FOLLOW_TRACK, JOIN_TRACK, POST_TRACK } from "./effectTracks";
import { MUSIC_TRACK } from "./musicTrack";
import { renderTrack } from "./synthesis";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../assets/sounds");
const TRACKS = { join: JOIN_TRACK, post: POST_TRACK, follow: FOLLOW_TRACK, music: MUSIC_TRACK };

for (const [name, track] of Object.entries(TRACKS)) {
  const waveFile = new WaveFile();
  waveFile.fromScratch(1, track.sampleRate, "16", renderTrack(track));
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.wav`), waveFile.toBuffer());
}
