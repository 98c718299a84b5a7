import { useEffect, useEffectEvent, useState } from "react";

import { readFocus, readFocusRounds } from "@packages/core/focus/focusQueries";
import type { RoundEntry } from "@packages/domain/focus/focusRound";
import type { WallDate } from "@packages/domain/time/wallTime";

import { useCore } from "../../hooks/useCore";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { attempt } from "../common/toast";

/** A round is fixed when it begins, so a repeat's successor or a task postponed to tonight ends it. */
export function useFocus(today: WallDate) {
  const { store } = useCore();
  const [round, setRound] = useState<RoundEntry[]>();
  const [ahead, setAhead] = useState<RoundEntry[]>([]);
  const [skippedIds, setSkippedIds] = useState<string[]>([]);

  const begin = useEffectEvent(async () => {
    const rounds = await store.read((db) => readFocusRounds(db, today));
    setRound(rounds.due);
    setAhead(rounds.ahead);
  });
  useEffect(() => void attempt(() => begin()), []);

  function lookAhead() {
    setRound(ahead);
    setAhead([]);
  }

  return {
    standing: useLiveQuery(readFocus, round, skippedIds),
    skip: (taskId: string) => setSkippedIds((before) => [...before, taskId]),
    revisitSkipped: () => setSkippedIds([]),
    lookAhead: ahead.length > 0 ? lookAhead : undefined,
  };
}
