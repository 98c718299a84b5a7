import { coreFor } from "@apps/mobile/src/launch/coreFor";
import { hearGeofence } from "@packages/core/services/place/hearGeofence";

import { devPorts } from "../devPorts";
import { devGeofences } from "./devGeofences";

export const registerDevPlaceWork = () =>
  void devGeofences.defineTask(async (report) => hearGeofence(await coreFor(devPorts), report));
