import type { Player } from "@packages/platform/player";

/** An audio element. react-native-track-player throws when a browser imports it. */
export const devPlayer: Player = {
  async play({ uri, fromSec, signal, onProgress }) {
    if (signal.aborted) return "stopped";
    const audio = document.body.appendChild(new Audio(uri));
    try {
      return await new Promise((resolve) => {
        audio.currentTime = fromSec;
        audio.addEventListener("timeupdate", () => onProgress(audio.currentTime), { signal });
        audio.onpause = () => resolve(audio.ended ? "ended" : "stopped");
        audio.onerror = () => resolve("unplayable");
        signal.addEventListener("abort", () => resolve("stopped"));
        audio.play().catch(() => resolve("unplayable"));
      });
    } finally {
      audio.pause();
      audio.remove();
    }
  },
};
