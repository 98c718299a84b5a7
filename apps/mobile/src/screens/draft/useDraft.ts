import { useState } from "react";

import { findListOfSender } from "@packages/core/queries/reading/readingQueries";
import { currentMoment } from "@packages/core/store/store";
import { draftNotes } from "@packages/domain/draft/draftNotes";
import { dueKindOf } from "@packages/domain/draft/dueKind";
import { INBOX_ID } from "@packages/domain/list/builtIns";
import type { Payment } from "@packages/domain/payment/paymentSchema";
import type { TaskDraft } from "@packages/domain/task/taskSchema";
import { v4 as newId } from "uuid";

import { useCore } from "../../hooks/useCore";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useTranslator } from "../../hooks/useTranslator";
import type { DraftSource } from "../../navigation/routes";
import { useDraftPages } from "./useDraftPages";
import { useDraftPayment } from "./useDraftPayment";
import { useFoundPayment } from "./useFoundPayment";
import { useKeptDraft } from "./useKeptDraft";
import { useProposal } from "./useProposal";
import { useTypedTitle } from "./useTypedTitle";

export type DraftState = ReturnType<typeof useDraft>;

/** The person's choices override the suggestion, so a late suggestion never replaces them. */
export function useDraft(source: DraftSource) {
  const { clock } = useCore().ports;
  const { t, region } = useTranslator();
  const [{ id, now }] = useState(() => ({
    id: source.id ?? newId(),
    now: source.now ?? currentMoment(clock),
  }));
  const [chosen, setChosen] = useState(source.chosen ?? {});
  const [editedText, setText] = useState(source.editedText);
  const { memo, listId, day } = source;
  const text = editedText ?? source.text ?? "";

  const context = { now, locale: region.tag, day };
  const paging = useDraftPages(id, source.editedPages);
  const { pages, editedPages, isReading } = paging;
  const proposal = useProposal({ text, pages, isReading }, context);
  const { suggestion } = proposal;
  const senderListId = useLiveQuery(findListOfSender, suggestion.document?.sender);
  const found = useFoundPayment(suggestion.document, pages);
  const isTyped = paging.isLoaded && pages.length === 0 && !text && !memo;
  const typed = useTypedTitle(isTyped, chosen, context);
  const {
    due = typed?.due ?? proposal.due,
    repeatRule = typed?.repeatRule ?? proposal.repeatRule,
  } = chosen;
  const bill = useDraftPayment(found.payment, suggestion, due, source.paymentChoices);
  const { choices: paymentChoices } = bill;
  const { payment = bill.payment } = chosen;
  // What was spoken stays with its memo.
  const notes = memo ? undefined : draftNotes(proposal, payment, t("draft.notSynced"));

  const draft = {
    id,
    title: proposal.title,
    due,
    dueKind: dueKindOf(suggestion.document),
    payment,
    reminders: typed?.reminders,
    listId: typed?.listId ?? listId ?? senderListId ?? INBOX_ID,
    notes,
    ...chosen,
    repeatRule: due && bill.followingPlan(repeatRule),
  } satisfies TaskDraft;

  const isTouched =
    editedText !== undefined ||
    editedPages !== undefined ||
    Object.keys(chosen).length > 0 ||
    paymentChoices.corrections.length > 0;
  useKeptDraft(
    draft.title,
    {
      id,
      now,
      memo,
      text: source.text,
      listId,
      day,
      chosen,
      paymentChoices,
      editedText,
      editedPages,
    },
    isTouched || pages.length > 0 || Boolean(memo),
  );

  function choose(change: Partial<TaskDraft>) {
    setChosen((before) => ({ ...before, ...change }));
    bill.noteDue(change.due);
  }

  return {
    ...paging,
    draft,
    suggestion,
    offers: proposal.offers,
    /** The suggestion for the pages is still to come. One for a correction doesn't count. */
    isSuggesting: proposal.isSuggesting,
    /** The title without the words that became its date, its repeat or its list. */
    savedTitle: typed?.title ?? draft.title,
    hint: typed?.hint ?? (suggestion.hasUnclearRepeat ? ("unclearRepeat" as const) : undefined),
    /** The draft does not yet follow the latest text. */
    isBehind: proposal.isBehind || found.isReadingEnds,
    /** Save doesn't wait for the codes in the middle of a long letter. They are read afterwards. */
    hasUnreadCodes: found.isReading,
    /** What was shared or spoken. */
    text,
    setText,
    isTextEdited: editedText !== undefined,
    /** Once a shared text is edited in the notes, that is its one place. */
    canEditText: Boolean(source.text) && pages.length === 0 && chosen.notes === undefined,
    isListAsLastTime: !chosen.listId && draft.listId === senderListId && senderListId !== INBOX_ID,
    isTouched,
    instalmentDates: bill.instalmentDates,
    choose,
    /** Null removes it. */
    correctPayment: (edited: Payment | null) =>
      edited ? bill.correct(edited) : choose({ payment: null }),
  };
}
