import { attachRecording, forgetRecording } from "@packages/core/commands/memo/recordingCommands";
import { isDiskFull, refusal } from "@packages/core/lib/refusal";
import type { Core } from "@packages/core/services/core";
import { requestTranscript } from "@packages/core/services/memo/requestTranscript";
import { type RecordingTarget, startRecording } from "@packages/core/services/memo/startRecording";
import type { RecordedMemo } from "@packages/domain/memo/recordedMemo";
import { i18n } from "@packages/i18n/translate";

import { openScreen } from "../../navigation/routes";
import { closeAllSheets, openSheet } from "../../state/sheets";
import { showToast, showUndo } from "../../state/toast";
import { ObstacleSheet } from "./ObstacleSheet";
import { RecorderSheet } from "./RecorderSheet";
import { stopPlayback } from "./usePlayback";

/** Sliding the sheet away counts as Stop, so a slip of the thumb loses nothing. */
function recordInSheet(core: Core, target: RecordingTarget) {
  const recording = startRecording(core, target);
  openSheet(
    <RecorderSheet recording={recording} isDictation={!("taskId" in target)} />,
    recording.stop,
  );
  return recording.outcome.finally(closeAllSheets);
}

async function keep(core: Core, target: RecordingTarget, memo: RecordedMemo): Promise<void> {
  if ("taskId" in target) await core.store.write((tx) => attachRecording(tx, target.taskId, memo));
  else openScreen("ReviewCapture", { memo, ...target });
  await requestTranscript(core, memo.filePath);
}

/** Records a memo for a task, or for a new one that then opens in Review Capture. */
export async function recordMemo(core: Core, target: RecordingTarget): Promise<void> {
  stopPlayback();
  const outcome = await recordInSheet(core, target);
  if ("obstacle" in outcome) return openSheet(<ObstacleSheet obstacle={outcome.obstacle} />);

  const { ending, memo } = outcome;
  if (ending === "discarded") {
    if (!memo) return;
    await core.store.write((tx) => forgetRecording(tx, memo.filePath));
    return showUndo(i18n.t("memo.discarded"), () => keep(core, target, memo));
  }
  if (!memo) throw refusal("memo.nothing");
  await keep(core, target, memo).catch((error) => {
    if (!("taskId" in target)) throw error;
    // The reconciler takes over, and tries again each time that the person comes back.
    core.media.release(memo.filePath);
    throw isDiskFull(error) ? refusal("memo.waitsForRoom") : error;
  });
  if (ending !== "stopped") showToast({ message: i18n.t(`memo.${ending}`) });
}
