import type { Core } from "../core";
import { within } from "../within";

const TIMEOUT_MS = 15_000;

export async function locatePhone({ ports }: Core) {
  const here = await within(ports.clock, TIMEOUT_MS, () => ports.geofences.locate());
  return here === "timeout" ? "unavailable" : here;
}
