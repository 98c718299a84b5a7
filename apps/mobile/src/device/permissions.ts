import type { PermissionKind, PermissionState, Permissions } from "@packages/platform/permissions";
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";
import {
  getCalendarPermissions,
  getRemindersPermissions,
  requestCalendarPermissions,
  requestRemindersPermissions,
} from "expo-calendar";
import { Camera } from "expo-camera";
import { openSettings } from "expo-linking";
import {
  getBackgroundPermissionsAsync,
  getForegroundPermissionsAsync,
  requestBackgroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";
import {
  AndroidImportance,
  getNotificationChannelAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
} from "expo-notifications";
import { ExpoSpeechRecognitionModule } from "expo-speech-recognition";
import { Platform } from "react-native";

import { CHANNEL } from "./notificationContent";

type Answer = { granted: boolean; status: string };
type Asker = Record<"status" | "request", () => Promise<Answer>>;

const DENIED: Answer = { granted: false, status: "denied" };
const UNASKED: Answer = { granted: false, status: "undetermined" };

const microphone: Asker = {
  status: () => getRecordingPermissionsAsync(),
  request: () => requestRecordingPermissionsAsync(),
};

/** On Android the reminders' channel can be switched off while the app's permission stands. */
async function unlessChannelIsOff(answer: Answer): Promise<Answer> {
  if (Platform.OS !== "android") return answer;
  const channel = await getNotificationChannelAsync(CHANNEL);
  return channel?.importance === AndroidImportance.NONE ? DENIED : answer;
}

let hasAskedToNotify = false;

const notifications: Asker = {
  // Android 13 says "denied" before it has ever asked, just as it does after a first refusal. It
  // would ask in both cases, so "denied" counts once it won't, or once this run has asked.
  async status() {
    const answer = await getPermissionsAsync();
    const isOpen = !answer.granted && answer.canAskAgain && !hasAskedToNotify;
    return isOpen ? UNASKED : unlessChannelIsOff(answer);
  },
  async request() {
    const answer = await requestPermissionsAsync();
    hasAskedToNotify = true;
    return unlessChannelIsOff(answer);
  },
};

/** With approximate location neither system watches a region, and the library reports no error. */
async function unlessApproximate(answer: Answer): Promise<Answer> {
  if (!answer.granted) return answer;
  const { ios, android } = await getForegroundPermissionsAsync();
  return ios?.accuracy === "reduced" || android?.accuracy === "coarse" ? DENIED : answer;
}

const ASKERS: Record<PermissionKind, Asker | undefined> = {
  microphone,
  notifications,
  camera: {
    status: () => Camera.getCameraPermissionsAsync(),
    request: () => Camera.requestCameraPermissionsAsync(),
  },
  calendar: { status: () => getCalendarPermissions(), request: () => requestCalendarPermissions() },
  reminders: Platform.select({
    ios: { status: () => getRemindersPermissions(), request: () => requestRemindersPermissions() },
  }),
  speech: Platform.select({
    ios: {
      status: () => ExpoSpeechRecognitionModule.getSpeechRecognizerPermissionsAsync(),
      request: () => ExpoSpeechRecognitionModule.requestSpeechRecognizerPermissionsAsync(),
    },
    android: microphone,
  }),
  location: {
    status: () => getBackgroundPermissionsAsync().then(unlessApproximate),
    // Both systems offer "always" only after "while using the app".
    async request() {
      const whileInUse = await requestForegroundPermissionsAsync();
      return whileInUse.granted
        ? requestBackgroundPermissionsAsync().then(unlessApproximate)
        : whileInUse;
    },
  },
};

function stateOf(answer: Answer | undefined): PermissionState {
  if (!answer) return "unavailable";
  if (answer.granted) return "granted";
  return answer.status === "undetermined" ? "unasked" : "denied";
}

const status = async (kind: PermissionKind) => stateOf(await ASKERS[kind]?.status());

export const createPermissions = (): Permissions => ({
  status,
  async request(kind) {
    // Android pauses the app even for a request that is granted already.
    if ((await status(kind)) === "granted") return "granted";
    return stateOf(await ASKERS[kind]?.request());
  },
  openSettings: () => openSettings(),
});
