import type { Network } from "@packages/platform/network";

import { createFakeNetwork, hotelPortal } from "../../test/fakeNetwork";
import { rememberedState } from "../panel/rememberedState";
import { usePhoneState } from "../phone/devPhone";
import { sharePortFor } from "./sharePort";

export const useNetworkState = rememberedState("network", { isBehindPortal: false });

const fake = createFakeNetwork();
fake.routeTo((request) =>
  useNetworkState.getState().isBehindPortal ? hotelPortal(request) : fetch(request),
);
fake.setOnline(!usePhoneState.getState().isOffline);
usePhoneState.subscribe(({ isOffline }) => fake.setOnline(!isOffline));

export const devNetwork: Network = {
  ...fake,
  serverUrl: `http://${location.hostname}:${sharePortFor(Number(location.port))}`,
};
