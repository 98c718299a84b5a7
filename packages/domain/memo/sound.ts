/** Mono samples between -1 and 1, at whatever rate the microphone gives. */
export type Sound = { samples: Float32Array; sampleRate: number };

const SILENCE_DB = -60;

/** From 0 to 1, on the ear's logarithmic scale. */
export function loudnessOf({ samples }: Sound): number {
  const power = samples.reduce((sum, sample) => sum + sample * sample, 0) / (samples.length || 1);
  return Math.min(1, Math.max(0, 1 - (10 * Math.log10(power)) / SILENCE_DB));
}

/** As a player shows it: 1:05. */
export const formatSeconds = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, "0")}`;
