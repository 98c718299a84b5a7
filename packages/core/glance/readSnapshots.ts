import { type GlanceSnapshot, SNAPSHOT_VERSION } from "@packages/domain/glance/snapshot";

import type { Core } from "../core";
import { hasPro } from "../pro/proGate";
import { readWording } from "../settings/wording";
import { currentMoment } from "../store/store";
import { readRecentlySettled } from "./applyInbox";
import { noticeEntry, readEntries } from "./glanceEntries";
import { isLiveOn } from "./liveSetting";

/** `appliedIds` are the actions that are applied and still in the inbox. */
export async function readSnapshots({ ports, store }: Core, appliedIds: string[]) {
  const [wording, isPro, isLive, recentIds] = await store.read((db) =>
    Promise.all([
      readWording(db, ports.region()),
      hasPro(db),
      isLiveOn(db),
      readRecentlySettled(db),
    ]),
  );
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
    entries: await readEntries(store, currentMoment(ports.clock), wording),
    isLive,
    canDictate: isPro,
    settledIds: [...new Set([...appliedIds, ...recentIds])].sort(),
  };
  const watch = isPro ? phone : { ...phone, entries: [noticeEntry(0, t("glance.watchNeedsPro"))] };
  return { phone, watch };
}
