import { PAGES_MAX } from "@packages/domain/attachment/page";
import Keyboard from "lucide-react-native/icons/keyboard";
import Lock from "lucide-react-native/icons/lock";

import { CameraPage } from "../../components/capture/CameraPage";
import { IconButton } from "../../components/common/IconButton";
import { useTranslator } from "../../hooks/useTranslator";
import type { ScreenProps } from "../../navigation/routes";
import { useCapture } from "./useCapture";

export function CaptureScreen(screen: ScreenProps<"Capture">) {
  const { t } = useTranslator();
  const { review, type } = useCapture(screen);
  return (
    <CameraPage
      onImages={review}
      limit={PAGES_MAX}
      takesPdf
      hint={{ icon: Lock, text: t("capture.private") }}
    >
      <IconButton
        icon={Keyboard}
        label={t("capture.type")}
        onPress={type}
        className="h-12 w-12 bg-card"
      />
    </CameraPage>
  );
}
