import { useMemo, useState } from "react";

import { createTasks } from "@packages/core/commands/task/createTasks";
import { describeFailure } from "@packages/core/lib/refusal";
import { forgetWork } from "@packages/core/rows/unsaved/unsavedRows";
import { allDay } from "@packages/domain/due/due";
import { INBOX_ID } from "@packages/domain/list/builtIns";
import { type TypedEntry, readTypedEntry } from "@packages/domain/quickAdd/readTypedEntry";
import type { TaskDraft } from "@packages/domain/task/taskSchema";
import { pastedLines } from "@packages/domain/text/pastedLines";
import type { Moment } from "@packages/domain/time/timeZone";
import type { WallDate } from "@packages/domain/time/wallTime";
import { dequal } from "dequal";

import { useCore } from "../../hooks/useCore";
import { useKeptWork } from "../../hooks/useKeptWork";
import { useTranslator } from "../../hooks/useTranslator";
import { openScreen } from "../../navigation/routes";
import { showToast } from "../../state/toast";

const MAX_LINES = 500;

export type QuickAddTarget = {
  now: Moment;
  listId?: string;
  /** The day that a task gets when its text names none. */
  date?: WallDate;
  /** The screen's tasks are read first, and then the text that was left in the field. */
  isScreenLoading?: boolean;
};

export function useQuickAdd({ now, listId, date, isScreenLoading }: QuickAddTarget) {
  const { store } = useCore();
  const { t, region } = useTranslator();
  const [text, setText] = useState("");
  const [dismissed, setDismissed] = useState<TypedEntry | null>(null);
  const [error, setError] = useState<string>();

  const kind = listId ? "listField" : date ? "calendarField" : "todayField";
  const slot = { kind, subject: listId ?? INBOX_ID } as const;
  const putBack = (earlier: string) => setText((typedSince) => earlier + typedSince);
  useKeptWork({ ...slot, work: text || undefined, resume: putBack, isOnHold: isScreenLoading });

  const lines = useMemo(() => pastedLines(text).items, [text]);
  // Today is no choice: there, an hour that has passed means the next one.
  const day = date === now.date ? undefined : date;
  const read = (line: string) => readTypedEntry(line, { now, locale: region.tag, day });
  const typed = lines.length === 1 ? read(text) : null;
  const isDismissed =
    dequal(typed?.due, dismissed?.due) && dequal(typed?.repeatRule, dismissed?.repeatRule);
  const found = typed?.due && !isDismissed ? typed : null;

  async function add(entries: TaskDraft[]) {
    // The field clears first, so that a second Return adds nothing and typing can go on.
    setText("");
    setDismissed(null);
    setError(undefined);
    try {
      const drafts = entries.map((entry) => ({
        ...entry,
        listId,
        due: entry.due ?? (date ? allDay(date) : null),
      }));
      const [taskId, ...others] = await store.write(async (tx) => {
        await forgetWork(tx, slot);
        return createTasks(tx, drafts);
      });
      if (!taskId || others.length > 0)
        return showToast({ message: t("quickAdd.addedMany", { count: drafts.length }) });
      const action = { label: t("common.open"), run: () => openScreen("TaskDetail", { taskId }) };
      showToast({ message: t("quickAdd.added", { title: drafts[0]?.title }), action });
    } catch (failure) {
      putBack(text);
      setError(describeFailure(failure, t));
    }
  }

  const addAsOne = () => add([found ?? { title: text }]);
  const addEachLine = () =>
    lines.length > MAX_LINES
      ? setError(t("quickAdd.tooManyLines", { max: MAX_LINES }))
      : add(lines.map(read));

  return {
    text,
    error,
    day,
    lineCount: lines.length,
    found,
    /** Keeps the words of the date and the repeat in the title. */
    dismiss: () => setDismissed(found),
    onChangeText(next: string) {
      setText(next);
      setError(undefined);
    },
    addAsOne,
    submit() {
      if (lines.length === 1) addAsOne();
      if (lines.length > 1) addEachLine();
    },
  };
}
