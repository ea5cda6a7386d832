import { convertMidiToHz, type Instrument, type Note, type Track } from "./synthesis";

/** Two steel boules touching: inharmonic and very short. */
const STEEL: Instrument = {
  attackSeconds: 0.0004,
  overtones: [
    { frequencyRatio: 0.31, amplitude: 0.5, decaySeconds: 0.012 },
    { frequencyRatio: 1, amplitude: 1, decaySeconds: 0.028 },
    { frequencyRatio: 1.52, amplitude: 0.6, decaySeconds: 0.018 },
    { frequencyRatio: 2.41, amplitude: 0.35, decaySeconds: 0.009 }
  ]
};

const MARIMBA: Instrument = {
  attackSeconds: 0.002,
  overtones: [
    { frequencyRatio: 1, amplitude: 1, decaySeconds: 0.09 },
    { frequencyRatio: 3.9, amplitude: 0.15, decaySeconds: 0.025 }
  ]
};

function createEffectTrack(durationSeconds: number, notes: Note[]): Track {
  return { sampleRate: 22050, durationSeconds, peakAmplitude: 0.6, isLoop: false, notes };
}

function createArpeggio(midiNotes: number[]): Note[] {
  return midiNotes.map((midiNote, index) => ({
    instrument: MARIMBA,
    startSeconds: index * 0.085,
    frequencyHz: convertMidiToHz(midiNote),
    gain: 1
  }));
}

export const JOIN_TRACK = createEffectTrack(0.4, [
  { instrument: STEEL, startSeconds: 0, frequencyHz: 2050, gain: 1 },
  { instrument: STEEL, startSeconds: 0.13, frequencyHz: 2180, gain: 0.35 }
]);
export const POST_TRACK = createEffectTrack(0.9, createArpeggio([72, 76, 79, 84]));
export const FOLLOW_TRACK = createEffectTrack(0.75, createArpeggio([79, 84]));
