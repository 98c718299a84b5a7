import { dropTranscription } from "@packages/core/commands/memo/transcriptionCommands";
import { findTranscription } from "@packages/core/queries/memo/memoQueries";
import { requestTranscript } from "@packages/core/services/memo/requestTranscript";

import { useCore } from "../../hooks/useCore";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useBusyRun } from "../../hooks/useSingleRun";
import { attempt } from "../../state/failures";

export type TranscriptionState = ReturnType<typeof useTranscription>;

export function useTranscription(filePath: string) {
  const core = useCore();
  const { permissions, region, transcriber } = core.ports;
  const row = useLiveQuery(findTranscription, filePath);
  const installing = useBusyRun();

  return {
    /** Null when none is under way, and undefined until that is known. */
    status: row === null ? null : row?.status,
    text: row?.text ?? "",
    isInstalling: installing.isBusy,
    start: () => attempt(() => requestTranscript(core, filePath)),
    drop: () => attempt(() => core.store.write((tx) => dropTranscription(tx, filePath))),
    openSettings: () => attempt(permissions.openSettings),
    installLanguage: () =>
      installing.run(async () => {
        await transcriber.installLanguage(region().tag);
        await requestTranscript(core, filePath);
      }),
  };
}
