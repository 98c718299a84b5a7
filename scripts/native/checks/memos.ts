import assert from "node:assert/strict";
import { readFileSync } from "node:fs";

import type { NativeCheck } from "../generatedProjects";

const IOS_RECOGNIZER = "node_modules/expo-speech-recognition/ios/ExpoSpeechRecognizer.swift";

export const check: NativeCheck = (projects) => {
  projects.requireUsageText("NSMicrophoneUsageDescription");
  projects.requireUsageText("NSSpeechRecognitionUsageDescription");
  projects.requirePermission("RECORD_AUDIO");
  assert(
    projects.manifest.includes("android.speech.RecognitionService"),
    "Android can't see its speech service",
  );
  assert(
    readFileSync(IOS_RECOGNIZER, "utf8").includes(
      "recognizer.supportsOnDeviceRecognition || !options.requiresOnDeviceRecognition",
    ),
    "expo-speech-recognition is unpatched, and could send a memo to Apple",
  );
};
