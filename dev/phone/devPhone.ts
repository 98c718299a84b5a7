import { create } from "zustand";

import { createFakeLifecycle } from "../../test/fakeLifecycle";
import { type PermissionStates, createFakePermissions } from "../../test/fakePermissions";
import type { FakePhone } from "../../test/fakePhone";
import { fillableFiles } from "../../test/fullDisk";
import { rememberedState } from "../panel/rememberedState";
import { createBrowserFiles } from "./browserFiles";
import { devClock } from "./devClock";

export const usePhoneState = rememberedState("phone", {
  permissions: {} as PermissionStates,
  isStorageLow: false,
  isDiskFull: false,
  isOffline: false,
});

export const isDiskFull = () => usePhoneState.getState().isDiskFull;

/** Whether the control panel covers the app, on a narrow window. */
export const usePanel = create(() => ({ isOpen: false }));

const lifecycle = createFakeLifecycle();
document.addEventListener("visibilitychange", () => lifecycle.setForeground(!document.hidden));

export const devPhone: FakePhone = {
  clock: devClock,
  lifecycle,
  permissions: createFakePermissions({
    states: usePhoneState.getState().permissions,
    onChange: (permissions) => usePhoneState.setState({ permissions }),
    onOpenSettings: () => usePanel.setState({ isOpen: true }),
  }),
  files: fillableFiles(
    createBrowserFiles(() => usePhoneState.getState().isStorageLow),
    isDiskFull,
  ),
};
