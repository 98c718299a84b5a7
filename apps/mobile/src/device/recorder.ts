import { MEMO_SAMPLE_RATE } from "@packages/domain/memo/wav";
import type { Recorder } from "@packages/platform/recorder";
import { AudioModule } from "expo-audio";

import { audioLock } from "./audioLock";

// expo-audio's own recorder writes WAV on iOS only, so this takes its stream of samples.
export const createRecorder = (): Recorder => ({
  async open(onSound) {
    // Floats, because that is what iOS sends when it can't convert, whatever was asked for.
    const stream = new AudioModule.AudioStream({
      sampleRate: MEMO_SAMPLE_RATE,
      channels: 1,
      encoding: "float32",
    });
    const subscription = stream.addListener(
      "audioStreamBuffer",
      ({ data, sampleRate, channels }) => {
        // Only that unconverted sound has several channels, and they come one after the other.
        const samples = new Float32Array(data);
        onSound({ samples: samples.subarray(0, samples.length / channels), sampleRate });
      },
    );
    const close = () => {
      subscription.remove();
      stream.stop();
      stream.release();
    };

    try {
      await audioLock.exclusive(() => stream.start());
      return { close };
    } catch {
      close();
      return "unavailable";
    }
  },
});
