import { useDeferredValue, useMemo, useState } from "react";

import { currentMoment } from "@packages/core/store/store";
import { textOfLines } from "@packages/domain/attachment/recognizedLine";
import { INBOX_ID } from "@packages/domain/list/builtIns";
import { suggestTask } from "@packages/domain/suggestion/suggestTask";
import type { TaskDraft } from "@packages/domain/task/taskSchema";
import { v4 as newId } from "uuid";

import { useCore } from "../../hooks/useCore";
import { useTranslator } from "../../hooks/useTranslator";
import type { DraftSource } from "../../navigation/routes";
import { useKeptDraft } from "./useKeptDraft";
import { usePhotoReading } from "./usePhotoReading";

export type DraftState = ReturnType<typeof useDraft>;

/** The person's choices override the suggestion, so a late suggestion never replaces them. */
export function useDraft(source: DraftSource) {
  const { clock } = useCore().ports;
  const locale = useTranslator().region.tag;
  const photoReading = usePhotoReading(source.photo ?? source.imageUri);
  const { lines, photo, status } = photoReading.reading;
  const [{ id, now }] = useState(() => ({
    id: source.id ?? newId(),
    now: source.now ?? currentMoment(clock),
  }));
  const [chosen, setChosen] = useState(source.chosen ?? {});
  const [editedText, setText] = useState(source.editedText);

  const ocrText = editedText ?? (lines?.length ? textOfLines(lines) : undefined);
  const text = ocrText ?? source.text ?? "";
  const input = useDeferredValue(useMemo(() => ({ text, lines }), [text, lines]));
  const suggestion = useMemo(() => suggestTask(input, { now, locale }), [input, now, locale]);

  const draft = {
    id,
    title: suggestion.title?.text ?? "",
    due: suggestion.due?.due ?? null,
    listId: source.listId ?? INBOX_ID,
    notes: source.notes,
    ...chosen,
  } satisfies TaskDraft;

  const isTouched = editedText !== undefined || Object.keys(chosen).length > 0;
  const { memo, notes, listId } = source;
  useKeptDraft(
    draft.title,
    { id, now, photo, memo, text: source.text, notes, listId, chosen, editedText },
    isTouched || Boolean(photo || memo),
  );

  return {
    ...photoReading,
    draft,
    suggestion,
    text,
    setText,
    photoText: {
      // A share's caption is not the photo's text: it would pass for a correction of a late reading.
      ocrText: ocrText || null,
      // Text that was typed for an unreadable photo counts as its reading.
      ocrLines: status === "unreadable" && editedText ? [] : lines,
    },
    isTextEdited: editedText !== undefined,
    isTouched,
    choose: (change: Partial<TaskDraft>) => setChosen((before) => ({ ...before, ...change })),
  };
}
