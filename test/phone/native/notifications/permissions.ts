import type { PermissionState } from "@packages/platform/permissions";

import { expoModule } from "../../host/define";
import { permissionAnswer } from "../permissionAnswers";

export default expoModule("ExpoNotificationPermissionsModule", ({ permissions, platform }) => {
  const answer = (state: PermissionState) => ({
    ...permissionAnswer(state),
    // From Android 13, notifications are off until they are asked for, which counts as denied.
    ...(platform === "android" && state === "unasked" && { status: "denied" }),
  });
  return {
    getPermissionsAsync: async () => answer(await permissions.status("notifications")),
    requestPermissionsAsync: async () => answer(await permissions.request("notifications")),
  };
});
