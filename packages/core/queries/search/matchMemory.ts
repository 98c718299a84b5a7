import { type SearchWord, holdsWord } from "@packages/domain/search/searchText";
import { getTableName } from "drizzle-orm";

import { attachments } from "../../rows/attachment/attachmentTables";
import { searchEntries, searchTexts } from "../../rows/search/searchTables";
import type { Db } from "../../store/store";
import { findMatches, findMatchesAmong } from "./findMatches";

const SEARCHED_TABLES = [searchEntries, searchTexts, attachments].map(getTableName);

/** Whether a text that holds all of `words` must also hold all of `others`. */
const implies = (words: SearchWord[], others: SearchWord[]) =>
  others.every((other) =>
    words.some((word) => word.every((spelling) => holdsWord(spelling, other))),
  );

/**
 * Spares a search its pass over all texts. A tick or a new date leaves the matches as they are, and
 * one more letter can only take some away. Tell it of every commit.
 */
export function createMatchMemory() {
  let last: { words: SearchWord[]; ids: string[] } | undefined;

  return {
    async findMatches(db: Db, words: SearchWord[]): Promise<string[] | null> {
      const known = last && implies(words, last.words) ? last : undefined;
      if (known && implies(known.words, words)) return known.ids;
      const ids = await (known ? findMatchesAmong(db, known.ids, words) : findMatches(db, words));
      if (ids) last = { words, ids };
      return ids;
    },
    noteChange(tables: ReadonlySet<string>): void {
      if (SEARCHED_TABLES.some((table) => tables.has(table))) last = undefined;
    },
  };
}
