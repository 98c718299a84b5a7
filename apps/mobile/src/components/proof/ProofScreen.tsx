import type { Completion } from "@packages/core/commands/task/completeTask";
import Camera from "lucide-react-native/icons/camera";

import { useTranslator } from "../../hooks/useTranslator";
import type { ScreenProps } from "../../navigation/routes";
import { CameraPage } from "../capture/CameraPage";
import { Tap } from "../common/Tap";
import { Text } from "../common/Text";
import { useProof } from "./useProof";

export type ProofParams = { taskId: string } & Completion;

/** The camera that completes an open task, or gives a done one its proof. */
export function ProofScreen(screen: ScreenProps<"Proof">) {
  const { t } = useTranslator();
  const { title, isOpen, keepPhoto, skipPhoto } = useProof(screen);
  return (
    <CameraPage
      onPhoto={keepPhoto}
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
