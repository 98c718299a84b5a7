import { dismissBackupHint, isBackupDue } from "@packages/core/queries/backup/backupHint";

import { useCore } from "../../hooks/useCore";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useNow } from "../../hooks/useNow";
import { attempt } from "../../state/failures";

export function useBackupHint() {
  const { store } = useCore();
  const isDue = useLiveQuery(isBackupDue, useNow().instant);
  return { isDue, dismiss: () => attempt(() => store.write(dismissBackupHint)) };
}
