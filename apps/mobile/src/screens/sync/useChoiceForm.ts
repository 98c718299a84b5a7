import { useCallback, useState } from "react";

import { chooseSync } from "@packages/core/commands/sync/chooseSync";
import { previewSync } from "@packages/core/services/sync/previewSync";
import { type SyncChoice, chosenIds } from "@packages/domain/sync/syncChoice";
import type { SyncKind } from "@packages/domain/sync/systemItem";
import type { Collection } from "@packages/platform/systemCalendar";

import { useAnswer } from "../../hooks/useAnswer";
import { useCore } from "../../hooks/useCore";
import { attempt } from "../../state/failures";
import { closeSheet } from "../../state/sheets";

export type ChoiceProps = { kind: SyncKind; saved: SyncChoice; collections: Collection[] };

/** What is left of the last choice, or else the person's own calendars, or their first list. */
function firstChoice({ kind, saved, collections }: ChoiceProps): SyncChoice {
  const writable = collections.flatMap(({ id, isWritable }) => (isWritable ? id : []));
  const kept = {
    isOn: true,
    readIds: saved.readIds.filter((id) => collections.some((each) => each.id === id)),
    writeId: writable.find((id) => id === saved.writeId) ?? null,
  };
  if (chosenIds(kept).length > 0) return kept;
  const readIds = kind === "calendar" ? writable : writable.slice(0, 1);
  return { isOn: true, readIds, writeId: writable[0] ?? null };
}

export function useChoiceForm(props: ChoiceProps) {
  const { kind } = props;
  const core = useCore();
  const [choice, setChoice] = useState(() => firstChoice(props));
  const { readIds } = choice;

  return {
    choice,
    isEmpty: chosenIds(choice).length === 0,
    preview: useAnswer(useCallback(() => previewSync(core, kind, choice), [core, kind, choice])),
    toggleRead: (id: string) =>
      setChoice({
        ...choice,
        readIds: readIds.includes(id) ? readIds.filter((each) => each !== id) : [...readIds, id],
      }),
    writeTo: (writeId: string | null) =>
      setChoice({
        ...choice,
        writeId,
        readIds: kind === "reminders" && writeId ? [writeId] : readIds,
      }),
    save: () =>
      attempt(async () => {
        closeSheet();
        await core.store.write((tx) => chooseSync(tx, kind, choice));
        await core.runner.reconcile(["sync"]);
      }),
  };
}
