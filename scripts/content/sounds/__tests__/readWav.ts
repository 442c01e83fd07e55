/** Reads a wav that has the plain 44-byte header and 16-bit samples. */
export function readWav(bytes: string | Uint8Array) {
  const wav = Buffer.from(bytes);
  const dataBytes = wav.readUInt32LE(40);
  const samples = Array.from({ length: dataBytes / 2 }, (_, at) => wav.readInt16LE(44 + at * 2));
  return {
    container: wav.toString("ascii", 0, 4) + wav.toString("ascii", 8, 12),
    isPcm: wav.readUInt16LE(20) === 1,
    sampleRate: wav.readUInt32LE(24),
    seconds: dataBytes / wav.readUInt32LE(28),
    samples,
    ends: [samples[0], samples.at(-1)],
    /** From 0 to 1. */
    peak: samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0) / 0x7fff,
  };
}
