import { useEffect, useState } from "react";

import type { OpenCore } from "@packages/core/openCore";
import type { Ports } from "@packages/platform/ports";
import { useErrorBoundary } from "react-error-boundary";

import { CoreContext } from "../hooks/useCore";
import { useOutfit } from "../theme/useOutfit";
import { coreFor } from "./coreFor";
import { Shell } from "./Shell";

/** Opens the database and loads the fonts side by side, behind the splash screen. */
export function Launch({ ports }: { ports: Ports }) {
  const [core, setCore] = useState<OpenCore>();
  const hasFonts = useOutfit();
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    coreFor(ports).then(setCore, showBoundary);
  }, [ports, showBoundary]);

  if (!core || !hasFonts) return null;
  return (
    <CoreContext value={core}>
      <Shell />
    </CoreContext>
  );
}
