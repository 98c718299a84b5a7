import { useCallback, useState } from "react";

import { refusal } from "@packages/core/lib/refusal";

import { useCore } from "../../hooks/useCore";
import { useTranslator } from "../../hooks/useTranslator";
import { useWhileVisible } from "../../hooks/useWhileVisible";
import { attempt } from "../../state/failures";

// One memo plays at a time, in the whole app.
let latest: AbortController | undefined;

export const stopPlayback = () => latest?.abort();

export function usePlayback(filePath: string) {
  const { files, lifecycle, player } = useCore().ports;
  const { t } = useTranslator();
  const [playing, setPlaying] = useState<AbortController>();
  const [positionSec, setPositionSec] = useState(0);

  async function playFrom(fromSec: number): Promise<void> {
    stopPlayback();
    const own = new AbortController();
    latest = own;
    setPlaying(own);
    await attempt(async () => {
      const uri = await files.uriOf(filePath);
      const end = uri
        ? await player.play({
            uri,
            title: t("memo.name"),
            fromSec,
            signal: own.signal,
            onProgress: setPositionSec,
          })
        : "unplayable";
      if (end === "unplayable") throw refusal("memo.unplayable");
      if (end === "ended") setPositionSec(0);
    });
    setPlaying((current) => (current === own ? undefined : current));
  }

  useWhileVisible(
    useCallback(() => {
      const stop = () => playing?.abort();
      const unsubscribe = lifecycle.onForegroundChange((isForeground) => isForeground || stop());
      return () => {
        unsubscribe();
        stop();
      };
    }, [lifecycle, playing]),
  );

  return {
    isPlaying: playing !== undefined,
    positionSec,
    toggle: () => (playing ? setPlaying(undefined) : playFrom(positionSec)),
    seek(seconds: number) {
      setPositionSec(seconds);
      if (playing) playFrom(seconds);
    },
  };
}
