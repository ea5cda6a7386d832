import { convertMidiToHz, type Instrument, type Note, type Track } from "./synthesis";

const BEAT_SECONDS = 0.75;
const BEATS_PER_BAR = 3;

const NYLON_STRING: Instrument = {
  attackSeconds: 0.012,
  overtones: [
    { frequencyRatio: 1, amplitude: 1, decaySeconds: 0.9 },
    { frequencyRatio: 2, amplitude: 0.32, decaySeconds: 0.5 },
    { frequencyRatio: 3, amplitude: 0.1, decaySeconds: 0.25 }
  ]
};

interface Bar {
  bass: number;
  chord: number[];
  /** One MIDI note a beat; null lets the previous note ring. */
  melody: (number | null)[];
}

/** A slow waltz in C: C, Am, Dm, G, Em, Am, F, G. */
const BARS: Bar[] = [
  { bass: 48, chord: [55, 60, 64], melody: [76, null, 79] },
  { bass: 45, chord: [57, 60, 64], melody: [72, null, null] },
  { bass: 50, chord: [57, 62, 65], melody: [74, 77, 76] },
  { bass: 43, chord: [55, 59, 62], melody: [74, null, null] },
  { bass: 52, chord: [55, 59, 64], melody: [71, null, 74] },
  { bass: 45, chord: [57, 60, 64], melody: [72, null, 76] },
  { bass: 41, chord: [57, 60, 65], melody: [69, null, 72] },
  { bass: 43, chord: [55, 59, 62], melody: [71, null, null] }
];

function createNote(midiNote: number, beat: number, gain: number): Note {
  const frequencyHz = convertMidiToHz(midiNote);
  return { instrument: NYLON_STRING, startSeconds: beat * BEAT_SECONDS, frequencyHz, gain };
}

function createBarNotes({ bass, chord, melody }: Bar, barIndex: number): Note[] {
  const firstBeat = barIndex * BEATS_PER_BAR;
  const strumChord = (beat: number): Note[] =>
    chord.map((midiNote, stringIndex) => createNote(midiNote, firstBeat + beat + stringIndex * 0.04, 0.22));
  const melodyNotes = melody.flatMap((midiNote, beat) =>
    midiNote === null ? [] : [createNote(midiNote, firstBeat + beat, 0.5)]
  );
  return [createNote(bass, firstBeat, 0.7), ...strumChord(1), ...strumChord(2), ...melodyNotes];
}

/** The highest overtone is 2.4 kHz, so a sample rate of 8 kHz loses nothing. */
export const MUSIC_TRACK: Track = {
  sampleRate: 8000,
  durationSeconds: BARS.length * BEATS_PER_BAR * BEAT_SECONDS,
  peakAmplitude: 0.35,
  isLoop: true,
  notes: BARS.flatMap(createBarNotes)
};
