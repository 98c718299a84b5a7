import type { Playback, PlaybackEnd, Player } from "@packages/platform/player";
import TrackPlayer, {
  AndroidAudioContentType,
  AppKilledPlaybackBehavior,
  IOSCategory,
  IOSCategoryMode,
  State,
} from "react-native-track-player";

import { audioLock } from "./audioLock";

const POLL_MS = 100;

async function setUp(): Promise<void> {
  // Android starts this service with the player. A memo has no remote controls for it to serve.
  TrackPlayer.registerPlaybackService(() => async () => {});
  await TrackPlayer.setupPlayer({
    autoHandleInterruptions: true,
    iosCategory: IOSCategory.Playback,
    iosCategoryMode: IOSCategoryMode.SpokenAudio,
    androidAudioContentType: AndroidAudioContentType.Speech,
  });
  await TrackPlayer.updateOptions({
    capabilities: [],
    android: {
      appKilledPlaybackBehavior: AppKilledPlaybackBehavior.StopPlaybackAndRemoveNotification,
    },
  });
}

// It asks instead of listening, because an event doesn't say which sound it is about.
async function follow({ signal, onProgress }: Playback): Promise<PlaybackEnd> {
  let hasStarted = false;
  // Android pauses timers once the app is left, so the signal to stop must end the wait too.
  let wake = () => {};
  signal.addEventListener("abort", () => wake());
  while (!signal.aborted) {
    await new Promise<void>((resolve) => {
      wake = resolve;
      setTimeout(resolve, POLL_MS);
    });
    const [isMeantToPlay, { state }, { position }] = await Promise.all([
      TrackPlayer.getPlayWhenReady(),
      TrackPlayer.getPlaybackState(),
      TrackPlayer.getProgress(),
    ]);
    if (state === State.Error) return "unplayable";
    if (state === State.Ended) return "ended";
    // A pause that iOS makes itself, as for pulled headphones, leaves the state at "playing".
    if (!isMeantToPlay) break;
    if (state === State.Playing) {
      hasStarted = true;
      if (!signal.aborted) onProgress(position);
    } else if (hasStarted && state !== State.Buffering) break;
  }
  return "stopped";
}

export function createPlayer(): Player {
  let isSetUp = false;

  async function play(playback: Playback): Promise<PlaybackEnd> {
    if (playback.signal.aborted) return "stopped";
    if (!isSetUp) await setUp();
    isSetUp = true;
    try {
      await TrackPlayer.add({ url: playback.uri, title: playback.title });
      await TrackPlayer.seekTo(playback.fromSec);
      await TrackPlayer.play();
      return await follow(playback);
    } finally {
      // iOS takes its audio session back from the recorder only on a change from paused to playing.
      await TrackPlayer.pause();
      await TrackPlayer.reset();
    }
  }

  return { play: (playback) => audioLock.exclusive(() => play(playback)) };
}
