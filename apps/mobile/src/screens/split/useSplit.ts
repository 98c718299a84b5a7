import { useMemo, useRef, useState } from "react";

import { type SplitBase, splitPhoto } from "@packages/core/commands/split/splitPhoto";
import type { Page } from "@packages/domain/attachment/page";
import { INBOX_ID } from "@packages/domain/list/builtIns";
import { type Block, partsOf, titleErrorOf } from "@packages/domain/split/splitBlocks";
import type { FlashListRef } from "@shopify/flash-list";

import { useLeaveGuard } from "../../components/common/useLeaveGuard";
import { showCreated } from "../../components/pro/showCreated";
import { useCore } from "../../hooks/useCore";
import { useKeptWork } from "../../hooks/useKeptWork";
import { useOnLeave } from "../../hooks/useOnLeave";
import { useSingleRun } from "../../hooks/useSingleRun";
import { useTranslator } from "../../hooks/useTranslator";
import { useBlocks } from "./useBlocks";

export type Split = ReturnType<typeof useSplit>;

export function useSplit(pages: Page[], base: SplitBase, onSaved: () => void) {
  const core = useCore();
  const { t } = useTranslator();
  const run = useSingleRun();
  const list = useRef<FlashListRef<Block>>(null);
  const { isTouched, resume, canResume, ...state } = useBlocks(pages, base.due);
  const { blocks } = state;
  const shown = useMemo(() => blocks.filter((block) => !block.isFolded), [blocks]);
  const [pickedListId, setListId] = useState<string>();
  const listId = pickedListId ?? base.listId ?? INBOX_ID;
  const [hasTried, setHasTried] = useState(false);

  const discard = useKeptWork({
    kind: "split",
    subject: pages[0]?.filePath ?? "",
    work: useMemo(
      () => (isTouched ? { blocks, listId: pickedListId } : undefined),
      [isTouched, blocks, pickedListId],
    ),
    isOnHold: !canResume,
    resume(kept) {
      resume(kept.blocks);
      setListId(kept.listId);
    },
  });
  useOnLeave(discard);

  const allowLeaving = useLeaveGuard(isTouched, {
    title: t("split.discardTitle"),
    body: t("split.discardBody"),
    confirmLabel: t("draft.discard"),
    cancelLabel: t("draft.keep"),
  });

  async function save() {
    const index = shown.findIndex((block) => block.isSelected && titleErrorOf(block));
    if (index >= 0) {
      setHasTried(true);
      return void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
    }
    const taskIds = await core.store.write((tx) =>
      splitPhoto(tx, pages, partsOf(blocks), { ...base, listId }),
    );
    allowLeaving();
    onSaved();
    showCreated(core, taskIds);
  }

  const count = blocks.filter((block) => block.isSelected).length;
  return {
    ...state,
    shown,
    isFolded: shown.length < blocks.length,
    list,
    count,
    listId,
    setListId,
    hasTried,
    save: () => run(save),
  };
}
