import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";

import { NativeError } from "../host/bridge";
import { expoModule, nativeView, phoneState } from "../host/define";
import type { Device } from "../host/device";
import { SharedRef } from "../host/expoClasses";
import { cacheFolder, pathOf, writeInto } from "./fileUris";
import { demandPermission, permissionFunctions } from "./permissionAnswers";

/** `sees` is the text in front of the lens. */
export const camera = phoneState(() => ({ sees: "" }));

/** A new photo in `folder` that shows these words. */
export const photoOf = async (phone: Device, words: string, folder: string): Promise<string> =>
  writeInto(folder, "jpg", readFileSync(pathOf(await phone.photos.shoot(words))));

export default [
  expoModule("ExpoCamera", (phone, app) => ({
    ...permissionFunctions(phone, "camera", "CameraPermissionsAsync"),
    isModernBarcodeScannerAvailable: false,
    toggleRecordingAsyncAvailable: true,
    Type: undefined,
    FlashMode: undefined,
    Picture: class extends SharedRef {},
    async scanFromURLAsync(uri: string, types: string[]) {
      assert.deepEqual([...types], ["qr"], "iOS reads no other kind from a file");
      if (!existsSync(pathOf(uri))) throw new NativeError("ERR_FAILED_TO_LOAD_IMAGE");
      // ML Kit's text for display need not be all of a code.
      return (await phone.codeReader.read(uri)).map((text) =>
        phone.platform === "ios"
          ? { type: "qr", data: text }
          : { type: 256, data: text.split("\n")[0], raw: text },
      );
    },
    ViewPrototypes: {
      ExpoCamera: app.expose({
        async takePicture() {
          await demandPermission(phone, "camera");
          const uri = await photoOf(phone, camera(phone).sees, cacheFolder(phone, "Camera"));
          return { uri, width: 3024, height: 4032, format: "jpg" };
        },
      }),
    },
  })),
  nativeView("ViewManagerAdapter_ExpoCamera", {
    props: ["facing", "enableTorch"],
    events: ["onCameraReady", "onMountError"],
    onMount: (view) => view.emit("onCameraReady"),
  }),
];
