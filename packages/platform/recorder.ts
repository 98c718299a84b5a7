import type { Sound } from "@packages/domain/memo/sound";

export type Recorder = {
  /**
   * Opens the microphone, whose permission must be granted, and hands over what it hears about ten
   * times a second. When a call takes the microphone away, the sound just stops coming.
   */
  open(onSound: (sound: Sound) => void): Promise<{ close(): void } | "unavailable">;
};
