import { useEffect } from "react";

import Keyboard from "lucide-react-native/icons/keyboard";
import Lock from "lucide-react-native/icons/lock";

import { CameraPage } from "../../components/capture/CameraPage";
import { IconButton } from "../../components/common/IconButton";
import { useCore } from "../../hooks/useCore";
import { useTranslator } from "../../hooks/useTranslator";
import type { ScreenProps } from "../../navigation/routes";

export function CaptureScreen({ route, navigation }: ScreenProps<"Capture">) {
  const { t } = useTranslator();
  const { recognizer, region } = useCore().ports;
  // The models load while the person aims, so a launch that only ticks a task never pays for them.
  useEffect(() => void recognizer.warmUp(region().tag), [recognizer, region]);

  const review = (imageUri?: string) =>
    navigation.replace("ReviewCapture", { imageUri, listId: route.params?.listId });
  return (
    <CameraPage onPhoto={review} hint={{ icon: Lock, text: t("capture.private") }}>
      <IconButton
        icon={Keyboard}
        label={t("capture.type")}
        onPress={() => review()}
        className="h-13 w-13 bg-card"
      />
    </CameraPage>
  );
}
