import { z } from "zod";

import { defineSetting, readSetting } from "../../rows/settings/setting";
import type { Db } from "../../store/store";
import { hasPro } from "../pro/proGate";

export const liveSetting = defineSetting("liveToday", () => z.boolean(), false);

/** A refund ends the live view and keeps the choice. */
export const isLiveOn = async (db: Db): Promise<boolean> =>
  (await readSetting(db, liveSetting)) && hasPro(db);
