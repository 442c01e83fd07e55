const FADE_IN_SECONDS = 0.01;
const FADE_OUT_SECONDS = 0.4;

/** A half-band low-pass filter. Without it, halving the rate turns high tones into noise. */
const LOW_PASS = [3, 0, -25, 0, 150, 256, 150, 0, -25, 0, 3].map((weight) => weight / 512);

export function mixToMono(channels: readonly Float32Array[]): Float32Array {
  return new Float32Array(channels[0]?.length ?? 0).map(
    (_, index) =>
      channels.reduce((sum, channel) => sum + (channel[index] ?? 0), 0) / channels.length,
  );
}

export function halveRate(samples: Float32Array): Float32Array {
  const reach = (LOW_PASS.length - 1) / 2;
  return new Float32Array(Math.floor(samples.length / 2)).map((_, index) =>
    LOW_PASS.reduce(
      (sum, weight, tap) => sum + weight * (samples[index * 2 + tap - reach] ?? 0),
      0,
    ),
  );
}

/** Starts and ends in silence, so that neither end clicks. */
export function fade(samples: Float32Array, sampleRate: number): Float32Array {
  return samples.map((sample, index) => {
    const rising = index / sampleRate / FADE_IN_SECONDS;
    const falling = (samples.length - 1 - index) / sampleRate / FADE_OUT_SECONDS;
    return sample * Math.min(1, rising, falling);
  });
}
