export type Playback = {
  uri: string;
  /** What the system's media controls call it. */
  title: string;
  fromSec: number;
  signal: AbortSignal;
  onProgress(positionSec: number): void;
};

/** `stopped` is by the signal, or by the system: a call, or headphones pulled out. */
export type PlaybackEnd = "ended" | "stopped" | "unplayable";

export type Player = {
  /** Stop one sound before starting the next. To resume or seek, play again from there. */
  play(playback: Playback): Promise<PlaybackEnd>;
};
