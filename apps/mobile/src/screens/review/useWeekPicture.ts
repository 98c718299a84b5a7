import { useCallback, useRef, useState } from "react";

import { type WeekSpan, readWeekHighlights } from "@packages/core/queries/review/weekQuery";
import type { View } from "react-native";

import { pictureOf } from "../../components/photo/pictureOf";
import { useCore } from "../../hooks/useCore";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useBusyRun } from "../../hooks/useSingleRun";

const TILES = 9;

export function useWeekPicture({ first, zone }: WeekSpan) {
  const { sharing } = useCore().ports;
  const { run, isBusy } = useBusyRun();
  const poster = useRef<View>(null);
  const highlights = useLiveQuery(readWeekHighlights, { first, zone }, TILES);
  const [settled, setSettled] = useState<string[]>([]);

  async function share() {
    const uri = await pictureOf(poster, { format: "png" });
    await sharing.shareFile({ uri, name: `shuttertick-week-${first}.png`, mimeType: "image/png" });
  }

  return {
    poster,
    highlights,
    isBusy,
    /** Whether every photo has loaded or failed. A picture taken sooner would lack some. */
    isDrawn: highlights?.every((task) => !task.thumbnailPath || settled.includes(task.id)),
    onPhotoSettled: useCallback((taskId: string) => setSettled((ids) => [...ids, taskId]), []),
    share: () => run(share),
  };
}
