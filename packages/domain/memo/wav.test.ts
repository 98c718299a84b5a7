import fc from "fast-check";
import { expect, it } from "vitest";

import { formatSeconds, loudnessOf } from "./sound";
import { createWavEncoder, wavHeader } from "./wav";

const toneAt = (seconds) => Math.sin(2 * Math.PI * 440 * seconds) / 2;
const tone = (sampleRate, length = sampleRate) =>
  Float32Array.from({ length }, (_, index) => toneAt((index + 0.5) / sampleRate));
const encoded = (samples, sampleRate) => [
  ...new Int16Array(createWavEncoder()({ samples, sampleRate }).buffer),
];

it("writes the header of 16-bit mono sound at 16 kHz", () => {
  const header = Buffer.from(wavHeader(9_600_000));
  expect(header).toHaveLength(44);
  expect([0, 8, 12, 36].map((at) => header.toString("ascii", at, at + 4))).toEqual([
    "RIFF",
    "WAVE",
    "fmt ",
    "data",
  ]);
  expect([4, 16, 24, 28, 40].map((at) => header.readUInt32LE(at))).toEqual([
    9_600_036, 16, 16_000, 32_000, 9_600_000,
  ]);
  expect([20, 22, 32, 34].map((at) => header.readUInt16LE(at))).toEqual([1, 1, 2, 16]);
});

it.each([8000, 16_000, 22_050, 44_100, 48_000])(
  "keeps the length and pitch of sound at %i Hz",
  (rate) => {
    const samples = encoded(tone(rate), rate);
    expect(samples).toHaveLength(16_000);
    const errors = samples.map((sample, index) =>
      Math.abs(sample / 32_767 - toneAt((index + 0.5) / 16_000)),
    );
    expect(Math.max(...errors)).toBeLessThan(0.05);
  },
);

it("gives the same bytes wherever the sound is cut into pieces", () => {
  const samples = tone(44_100, 500);
  fc.assert(
    fc.property(fc.nat(samples.length), (cut) => {
      const encode = createWavEncoder();
      const pieces = [samples.subarray(0, cut), samples.subarray(cut)].flatMap((piece) => [
        ...new Int16Array(encode({ samples: piece, sampleRate: 44_100 }).buffer),
      ]);
      expect(pieces).toEqual(encoded(samples, 44_100));
    }),
  );
});

it("clips sound that is too loud, and doesn't wrap it round", () => {
  expect(encoded(Float32Array.of(1.5, -1.5), 16_000)).toEqual([32_767, -32_767]);
});

it("meters silence as 0, and full scale as 1", () => {
  const level = (...samples) =>
    loudnessOf({ samples: Float32Array.from(samples), sampleRate: 16_000 });
  expect([level(), level(0, 0), level(1, -1)]).toEqual([0, 0, 1]);
  expect(level(0.0316, -0.0316)).toBeCloseTo(0.5);
});

it("writes minutes and seconds", () => {
  expect([0, 59.9, 65, 300].map(formatSeconds)).toEqual(["0:00", "0:59", "1:05", "5:00"]);
});
