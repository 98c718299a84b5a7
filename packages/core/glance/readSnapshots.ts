import { type GlanceSnapshot, SNAPSHOT_VERSION } from "@packages/domain/glance/snapshot";
import type { WallClock } from "@packages/domain/time/wallTime";
import type { Region } from "@packages/platform/region";

import { hasPro } from "../pro/proGate";
import { readWording } from "../settings/wording";
import type { Db } from "../store/store";
import { readRecentlySettled } from "./applyInbox";
import { noticeEntry, readEntries } from "./glanceEntries";
import { isLiveOn } from "./liveSetting";

/** `appliedIds` are the actions that are applied and still in the inbox. */
export async function readSnapshots(db: Db, now: WallClock, region: Region, appliedIds: string[]) {
  const [wording, isPro, isLive, recentIds] = await Promise.all([
    readWording(db, region),
    hasPro(db),
    isLiveOn(db),
    readRecentlySettled(db),
  ]);
  const { t } = wording;
  const phone: GlanceSnapshot = {
    version: SNAPSHOT_VERSION,
    labels: {
      heading: t("common.today"),
      camera: t("glance.camera"),
      outdated: t("glance.outdated"),
      liveChannel: t("glance.live"),
      dictationReply: t(isPro ? "glance.dictated" : "pro.needed"),
    },
    entries: await readEntries(db, now, wording),
    isLive,
    canDictate: isPro,
    settledIds: [...new Set([...appliedIds, ...recentIds])].sort(),
  };
  const watch = isPro ? phone : { ...phone, entries: [noticeEntry(0, t("glance.watchNeedsPro"))] };
  return { phone, watch };
}
