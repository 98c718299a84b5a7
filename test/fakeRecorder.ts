import { createEmitter } from "@packages/core/lib/emitter";
import type { Sound } from "@packages/domain/memo/sound";
import type { Recorder } from "@packages/platform/recorder";

import type { FakePhone } from "./fakePhone";

export type FakeRecorder = Recorder & {
  isOpen(): boolean;
  /** Another app has the microphone. */
  setBusy(isBusy: boolean): void;
  /** Hums in pieces of a tenth of a second, and like many phones not at a memo's rate. */
  hum(seconds: number): void;
};

const SAMPLE_RATE = 48_000;
const PIECES_PER_SECOND = 10;
const PITCH_HZ = 440;

export function createFakeRecorder({ permissions }: FakePhone): FakeRecorder {
  const sounds = createEmitter<Sound>();
  let isOpen = false;
  let isBusy = false;

  return {
    async open(onSound) {
      if ((await permissions.status("microphone")) !== "granted" || isBusy || isOpen)
        return "unavailable";
      isOpen = true;
      const unsubscribe = sounds.subscribe(onSound);
      return {
        close() {
          isOpen = false;
          unsubscribe();
        },
      };
    },
    isOpen: () => isOpen,
    setBusy(next) {
      isBusy = next;
    },
    hum(seconds) {
      const samples = Float32Array.from(
        { length: SAMPLE_RATE / PIECES_PER_SECOND },
        (_, index) => Math.sin((2 * Math.PI * PITCH_HZ * index) / SAMPLE_RATE) / 2,
      );
      for (let piece = 0; piece < Math.round(seconds * PIECES_PER_SECOND); piece++)
        sounds.emit({ samples, sampleRate: SAMPLE_RATE });
    },
  };
}
