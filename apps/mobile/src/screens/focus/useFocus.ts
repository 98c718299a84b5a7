import { useEffect, useEffectEvent, useState } from "react";

import { readFocus, readFocusRound } from "@packages/core/queries/focus/focusQueries";
import { currentMoment } from "@packages/core/store/store";
import type { RoundEntry } from "@packages/domain/focus/focusRound";
import type { WallDate } from "@packages/domain/time/wallTime";

import { useCore } from "../../hooks/useCore";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { attempt } from "../../state/failures";

/** A round is fixed when it begins, so that it ends even when its tasks repeat or stay due today. */
export function useFocus(today: WallDate) {
  const { store, ports } = useCore();
  const [rounds, setRounds] = useState<RoundEntry[][]>([]);
  const [hasNext, setHasNext] = useState(false);
  const [skippedIds, setSkippedIds] = useState<string[]>([]);

  const beginRound = (earlier?: RoundEntry[]) =>
    attempt(async () => {
      const { time } = currentMoment(ports.clock);
      const round = await store.read((db) => readFocusRound(db, today, earlier, time));
      setRounds([...rounds, round.entries]);
      setHasNext(round.hasNext);
    });
  const beginFirstRound = useEffectEvent(() => void beginRound());
  useEffect(() => beginFirstRound(), []);

  return {
    standing: useLiveQuery(readFocus, rounds.at(-1), skippedIds),
    skip: (taskId: string) => setSkippedIds((before) => [...before, taskId]),
    revisitSkipped: () => setSkippedIds([]),
    lookAhead: hasNext ? () => beginRound(rounds.flat()) : undefined,
  };
}
