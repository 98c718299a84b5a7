import Camera from "lucide-react-native/icons/camera";

import { CameraPage } from "../../components/capture/CameraPage";
import { Tap } from "../../components/common/Tap";
import { Text } from "../../components/common/Text";
import { useTranslator } from "../../hooks/useTranslator";
import type { ScreenProps } from "../../navigation/routes";
import { useProof } from "./useProof";

/** The camera that completes an open task, or gives a done one its proof. */
export function ProofScreen(screen: ScreenProps<"Proof">) {
  const { t } = useTranslator();
  const { title, isOpen, keepPhoto, skipPhoto } = useProof(screen);
  return (
    <CameraPage
      onImages={([{ uri }]) => keepPhoto(uri)}
      hint={title ? { icon: Camera, text: t("proof.hint", { title }) } : undefined}
    >
      {isOpen && (
        <Tap
          onPress={skipPhoto}
          className="max-w-[90%] justify-center rounded-lg bg-card px-3 py-1.5"
        >
          <Text size="detail" weight="medium" maxFontSizeMultiplier={1.1} className="text-center">
            {t("proof.skip")}
          </Text>
        </Tap>
      )}
    </CameraPage>
  );
}
