import { i18n } from "@packages/i18n/translate";
import type { Permissions } from "@packages/platform/permissions";
import { Platform } from "react-native";

import { confirm } from "../common/confirm";

// Setting a place can ask the system twice: for the position, and then for "always".
let hasAgreed = false;

/**
 * Call this before any request for location: Play wants the app's own words, and a yes, first.
 * Apple rejects such a step if it can be declined, and shows our words in its own question.
 */
export async function agreesToLocationUse(permissions: Permissions): Promise<boolean> {
  if (Platform.OS === "ios" || (await permissions.status("location")) === "granted") return true;
  hasAgreed ||= await confirm({
    title: i18n.t("place.disclosure.title"),
    body: i18n.t("place.disclosure.body"),
    confirmLabel: i18n.t("place.disclosure.agree"),
    cancelLabel: i18n.t("place.disclosure.decline"),
    isDestructive: false,
  });
  return hasAgreed;
}
