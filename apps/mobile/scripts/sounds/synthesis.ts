export interface Overtone {
  frequencyRatio: number;
  amplitude: number;
  decaySeconds: number;
}

export interface Instrument {
  attackSeconds: number;
  overtones: Overtone[];
}

export interface Note {
  instrument: Instrument;
  startSeconds: number;
  frequencyHz: number;
  gain: number;
}

export interface Track {
  sampleRate: number;
  durationSeconds: number;
  peakAmplitude: number;
  /** Wraps the decay of the last notes around to the start, so that the track repeats without a seam. */
  isLoop: boolean;
  notes: Note[];
}

/** After 9 time constants an overtone is 78 dB down. */
const AUDIBLE_TIME_CONSTANTS = 9;
const INT16_MAX = 32767;

export function convertMidiToHz(midiNote: number): number {
  return 440 * 2 ** ((midiNote - 69) / 12);
}

function addOvertone(samples: Float64Array, track: Track, note: Note, overtone: Overtone): void {
  const startIndex = Math.round(note.startSeconds * track.sampleRate);
  const audibleCount = overtone.decaySeconds * AUDIBLE_TIME_CONSTANTS * track.sampleRate;
  const sampleCount = track.isLoop ? audibleCount : Math.min(audibleCount, samples.length - startIndex);
  for (let offset = 0; offset < sampleCount; offset += 1) {
    const seconds = offset / track.sampleRate;
    const attack = 1 - Math.exp(-seconds / note.instrument.attackSeconds);
    const envelope = note.gain * overtone.amplitude * attack * Math.exp(-seconds / overtone.decaySeconds);
    const phase = 2 * Math.PI * note.frequencyHz * overtone.frequencyRatio * seconds;
    const index = (startIndex + offset) % samples.length;
    samples[index] = (samples[index] ?? 0) + envelope * Math.sin(phase);
  }
}

/** Additive synthesis: each note is a sum of decaying sines. Returns mono 16-bit PCM. */
export function renderTrack(track: Track): Int16Array {
  const samples = new Float64Array(Math.round(track.durationSeconds * track.sampleRate));
  for (const note of track.notes) {
    for (const overtone of note.instrument.overtones) addOvertone(samples, track, note, overtone);
  }
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return Int16Array.from(samples, (sample) => Math.round((sample / peak) * track.peakAmplitude * INT16_MAX));
}
