import { useCallback, useRef, useState } from "react";

import {
  type ImportChoice,
  addImported,
  takeBackImport,
} from "@packages/core/commands/import/addImported";
import { refusal } from "@packages/core/lib/refusal";
import type { ImportPreview } from "@packages/core/queries/import/importPreview";
import { trackProgress } from "@packages/core/services/backup/progress";
import { useNavigation } from "@react-navigation/native";

import { useCore } from "../../hooks/useCore";
import { useBusyRun } from "../../hooks/useSingleRun";
import { useTranslator } from "../../hooks/useTranslator";
import { type StackRoutes, navigationRef } from "../../navigation/routes";
import { showUndo } from "../../state/toast";

/** What is ticked, where it goes, and adding it. Cancel, or leaving the screen, rolls the adding back. */
export function useImportChoice(preview: ImportPreview, onAdded: (onlyListId?: string) => void) {
  const { store } = useCore();
  const { t } = useTranslator();
  const navigation = useNavigation();
  const { run, isBusy } = useBusyRun();
  const isCancelled = useRef(false);
  const [percent, setPercent] = useState(0);
  const [choice, setChoice] = useState<ImportChoice>(preview.reminding);
  const [ticks, setTicks] = useState<Record<number, boolean>>({});

  const isChosen = (index: number) => ticks[index] ?? !preview.tasks[index]?.isKnown;
  const chosen = preview.tasks.filter((_, index) => isChosen(index));
  const tick = useCallback(
    (index: number, isOn: boolean) => setTicks((before) => ({ ...before, [index]: isOn })),
    [],
  );

  function showProgress(fraction: number) {
    setPercent(Math.floor(fraction * 100));
    if (isCancelled.current || !navigation.isFocused()) throw refusal("imports.cancelled");
  }

  const add = () =>
    run(async () => {
      isCancelled.current = false;
      setPercent(0);
      const added = await store.write((tx) =>
        addImported(tx, chosen, choice, trackProgress(chosen.length, showProgress)),
      );
      onAdded(added.listIds.length === 1 ? added.listIds[0] : undefined);
      showUndo(t("imports.added", { count: chosen.length }), () => {
        // A list that the import made goes too, so its screen can't stay.
        const shown = navigationRef.getCurrentRoute();
        if (
          shown?.name === "ListDetail" &&
          added.newListIds.includes((shown.params as StackRoutes["ListDetail"]).listId)
        )
          navigationRef.goBack();
        return store.write((tx) => takeBackImport(tx, added));
      });
    });

  return {
    count: chosen.length,
    isChosen,
    tick,
    choice,
    choose: (change: ImportChoice) => setChoice((before) => ({ ...before, ...change })),
    percent: isBusy ? percent : null,
    add,
    cancel() {
      isCancelled.current = true;
    },
  };
}
