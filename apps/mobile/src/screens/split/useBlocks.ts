import { useEffect, useMemo, useState } from "react";

import { readPhoto } from "@packages/core/services/media/readPhoto";
import { currentMoment } from "@packages/core/store/store";
import { type TextLine, correctedLines } from "@packages/domain/attachment/correctedLines";
import type { Page } from "@packages/domain/attachment/page";
import type { Due } from "@packages/domain/due/due";
import {
  type Block,
  type BlockValues,
  addBlock,
  findStartBlocks,
  joinWithAbove,
  resumeBlocks,
  separateLines,
  withPageNumbers,
} from "@packages/domain/split/splitBlocks";
import { giveWay } from "@packages/domain/time/giveWay";
import { withPauses } from "@packages/domain/time/pausable";

import { useCore } from "../../hooks/useCore";

export type BlockActions = ReturnType<typeof useBlocks>["actions"];

export const sizeOf = ({ width, height }: Page) => ({
  width: width ?? 1,
  height: height ?? 1,
});

// Corrections apply only to a photo with stored lines. A task that came from a split has none, and
// only its own part of the text.
const linesOf = ({ ocrLines, ocrText }: Page) =>
  ocrLines && ocrText ? correctedLines(ocrLines, ocrText) : (ocrLines ?? []);

/**
 * The pages' blocks, and what can be done to them. They are found once the screen shows, since a
 * long letter takes a while. A page that brings no lines is read first.
 */
export function useBlocks(pages: Page[], due?: Due | null) {
  const core = useCore();
  const { clock, region } = core.ports;
  const [context] = useState(() => ({ now: currentMoment(clock), locale: region().tag }));
  const [blocks, setBlocks] = useState<Block[]>([]);
  const hasLines = pages.every((page) => page.ocrLines);
  const [status, setStatus] = useState<"reading" | "read" | "unreadable">("reading");
  const [isTouched, setIsTouched] = useState(false);

  useEffect(() => {
    if (status !== "reading") return;
    let isWanted = true;
    async function readAll() {
      const linesByPage: TextLine[][] = [];
      for (const page of pages) {
        await giveWay();
        if (!isWanted) return [];
        linesByPage.push(
          page.ocrLines ? linesOf(page) : await readPhoto(core, { ...page, ...sizeOf(page) }),
        );
      }
      return withPauses(findStartBlocks(withPageNumbers(linesByPage), context, due));
    }
    readAll().then(
      (found) => {
        if (!isWanted) return;
        setBlocks(found);
        setStatus("read");
      },
      () => isWanted && setStatus("unreadable"),
    );
    return () => {
      isWanted = false;
    };
  }, [core, pages, context, due, status]);

  const actions = useMemo(() => {
    const change = (update: (before: Block[]) => Block[]) => {
      setIsTouched(true);
      setBlocks(update);
    };
    const patch = (id: number, patchOf: (block: Block) => Partial<Block>) =>
      change((all) => all.map((each) => (each.id === id ? { ...each, ...patchOf(each) } : each)));
    return {
      add: () => change(addBlock),
      join: (id: number) => change((all) => joinWithAbove(all, id, context)),
      separate: (id: number) => change((all) => separateLines(all, id, context)),
      toggle: (id: number) =>
        patch(id, ({ isSelected }) => ({ isSelected: !isSelected, isFolded: false })),
      selectAll: (isSelected: boolean) =>
        change((all) => all.map((each) => (each.isFolded ? each : { ...each, isSelected }))),
      unfold: () => setBlocks((all) => all.map((each) => ({ ...each, isFolded: false }))),
      edit: (id: number, values: Partial<BlockValues>) =>
        patch(id, ({ edits }) => ({ edits: { ...edits, ...values } })),
    };
  }, [context]);

  function resume(kept: Block[]) {
    setBlocks((fresh) => (hasLines ? resumeBlocks(fresh, kept, context) : kept));
    setStatus("read");
    setIsTouched(true);
  }

  return {
    blocks,
    status,
    isTouched,
    actions,
    resume,
    /** Earlier work is laid over the fresh blocks, so it waits for them. */
    canResume: !hasLines || status !== "reading",
    readAgain: () => setStatus("reading"),
  };
}
