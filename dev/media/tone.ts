import { memoize } from "@/domain/memoize";

const SAMPLE_RATE = 22_050;
const KILOBITS_PER_SECOND = 32;
const SECONDS = 2;
/** A pentatonic scale, so that one ayah can be told from the next. */
const PITCHES_HZ = [262, 294, 330, 392, 440];

const encode = memoize(async (pitch: number): Promise<Buffer> => {
  const { Mp3Encoder } = await import("@breezystack/lamejs");
  const length = SAMPLE_RATE * SECONDS;
  const samples = Int16Array.from({ length }, (_, index) => {
    const loudness = 6000 * Math.sin((Math.PI * index) / length);
    return loudness * Math.sin((2 * Math.PI * pitch * index) / SAMPLE_RATE);
  });
  const encoder = new Mp3Encoder(1, SAMPLE_RATE, KILOBITS_PER_SECOND);
  return Buffer.concat([Buffer.from(encoder.encodeBuffer(samples)), Buffer.from(encoder.flush())]);
});

/** A small real MP3 that stands in for an ayah's recitation. */
export function toneFor(ayah: number): Promise<Buffer> {
  return encode(PITCHES_HZ[ayah % PITCHES_HZ.length] ?? 440);
}
