import { hasReminders } from "@packages/core/queries/reminder/remindedTasksQuery";
import type { Db } from "@packages/core/store/store";

import { useLiveQuery } from "../../hooks/useLiveQuery";

const readIf = async (db: Db, matters: boolean) => matters && hasReminders(db);

/** False unless it `matters`, which spares most people a query after each change to a task. */
export const useHasReminders = (matters: boolean): boolean =>
  useLiveQuery(readIf, matters) === true && matters;
