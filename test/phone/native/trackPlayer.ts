import { statSync } from "node:fs";

import { BYTES_PER_SECOND } from "@packages/domain/memo/wav";

import { NativeError } from "../host/bridge";
import { ignored, turboModule } from "../host/define";
import { pathOf } from "./fileUris";

/** Plays a memo in silence, by the phone's clock. */
export default turboModule("TrackPlayer", ({ clock }) => {
  const queue: { url: string }[] = [];
  let isSetUp = false;
  let restingAt = 0;
  let playingSince: number | null = null;

  const position = () => restingAt + (clock.now() - (playingSince ?? clock.now())) / 1000;

  function state(): string {
    if (!queue[0]) return "none";
    const file = statSync(pathOf(queue[0].url), { throwIfNoEntry: false });
    if (!file) return "error";
    if (position() >= file.size / BYTES_PER_SECOND) return "ended";
    return playingSince === null ? "paused" : "playing";
  }

  function moveTo(seconds: number, isPlaying: boolean): void {
    restingAt = seconds;
    playingSince = isPlaying ? clock.now() : null;
  }

  const onceSetUp =
    <Input, Result>(work: (input: Input) => Result) =>
    async (input: Input) => {
      if (!isSetUp) throw new NativeError("player_not_initialized");
      return work(input);
    };

  return {
    getConstants: () => ({}),
    async setupPlayer() {
      if (isSetUp) throw new NativeError("player_already_initialized");
      isSetUp = true;
    },
    updateOptions: onceSetUp(() => {}),
    add: onceSetUp((tracks: typeof queue) => queue.push(...tracks) - tracks.length),
    seekTo: onceSetUp((seconds: number) => moveTo(seconds, playingSince !== null)),
    play: onceSetUp(() => moveTo(position(), true)),
    pause: onceSetUp(() => moveTo(position(), false)),
    reset: onceSetUp(() => {
      queue.length = 0;
      moveTo(0, false);
    }),
    getPlayWhenReady: onceSetUp(() => playingSince !== null),
    getPlaybackState: onceSetUp(() => ({ state: state() })),
    getProgress: onceSetUp(() => ({ position: position() })),
    ...ignored("addListener", "removeListeners"),
  };
});
