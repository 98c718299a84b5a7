import assert from "node:assert/strict";
import { join } from "node:path";

import type { NativeCheck } from "../generatedProjects";
import { parseNative } from "../nativeSources";

export const check: NativeCheck = ({ root, infoPlist }) => {
  assert(infoPlist.UIApplicationSceneManifest, "Built with Xcode 27, the app would not launch");
  const appDelegate = parseNative(join(root, "ios/Shuttertick/AppDelegate.swift")).text();
  assert.match(appDelegate, /ExpoReactNativeFactoryProvider/, "The scene can't start the app");
  assert.match(appDelegate, /initializeReactHost\(/, "A background launch would run no JavaScript");
};
