import { useCallback, useEffect, useRef, useState } from "react";

import { refusal } from "@packages/core/lib/refusal";
import { isStorageLow } from "@packages/core/services/media/storePhoto";
import type { PageImage } from "@packages/core/services/page/pageImage";
import { PDF_TYPE } from "@packages/domain/pdf/pdfFile";
import { useIsFocused } from "@react-navigation/native";

import type { Shutter } from "../../device/Viewfinder";
import { useCore } from "../../hooks/useCore";
import { usePermission } from "../../hooks/usePermission";
import { useBusyRun } from "../../hooks/useSingleRun";
import { useWhileVisible } from "../../hooks/useWhileVisible";
import { attempt } from "../../state/failures";
import { openPdfs } from "../pdf/openPdfs";

export type Obstacle = "storageLow" | "denied" | "missing";

export type OnImages = (images: [PageImage, ...PageImage[]]) => unknown;

export function useCamera(onImages: OnImages, limit: number) {
  const core = useCore();
  const { state, request, openSettings } = usePermission("camera");
  const { run, isBusy } = useBusyRun();
  const shutter = useRef<Shutter>(null);
  const [lens, setLens] = useState<"starting" | "ready" | "missing">("starting");
  const [isFull, setIsFull] = useState(false);

  useEffect(() => void attempt(request), [request]);
  useWhileVisible(
    useCallback(() => {
      const check = () => attempt(async () => setIsFull(await isStorageLow(core)));
      check();
      return core.ports.lifecycle.onForegroundChange((isForeground) => {
        if (!isForeground) return;
        check();
        setLens((current) => (current === "missing" ? "starting" : current));
      });
    }, [core]),
  );

  function findObstacle(): Obstacle | null {
    if (isFull) return "storageLow";
    if (state === "denied") return "denied";
    return state === "unavailable" || lens === "missing" ? "missing" : null;
  }
  const obstacle = findObstacle();
  const isLive = useIsFocused() && state === "granted" && !obstacle;
  // A viewfinder that comes back has to start again before the shutter works.
  if (!isLive && lens === "ready") setLens("starting");

  const handOver = ([first, ...others]: PageImage[]) => first && onImages([first, ...others]);

  return {
    obstacle,
    isLive,
    isBusy,
    canShoot: isLive && lens === "ready",
    canPick: !isBusy && obstacle !== "storageLow",
    openSettings,
    viewfinder: {
      ref: shutter,
      onReady: () => setLens((current) => (current === "starting" ? "ready" : current)),
      onUnavailable: () => setLens("missing"),
    },
    shoot: () =>
      run(async () => {
        const uri = await shutter.current?.shoot();
        if (uri) await onImages([{ uri }]);
      }),
    pick: () =>
      run(async () => {
        const picked = await core.ports.photos.pickFromGallery(limit);
        if (picked === "notAnImage") throw refusal("capture.notAnImage");
        if (picked !== "cancelled") await handOver(picked);
      }),
    pickPdf: () =>
      run(async () => {
        const picked = await core.ports.sharing.pickFile([PDF_TYPE]);
        if (picked !== "cancelled") await handOver((await openPdfs(core, [picked], limit)).flat());
      }),
  };
}
