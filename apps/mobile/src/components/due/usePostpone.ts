import { useEffect } from "react";

import { postponeTask, saveDates } from "@packages/core/commands/task/postponeTasks";
import { findTask } from "@packages/core/rows/task/taskRows";
import type { Due } from "@packages/domain/due/due";
import { coversMissed, occurrencesUpTo } from "@packages/domain/repeat/occurrences";
import { describeDues } from "@packages/i18n/describeRepeat";

import { useCore } from "../../hooks/useCore";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useNow } from "../../hooks/useNow";
import { useTranslator } from "../../hooks/useTranslator";
import { attempt } from "../../state/failures";
import { closeSheet } from "../../state/sheets";
import { showDueUndo } from "./showDueUndo";

const DATES_NAMED = 3;

export function usePostpone(taskId: string) {
  const { store } = useCore();
  const translator = useTranslator();
  const { t, formats } = translator;
  const today = useNow().date;
  const current = useLiveQuery(findTask, taskId);

  // A notification, a widget or a link can tick the task while its sheet is open.
  const isGone = current !== undefined && current?.status !== "open";
  useEffect(() => {
    if (isGone) closeSheet();
  }, [isGone]);

  const postpone = (due: Due) =>
    attempt(async () => {
      const before = await store.write((tx) => postponeTask(tx, taskId, due));
      const message = t("due.postponed", { when: formats.due(due, today) });
      showDueUndo(store, message, before, (tx) => saveDates(tx, before));
    });

  /** What becomes of a repeat's dates on the way to that one. */
  function describePassed(to: Due): string | undefined {
    if (!current?.repeatRule) return;
    const passed = occurrencesUpTo(current, to);
    const last = passed.at(-1);
    if (!last) return;
    const dates =
      passed.length > DATES_NAMED
        ? t("due.datesUpTo", { count: passed.length, when: formats.due(last, today) })
        : describeDues(passed, today, translator);
    return t(coversMissed(current.repeatRule) ? "due.covers" : "due.stillDue", { dates });
  }

  return { current, postpone, describePassed };
}
