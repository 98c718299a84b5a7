import { type Ref, useImperativeHandle, useRef } from "react";

import { CameraView } from "expo-camera";
import { StyleSheet } from "react-native";

export type Shutter = { shoot(): Promise<string | undefined> };

type Props = { ref: Ref<Shutter>; isTorchOn: boolean; onReady(): void; onUnavailable(): void };

export function Viewfinder({ ref, isTorchOn, onReady, onUnavailable }: Props) {
  const camera = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    shoot: async () =>
      (await camera.current?.takePictureAsync({ quality: 0.92, imageType: "jpg" }))?.uri,
  }));
  return (
    <CameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onUnavailable}
    />
  );
}
