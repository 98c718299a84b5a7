import { coreFor } from "@apps/mobile/src/launch/coreFor";
import { hearGeofence } from "@packages/core/place/hearGeofence";

import { devPorts } from "../devPorts";
import { devGeofences } from "./devGeofences";

export const registerDevPlaceWork = () =>
  void devGeofences.defineTask(async (report) => hearGeofence(await coreFor(devPorts), report));
