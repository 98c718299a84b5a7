import {
  type PagesBefore,
  changePages,
  requireRoomFor,
  restorePages,
} from "@packages/core/commands/page/changePages";
import { readPages } from "@packages/core/queries/page/pageQueries";
import type { Core } from "@packages/core/services/core";
import type { Db } from "@packages/core/store/store";
import { undoUnlessChanged } from "@packages/core/store/undoUnlessChanged";
import type { PageOwner } from "@packages/domain/attachment/page";
import { i18n } from "@packages/i18n/translate";

import { openScreen } from "../../navigation/routes";
import { attempt } from "../../state/failures";
import { showUndo } from "../../state/toast";

export const startAddingPage = (owner: PageOwner, pageCount: number) =>
  attempt(() => {
    requireRoomFor(pageCount + 1);
    openScreen("AddPage", { owner });
  });

/** The Undo toast for pages that were just changed. */
export function offerPagesBack(
  { store }: Core,
  owner: PageOwner,
  before: PagesBefore,
  message: string,
) {
  const readState = async (db: Db) =>
    (await readPages(db, owner)).map(({ id, markupJson }) => ({ id, markupJson }));
  showUndo(
    message,
    undoUnlessChanged(store, readState, (tx) => restorePages(tx, owner, before)),
  );
}

export const removePage = (core: Core, owner: PageOwner, id: string) =>
  attempt(async () => {
    const before = await core.store.write((tx) =>
      changePages(tx, owner, (pages) => pages.filter((page) => page.id !== id)),
    );
    offerPagesBack(
      core,
      owner,
      before,
      i18n.t(before.pages.length > 1 ? "page.removed" : "task.photoRemoved"),
    );
  });

export const movePage = (core: Core, owner: PageOwner, from: number, to: number) =>
  attempt(async () => {
    const before = await core.store.write((tx) =>
      changePages(tx, owner, (pages) => {
        pages.splice(to, 0, ...pages.splice(from, 1));
        return pages;
      }),
    );
    offerPagesBack(core, owner, before, i18n.t("page.moved", { number: to + 1 }));
  });
