import { requirePro } from "../../queries/pro/proGate";
import { liveSetting } from "../../queries/widget/liveSetting";
import { writeSetting } from "../../rows/settings/setting";
import type { Tx } from "../../store/store";

export async function setLive(tx: Tx, isOn: boolean): Promise<void> {
  if (isOn) await requirePro(tx.db, "liveToday");
  await writeSetting(tx, liveSetting, isOn);
}
