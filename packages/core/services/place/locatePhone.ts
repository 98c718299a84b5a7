import { withTimeout } from "../../lib/withTimeout";
import type { Core } from "../core";

const TIMEOUT_MS = 15_000;

export async function locatePhone({ ports }: Core) {
  const here = await withTimeout(ports.clock, TIMEOUT_MS, () => ports.geofences.locate());
  return here === "timeout" ? "unavailable" : here;
}
