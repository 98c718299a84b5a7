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

const microphone: Asker = {
  status: () => getRecordingPermissionsAsync(),
  request: () => requestRecordingPermissionsAsync(),
};

/** On Android the reminders' channel can be switched off while the app's permission stands. */
async function unlessChannelIsOff(answer: Answer): Promise<Answer> {
  if (Platform.OS !== "android") return answer;
  const channel = await getNotificationChannelAsync(CHANNEL);
  return channel?.importance === AndroidImportance.NONE
    ? { granted: false, status: "denied" }
    : answer;
}

const ASKERS: Record<PermissionKind, Asker | undefined> = {
  microphone,
  camera: {
    status: () => Camera.getCameraPermissionsAsync(),
    request: () => Camera.requestCameraPermissionsAsync(),
  },
  notifications: {
    status: () => getPermissionsAsync().then(unlessChannelIsOff),
    request: () => requestPermissionsAsync().then(unlessChannelIsOff),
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
    status: () => getBackgroundPermissionsAsync(),
    // Both systems offer "always" only after "while using the app".
    async request() {
      const whileInUse = await requestForegroundPermissionsAsync();
      return whileInUse.granted ? requestBackgroundPermissionsAsync() : whileInUse;
    },
  },
};

function stateOf(answer: Answer | undefined): PermissionState {
  if (!answer) return "unavailable";
  if (answer.granted) return "granted";
  return answer.status === "undetermined" ? "unasked" : "denied";
}

export const createPermissions = (): Permissions => ({
  status: async (kind) => stateOf(await ASKERS[kind]?.status()),
  request: async (kind) => stateOf(await ASKERS[kind]?.request()),
  openSettings: () => openSettings(),
});
