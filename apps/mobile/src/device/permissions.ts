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
import { getPermissionsAsync, requestPermissionsAsync } from "expo-notifications";
import { ExpoSpeechRecognitionModule } from "expo-speech-recognition";
import { Platform } from "react-native";

type Answer = { granted: boolean; status: string };
type Asker = Record<"status" | "request", () => Promise<Answer>>;

const microphone: Asker = {
  status: () => getRecordingPermissionsAsync(),
  request: () => requestRecordingPermissionsAsync(),
};

const ASKERS: Record<PermissionKind, Asker | undefined> = {
  microphone,
  camera: {
    status: () => Camera.getCameraPermissionsAsync(),
    request: () => Camera.requestCameraPermissionsAsync(),
  },
  notifications: { status: () => getPermissionsAsync(), request: () => requestPermissionsAsync() },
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
