import type { Recorder } from "@packages/platform/recorder";

// It runs on the audio thread, and gathers blocks of 128 samples into about a tenth of a second.
const WORKLET = `registerProcessor("pieces", class extends AudioWorkletProcessor {
  samples = [];
  process([[block = []]]) {
    this.samples.push(...block);
    if (this.samples.length >= sampleRate / 10) this.port.postMessage(Float32Array.from(this.samples.splice(0)));
    return true;
  }
})`;

/** The computer's microphone. expo-audio's stream of samples has no web version. */
export const devRecorder: Recorder = {
  async open(onSound) {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true }).catch(() => null);
    if (!stream) return "unavailable";
    const context = new AudioContext();
    await context.audioWorklet.addModule(`data:text/javascript,${encodeURIComponent(WORKLET)}`);
    const pieces = new AudioWorkletNode(context, "pieces", {
      numberOfOutputs: 0,
      channelCount: 1,
      channelCountMode: "explicit",
    });
    pieces.port.onmessage = ({ data }) =>
      onSound({ samples: data, sampleRate: context.sampleRate });
    context.createMediaStreamSource(stream).connect(pieces);

    return {
      close() {
        pieces.port.onmessage = null;
        for (const track of stream.getTracks()) track.stop();
        void context.close();
      },
    };
  },
};
