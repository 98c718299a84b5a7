import { useEffect, useRef, useSyncExternalStore } from "react";

import {
  type DeletionQuestion,
  readDeletionQuestion,
} from "@packages/core/queries/sync/deletionQuestions";

import { useCore } from "../../hooks/useCore";
import { useIsTyping } from "../../hooks/useIsTyping";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { navigationRef } from "../../navigation/routes";
import { openSheet, useHasOpenSheet } from "../../state/sheets";
import { DeletionSheet } from "./DeletionSheet";

// On any other screen, such as the camera, the person is in the middle of something.
const ASKING_ON = ["Today", "Lists", "Calendar", "Review", "ListDetail", "SyncSettings"];

const onNavigation = (listener: () => void) => navigationRef.addListener("state", listener);
const isOnOverview = () => ASKING_ON.includes(navigationRef.getCurrentRoute()?.name ?? "");

/** Asks about deletions once the person is free. A question that is swiped away waits on Today. */
export function useSyncQuestions(): void {
  const { lifecycle } = useCore().ports;
  const question = useLiveQuery(readDeletionQuestion);
  const isForeground = useSyncExternalStore(lifecycle.onForegroundChange, lifecycle.isForeground);
  const isBusy = [
    useHasOpenSheet(),
    useIsTyping(),
    !useSyncExternalStore(onNavigation, isOnOverview),
  ].includes(true);
  const asked = useRef<DeletionQuestion>(null);

  useEffect(() => {
    if (!isForeground) asked.current = null;
    else if (question && question !== asked.current && !isBusy) {
      asked.current = question;
      openSheet(<DeletionSheet question={question} />);
    }
  }, [question, isForeground, isBusy]);
}
