import type { Page, PageOwner } from "@packages/domain/attachment/page";
import { and, eq, getTableColumns, isNotNull } from "drizzle-orm";

import { selectAttachments } from "../../rows/attachment/attachmentRows";
import { attachments } from "../../rows/attachment/attachmentTables";
import { draftPages } from "../../rows/draft/draftTables";
import { owedReadings } from "../../rows/reading/readingTables";
import type { Db } from "../../store/store";

export const readDraftPages = (db: Db, draftId: string) =>
  db
    .select({
      ...getTableColumns(draftPages),
      isBeingRead: isNotNull(owedReadings.filePath).mapWith(Boolean),
    })
    .from(draftPages)
    .leftJoin(owedReadings, eq(owedReadings.filePath, draftPages.filePath))
    .where(eq(draftPages.draftId, draftId))
    .orderBy(draftPages.position);

export type DraftPage = Awaited<ReturnType<typeof readDraftPages>>[number];

export const readPages = (db: Db, owner: PageOwner): Promise<Page[]> =>
  "draftId" in owner
    ? readDraftPages(db, owner.draftId)
    : selectAttachments(db)
        .where(and(eq(attachments.taskId, owner.taskId), eq(attachments.kind, "photo")))
        .orderBy(attachments.position);
