import { afterEach, beforeEach, expect, it, vi } from "vitest";

import { createPlayer } from "./player";
import { createRecorder } from "./recorder";

const phone = vi.hoisted(() => ({ playWhenReady: false, calls: [] }));

vi.mock("react-native-track-player", () => ({
  AndroidAudioContentType: {},
  AppKilledPlaybackBehavior: {},
  IOSCategory: {},
  IOSCategoryMode: {},
  State: { Playing: "playing" },
  default: {
    registerPlaybackService() {},
    async setupPlayer() {},
    async updateOptions() {},
    async add() {},
    async seekTo() {},
    play: async () => Object.assign(phone, { playWhenReady: true }),
    pause: async () => Object.assign(phone, { playWhenReady: false }),
    reset: async () => phone.calls.push("session off"),
    getPlayWhenReady: async () => phone.playWhenReady,
    getPlaybackState: async () => ({ state: "playing" }),
    getProgress: async () => ({ position: 1 }),
  },
}));

vi.mock("expo-audio", () => ({
  AudioModule: {
    AudioStream: class {
      addListener() {}
      start = async () => phone.calls.push("microphone on");
    },
  },
}));

beforeEach(() => {
  vi.useFakeTimers();
  phone.calls = [];
});
afterEach(() => vi.useRealTimers());

async function startMemo() {
  const stopper = new AbortController();
  const onEnd = vi.fn();
  const playback = { uri: "file:///memo.wav", title: "Memo", fromSec: 0, onProgress() {} };
  createPlayer()
    .play({ ...playback, signal: stopper.signal })
    .then(onEnd);
  await vi.advanceTimersByTimeAsync(1000);
  expect(onEnd).not.toHaveBeenCalled();
  return { stop: () => stopper.abort(), onEnd };
}

it("stops a memo without waiting for a timer", async () => {
  const { stop, onEnd } = await startMemo();
  stop();
  await vi.advanceTimersByTimeAsync(0);
  expect(phone.playWhenReady).toBe(false);
  expect(onEnd).toHaveBeenCalledWith("stopped");
});

it("notices a pause by the system, though the state stays at playing", async () => {
  const { onEnd } = await startMemo();
  phone.playWhenReady = false;
  await vi.advanceTimersByTimeAsync(1000);
  expect(onEnd).toHaveBeenCalledWith("stopped");
});

it("opens the microphone only after a stopped memo has given up the audio session", async () => {
  const { stop } = await startMemo();
  stop();
  await createRecorder().open(() => {});
  expect(phone.calls).toEqual(["session off", "microphone on"]);
});
