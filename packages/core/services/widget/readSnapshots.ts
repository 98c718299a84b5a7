import { SNAPSHOT_VERSION, type WidgetSnapshot } from "@packages/domain/widget/snapshot";

import { readRecentlySettled } from "../../commands/widget/applyInbox";
import { hasPro } from "../../queries/pro/proGate";
import { readTranslator } from "../../queries/settings/translator";
import { isLiveOn } from "../../queries/widget/liveSetting";
import { noticeEntry, readEntries } from "../../queries/widget/widgetEntries";
import { currentMoment } from "../../store/store";
import type { Core } from "../core";

/** `appliedIds` are the actions that are applied and still in the inbox. */
export async function readSnapshots({ ports, store }: Core, appliedIds: string[]) {
  const [translator, isPro, isLive, recentIds] = await store.read((db) =>
    Promise.all([
      readTranslator(db, ports.region()),
      hasPro(db),
      isLiveOn(db),
      readRecentlySettled(db),
    ]),
  );
  const { t } = translator;
  const phone: WidgetSnapshot = {
    version: SNAPSHOT_VERSION,
    labels: {
      heading: t("common.today"),
      camera: t("widgets.camera"),
      outdated: t("widgets.outdated"),
      liveChannel: t("widgets.live"),
      dictationReply: t(isPro ? "widgets.dictated" : "pro.needed"),
    },
    entries: await readEntries(store, currentMoment(ports.clock), translator),
    isLive,
    canDictate: isPro,
    settledIds: [...new Set([...appliedIds, ...recentIds])].sort(),
  };
  const watch = isPro ? phone : { ...phone, entries: [noticeEntry(0, t("widgets.watchNeedsPro"))] };
  return { phone, watch };
}
