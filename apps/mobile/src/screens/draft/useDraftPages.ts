import { useEffect, useMemo, useState } from "react";

import { withCorrection } from "@packages/core/commands/draft/saveDraft";
import { readDraftPages } from "@packages/core/queries/page/pageQueries";
import { isWaitingImage } from "@packages/core/rows/draft/waitingImage";
import { oweReading } from "@packages/core/rows/reading/readingRows";
import { storeWaitingImage } from "@packages/core/services/draft/storeWaitingImage";
import type { Page } from "@packages/domain/attachment/page";

import { startAddingPage } from "../../components/page/pageActions";
import { useCore } from "../../hooks/useCore";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { openScreen } from "../../navigation/routes";
import { attempt } from "../../state/failures";

/** The draft's pages. They are stored here, one at a time, and read by the reading reconciler. */
export function useDraftPages(draftId: string, editedAtFirst?: Record<string, string>) {
  const core = useCore();
  const rows = useLiveQuery(readDraftPages, draftId);
  const [editedPages, setEditedPages] = useState(editedAtFirst);
  const [failures, setFailures] = useState<Record<string, unknown>>({});
  const pages = useMemo(
    () => rows?.map((page) => withCorrection(page, editedPages?.[page.id])) ?? [],
    [rows, editedPages],
  );

  const unstored = pages.filter(({ filePath }) => isWaitingImage(filePath));
  const nextPath = unstored.find(({ filePath }) => !(filePath in failures))?.filePath;
  useEffect(() => {
    if (!nextPath) return;
    storeWaitingImage(core, nextPath).then(
      // At once, without the runner's quiet time. The runner reports a failure.
      () => core.runner.reconcile(["readings"]).catch(() => {}),
      (error) => setFailures((before) => ({ ...before, [nextPath]: error })),
    );
  }, [core, nextPath]);

  const owner = { draftId };
  const failed = unstored.find(({ filePath }) => filePath in failures);
  return {
    pages,
    editedPages,
    isLoaded: rows !== undefined,
    isStoring: nextPath !== undefined,
    isReading: nextPath !== undefined || pages.some((page) => page.isBeingRead),
    notStored: failed && { page: failed, error: failures[failed.filePath] },
    correct: ({ id }: Page, text: string) =>
      setEditedPages((before) => ({ ...before, [id]: text })),
    storeAgain: () => setFailures({}),
    readAgain: ({ filePath }: Page) =>
      attempt(() => core.store.write((tx) => oweReading(tx, filePath))),
    addPage: () => startAddingPage(owner, pages.length),
    viewPage: (index: number) => openScreen("PageViewer", { owner, index }),
    retake: ({ id }: Page) => openScreen("AddPage", { owner, replacedId: id }),
  };
}
