import { ASK_AGAIN } from "@packages/domain/sync/deletionRule";
import type { SyncChoice } from "@packages/domain/sync/syncChoice";
import type { SyncKind } from "@packages/domain/sync/systemItem";

import { requirePro } from "../../queries/pro/proGate";
import { readSetting, writeSetting } from "../../rows/settings/setting";
import { syncSettings, updateSyncState } from "../../rows/sync/syncSettings";
import { forgetSystemAlerts } from "../../rows/sync/systemAlerts";
import type { Tx } from "../../store/store";

/** Links outlast this, so switching off deletes nothing and switching on again copies nothing. */
export async function chooseSync(tx: Tx, kind: SyncKind, choice: SyncChoice): Promise<void> {
  if (choice.isOn) await requirePro(tx.db, "sync");
  await writeSetting(tx, syncSettings[kind], choice);
  await updateSyncState(tx, kind, { ...ASK_AGAIN, knowsItems: false, problem: null });
  await forgetSystemAlerts(tx, kind);
}

export async function switchSyncOff(tx: Tx, kind: SyncKind): Promise<void> {
  await chooseSync(tx, kind, { ...(await readSetting(tx.db, syncSettings[kind])), isOn: false });
}
