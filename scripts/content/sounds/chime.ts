import type { SoundPart } from "./recording";
import { fade } from "./samples";
import { encodeWav } from "./wav";

const FILE = "sounds/chime.wav";
const SAMPLE_RATE = 22_050;
const DURATION_SECONDS = 3;
const ATTACK_SECONDS = 0.008;

/** D, A and the D above: open intervals, rising. */
const NOTES = [
  { hertz: 587.33, start: 0 },
  { hertz: 880, start: 0.3 },
  { hertz: 1174.66, start: 0.6 },
];

/** Whole multiples that die away quickly sound like a struck wooden bar, not a church bell. */
const HARMONICS = [
  { multiple: 1, level: 0.46, decay: 2.2 },
  { multiple: 2, level: 0.08, decay: 5 },
  { multiple: 4, level: 0.04, decay: 12 },
];

export function buildChime(): SoundPart {
  const samples = new Float32Array(SAMPLE_RATE * DURATION_SECONDS).map((_, index) =>
    NOTES.reduce((sum, { hertz, start }) => sum + strike(hertz, index / SAMPLE_RATE - start), 0),
  );
  return {
    sound: {
      id: "chime",
      title: { pt: "Toque curto", en: "Short chime", ar: "نغمة قصيرة", fr: "Tonalité courte" },
      durationSeconds: DURATION_SECONDS,
      fajrOnly: false,
      file: FILE,
      clipFile: FILE,
    },
    files: { [FILE]: encodeWav(fade(samples, SAMPLE_RATE), SAMPLE_RATE) },
    credits: [],
  };
}

/** A note's level some seconds after it is struck. */
function strike(hertz: number, seconds: number): number {
  if (seconds < 0) return 0;
  const ringing = HARMONICS.reduce(
    (sum, { multiple, level, decay }) =>
      sum + level * Math.exp(-decay * seconds) * Math.sin(2 * Math.PI * hertz * multiple * seconds),
    0,
  );
  return ringing * Math.min(1, seconds / ATTACK_SECONDS);
}
