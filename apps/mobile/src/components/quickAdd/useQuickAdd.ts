import { useMemo, useState } from "react";

import { createTasks, warmUpSaving } from "@packages/core/commands/task/createTasks";
import { describeFailure } from "@packages/core/lib/refusal";
import { readTypingContext } from "@packages/core/queries/quickAdd/typingContext";
import { forgetWork } from "@packages/core/rows/unsaved/unsavedRows";
import { allDay } from "@packages/domain/due/due";
import { INBOX_ID } from "@packages/domain/list/builtIns";
import {
  type TypedEntry,
  readTypedEntry,
  withoutListTag,
} from "@packages/domain/quickAdd/readTypedEntry";
import { warmUpReader } from "@packages/domain/quickAdd/warmUpReader";
import { pastedLines } from "@packages/domain/text/pastedLines";
import type { Moment } from "@packages/domain/time/timeZone";
import type { WallDate } from "@packages/domain/time/wallTime";
import { dequal } from "dequal";

import { useAddField } from "../../hooks/useAddField";
import { useCore } from "../../hooks/useCore";
import { useLiveQuery } from "../../hooks/useLiveQuery";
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
  const [dismissed, setDismissed] = useState<TypedEntry | null>(null);
  const [pickedListId, setPickedListId] = useState<string>();

  const kind = listId ? "listField" : date ? "calendarField" : "todayField";
  const slot = { kind, subject: listId ?? INBOX_ID } as const;
  const { text, setText, error, setError, putBack } = useAddField(slot, isScreenLoading);

  const stored = useLiveQuery(readTypingContext, text !== "");
  const { items, leftOut } = useMemo(() => pastedLines(text), [text]);
  // Today is no choice: there, an hour that has passed means the next one.
  const day = date === now.date ? undefined : date;
  const context = { now, locale: region.tag, day };

  function read(line: string, known = stored): TypedEntry {
    const entry = readTypedEntry(line, { ...context, ...known });
    const isDismissed =
      dismissed && dequal([entry.due, entry.repeatRule], [dismissed.due, dismissed.repeatRule]);
    return {
      listId: pickedListId ?? listId ?? INBOX_ID,
      ...(isDismissed ? { ...withoutListTag(line, known?.lists), due: null } : entry),
    };
  }
  const [line] = items;
  const entry = line && items.length === 1 ? read(line) : null;

  async function add(entriesOf: (known: typeof stored) => TypedEntry[]) {
    // The field clears first, so that a second Return adds nothing and typing can go on.
    changeText("");
    try {
      const { ids, title } = await store.write(async (tx) => {
        const drafts = entriesOf(stored ?? (await readTypingContext(tx.db, true))).map((each) => ({
          ...each,
          due: each.due ?? (date ? allDay(date) : null),
        }));
        await forgetWork(tx, slot);
        return { ids: await createTasks(tx, drafts), title: drafts[0]?.title };
      });
      const [taskId] = ids;
      if (!taskId || ids.length > 1)
        return showToast({ message: t("quickAdd.addedMany", { count: ids.length }) });
      const action = { label: t("common.open"), run: () => openScreen("TaskDetail", { taskId }) };
      showToast({ message: t("quickAdd.added", { title }), action });
    } catch (failure) {
      putBack(text);
      setPickedListId(pickedListId);
      setError(describeFailure(failure, t));
    }
  }

  function changeText(next: string) {
    setText(next);
    setError(undefined);
    if (next === "") setPickedListId(undefined);
    // A date is dismissed only for as long as its words stand in the field.
    if (dismissed && !readTypedEntry(next, context).due) setDismissed(null);
  }

  return {
    text,
    error,
    day,
    lineCount: items.length,
    leftOut,
    entry,
    listName: stored?.lists.find(({ id }) => id === entry?.listId)?.name,
    pickList(picked: string) {
      setPickedListId(picked);
      setText((typed) => withoutListTag(typed, stored?.lists).title);
    },
    /** Keeps the words of the date, the repeat and the warning in the title. */
    dismiss: () => setDismissed(entry),
    onFocus: () => void warmUpReader(context).then(warmUpSaving),
    onChangeText: changeText,
    addAsOne: () => add(() => [{ title: text, due: null, listId }]),
    submit() {
      if (items.length > MAX_LINES) setError(t("quickAdd.tooManyLines", { max: MAX_LINES }));
      else if (line) add((known) => items.map((each) => read(each, known)));
    },
  };
}
