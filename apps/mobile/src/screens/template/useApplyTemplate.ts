import { applyTemplate } from "@packages/core/commands/template/templateCommands";

import { showCreated } from "../../components/pro/showCreated";
import { useCore } from "../../hooks/useCore";
import { useSingleRun } from "../../hooks/useSingleRun";
import { closeSheet } from "../../state/sheets";

export function useApplyTemplate(templateId: string, onUsed: () => void) {
  const core = useCore();
  const run = useSingleRun();

  async function create() {
    const taskIds = await core.store.write((tx) => applyTemplate(tx, templateId));
    onUsed();
    closeSheet();
    showCreated(core, taskIds);
  }

  return () => run(create);
}
