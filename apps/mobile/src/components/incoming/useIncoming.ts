import { useEffect, useEffectEvent } from "react";

import { routeArrival } from "@packages/core/queries/incoming/routeArrival";
import { startDrafts } from "@packages/core/services/draft/startDrafts";
import type { Arrival } from "@packages/platform/incoming";

import { useCore } from "../../hooks/useCore";
import { useTranslator } from "../../hooks/useTranslator";
import { openScreen } from "../../navigation/routes";
import { attempt } from "../../state/failures";
import { showToast } from "../../state/toast";
import { reviewDrafts } from "../draft/draftQueue";
import { hasOpenScreen } from "./hasOpenScreen";
import { withPdfPages } from "./withPdfPages";

/** Opens the screen for each deep link and share, including the one that launched the app. */
export function useIncoming(): void {
  const core = useCore();
  const { ports, store } = core;
  const { t } = useTranslator();

  const open = useEffectEvent(async (arrival: Arrival) => {
    const route = await store.read((db) => routeArrival(db, arrival));
    // Going to Today closes every screen, and unsaved work with it.
    if (route.to === "today" && hasOpenScreen("ReviewCapture", "Markup", "Split"))
      return showToast({ message: t("incoming.finishFirst") });
    if (route.to === "today") openScreen("Tabs", { screen: "Today" });
    if (route.to === "capture") openScreen("Capture");
    if (route.to === "task")
      openScreen("TaskDetail", { taskId: route.taskId, occurrence: route.occurrence });
    if (route.to === "proof")
      openScreen("Proof", { taskId: route.taskId, occurrence: route.occurrence, source: "widget" });
    if (route.to !== "drafts") return;
    if (arrival.kind === "link")
      return openScreen("ReviewCapture", { text: route.drafts[0]?.text });
    // Each preview covers the one before, which shows again when it is done.
    for (const [index, file] of route.imports?.entries() ?? [])
      openScreen("Import", { file, hasNext: index > 0 });
    reviewDrafts(await startDrafts(core, await withPdfPages(core, route.drafts)));
    if (route.skippedCount > 0)
      showToast({ message: t("incoming.skipped", { count: route.skippedCount }), isFailure: true });
  });

  useEffect(() => ports.incoming.onArrival((arrival) => attempt(() => open(arrival))), [ports]);
}
