import { exportCsv } from "@packages/core/services/import/exportCsv";
import type { ReceivedFile } from "@packages/platform/files";

import { useCore } from "../../hooks/useCore";
import { useBusyRun } from "../../hooks/useSingleRun";

export function useTaskFiles() {
  const core = useCore();
  const { run, isBusy } = useBusyRun();
  return {
    isBusy,
    exportTasks: (listId?: string) => run(() => exportCsv(core, listId)),
    pickFile: (onPicked: (file: ReceivedFile) => void) =>
      run(async () => {
        // Downloads often have the wrong type, and a picker greys those out.
        const file = await core.ports.sharing.pickFile(["*/*"]);
        if (file !== "cancelled") onPicked(file);
      }),
  };
}
