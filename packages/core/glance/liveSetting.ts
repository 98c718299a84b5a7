import { z } from "zod";

import { hasPro, requirePro } from "../pro/proGate";
import { defineSetting, readSetting, writeSetting } from "../settings/setting";
import type { Db, Tx } from "../store/store";

const liveSetting = defineSetting("liveToday", () => z.boolean(), false);

/** A refund ends the live view and keeps the choice. */
export const isLiveOn = async (db: Db): Promise<boolean> =>
  (await readSetting(db, liveSetting)) && hasPro(db);

export async function setLive(tx: Tx, isOn: boolean): Promise<void> {
  if (isOn) await requirePro(tx.db, "liveToday");
  await writeSetting(tx, liveSetting, isOn);
}
