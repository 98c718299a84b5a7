import { type ReactNode, useState } from "react";

import type { LucideIcon } from "lucide-react-native";
import CameraOff from "lucide-react-native/icons/camera-off";
import FileUp from "lucide-react-native/icons/file-up";
import HardDrive from "lucide-react-native/icons/hard-drive";
import ImageIcon from "lucide-react-native/icons/image";
import Zap from "lucide-react-native/icons/zap";
import { ScrollView, View } from "react-native";

import { Viewfinder } from "../../device/Viewfinder";
import { useTranslator } from "../../hooks/useTranslator";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { NightScreen } from "../common/NightScreen";
import { ScreenFoot } from "../common/ScreenFoot";
import { Spinner } from "../common/Spinner";
import { Tap } from "../common/Tap";
import { Text } from "../common/Text";
import { type OnImages, useCamera } from "./useCamera";

const OBSTACLES = {
  storageLow: { icon: HardDrive, title: "capture.storageLowTitle", body: "capture.storageLow" },
  denied: { icon: CameraOff, title: "capture.deniedTitle", body: "capture.deniedBody" },
  missing: { icon: CameraOff, title: "capture.missingTitle", body: "capture.missingBody" },
} as const;

type Props = {
  /** Gets temporary images from the shutter or the gallery. The shutter waits for it. */
  onImages: OnImages;
  /** How many the gallery lets the person choose. */
  limit?: number;
  /** Offers the file button. The pages of a PDF come as images too. */
  takesPdf?: boolean;
  hint?: { icon: LucideIcon; text: string };
  /** Stands to the right of the shutter. */
  children?: ReactNode;
};

/** The full-screen camera, whatever the photo is for. */
export function CameraPage({ onImages, limit = 1, takesPdf, hint, children }: Props) {
  const { t } = useTranslator();
  const camera = useCamera(onImages, limit);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const obstacle = camera.obstacle && OBSTACLES[camera.obstacle];

  const torch = (
    <IconButton
      icon={Zap}
      label={t(isTorchOn ? "capture.torchOff" : "capture.torchOn")}
      tone={isTorchOn ? "on-amber" : "ink"}
      className={isTorchOn ? "bg-amber" : "bg-night"}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  return (
    <NightScreen actions={camera.isLive && torch}>
      <View className="flex-1 overflow-hidden">
        {camera.isLive && <Viewfinder isTorchOn={isTorchOn} {...camera.viewfinder} />}
        {camera.isLive && hint && (
          <View className="absolute bottom-4 max-w-[90%] flex-row items-center gap-1.5 self-center rounded-lg bg-scrim px-3 py-1.5">
            <Icon as={hint.icon} tone="on-night" size={14} />
            <Text size="detail" tone="on-night" numberOfLines={2} className="shrink">
              {hint.text}
            </Text>
          </View>
        )}
        {obstacle && (
          <ScrollView contentContainerClassName="grow justify-center">
            <EmptyState icon={obstacle.icon} title={t(obstacle.title)} body={t(obstacle.body)}>
              <Button label={t("common.openSettings")} onPress={camera.openSettings} />
            </EmptyState>
          </ScrollView>
        )}
      </View>
      <ScreenFoot className="w-full max-w-[480px] flex-row items-center gap-2 self-center px-3 py-8">
        <View className="flex-1 flex-row justify-evenly gap-1">
          <IconButton
            icon={ImageIcon}
            label={t("capture.gallery")}
            disabled={!camera.canPick}
            onPress={camera.pick}
            className="h-12 w-12 bg-card"
          />
          {takesPdf && (
            <IconButton
              icon={FileUp}
              label={t("pdf.choose")}
              disabled={!camera.canPick}
              onPress={camera.pickPdf}
              className="h-12 w-12 bg-card"
            />
          )}
        </View>
        <Tap
          aria-label={t("capture.shutter")}
          disabled={!camera.canShoot}
          onPress={camera.shoot}
          className="h-20 w-20 rounded-full border-4 border-on-night p-1"
        >
          <View className="flex-1 items-center justify-center rounded-full bg-amber">
            {camera.isBusy && <Spinner tone="on-amber" />}
          </View>
        </Tap>
        <View className="flex-1 items-center">{children}</View>
      </ScreenFoot>
    </NightScreen>
  );
}
