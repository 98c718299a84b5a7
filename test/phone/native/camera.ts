import { readFileSync } from "node:fs";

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
