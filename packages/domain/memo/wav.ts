import type { Sound } from "./sound";

// A memo is 16-bit mono WAV at 16 kHz: the one format that both iOS and Android transcribe.
export const MEMO_SAMPLE_RATE = 16_000;
const BYTES_PER_SAMPLE = 2;
export const BYTES_PER_SECOND = MEMO_SAMPLE_RATE * BYTES_PER_SAMPLE;
export const HEADER_BYTES = 44;

const letters = (text: string) => [...text].map((letter) => letter.charCodeAt(0));
const uint16 = (value: number) => [value & 0xff, (value >> 8) & 0xff];
const uint32 = (value: number) => [...uint16(value), ...uint16(value >> 16)];

export function wavHeader(soundBytes: number): Uint8Array {
  const [linearPcm, channels] = [1, 1];
  const format = [
    ...uint16(linearPcm),
    ...uint16(channels),
    ...uint32(MEMO_SAMPLE_RATE),
    ...uint32(BYTES_PER_SECOND),
    ...uint16(BYTES_PER_SAMPLE),
    ...uint16(BYTES_PER_SAMPLE * 8),
  ];
  return Uint8Array.from([
    ...letters("RIFF"),
    ...uint32(HEADER_BYTES - 8 + soundBytes),
    ...letters("WAVEfmt "),
    ...uint32(format.length),
    ...format,
    ...letters("data"),
    ...uint32(soundBytes),
  ]);
}

/**
 * Turns successive pieces of sound into a memo's bytes. Each new sample is the mean of the stretch
 * of time that it covers, and a stretch may reach from one piece into the next.
 */
export function createWavEncoder(): (sound: Sound) => Uint8Array {
  let sum = 0;
  let covered = 0;

  return ({ samples, sampleRate }) => {
    const encoded: number[] = [];
    // Time is counted so that it stays whole: an old sample lasts MEMO_SAMPLE_RATE, a new one sampleRate.
    for (const sample of samples) {
      for (let left = MEMO_SAMPLE_RATE; left > 0;) {
        const share = Math.min(left, sampleRate - covered);
        sum += sample * share;
        covered += share;
        left -= share;
        if (covered < sampleRate) break;
        encoded.push(Math.round(Math.max(-1, Math.min(1, sum / sampleRate)) * 0x7fff));
        sum = 0;
        covered = 0;
      }
    }
    return new Uint8Array(Int16Array.from(encoded).buffer);
  };
}
