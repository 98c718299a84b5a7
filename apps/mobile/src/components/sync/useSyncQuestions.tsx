import { useEffect, useRef, useSyncExternalStore } from "react";

import {
  type DeletionQuestion,
  readDeletionQuestion,
} from "@packages/core/queries/sync/deletionQuestions";

import { useCore } from "../../hooks/useCore";
import { useIsTyping } from "../../hooks/useIsTyping";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { openSheet, useHasOpenSheet } from "../../state/sheets";
import { DeletionSheet } from "./DeletionSheet";

/** Asks about deletions once the person is free. A question that is swiped away returns with the app. */
export function useSyncQuestions(): void {
  const { lifecycle } = useCore().ports;
  const question = useLiveQuery(readDeletionQuestion);
  const isForeground = useSyncExternalStore(lifecycle.onForegroundChange, lifecycle.isForeground);
  const hasOpenSheet = useHasOpenSheet();
  const isTyping = useIsTyping();
  const asked = useRef<DeletionQuestion>(null);

  useEffect(() => {
    if (!isForeground) asked.current = null;
    else if (question && question !== asked.current && !hasOpenSheet && !isTyping) {
      asked.current = question;
      openSheet(<DeletionSheet question={question} />);
    }
  }, [question, isForeground, hasOpenSheet, isTyping]);
}
