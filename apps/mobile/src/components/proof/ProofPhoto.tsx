import { isEarlierProof } from "@packages/core/queries/task/earlierProof";
import type { TaskDetail } from "@packages/core/queries/task/taskDetailQuery";
import Camera from "lucide-react-native/icons/camera";
import Check from "lucide-react-native/icons/check";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import { View } from "react-native";

import { useTranslator } from "../../hooks/useTranslator";
import { openScreen } from "../../navigation/routes";
import { openSheet } from "../../state/sheets";
import { Chip } from "../common/Chip";
import { Icon } from "../common/Icon";
import { MediaImage } from "../common/MediaImage";
import { Tap } from "../common/Tap";
import { Text } from "../common/Text";
import { ProofMenuSheet } from "./ProofMenuSheet";

/** Stands beside the task's own photo. */
export function ProofPhoto({ task }: { task: TaskDetail }) {
  const { t } = useTranslator();
  const proof = task.proofPhoto;
  const takePhoto =
    task.status === "done" ? () => openScreen("Proof", { taskId: task.id }) : undefined;

  if (!proof) {
    return (
      takePhoto && (
        <Tap
          onPress={takePhoto}
          className="flex-1 items-center justify-center rounded-lg border border-faint border-dashed"
        >
          <View className="items-center gap-1.5 p-4">
            <Icon as={Camera} tone="accent" size={24} />
            <Text size="detail" weight="semibold" tone="accent" className="text-center">
              {t("proof.add")}
            </Text>
          </View>
        </Tap>
      )
    );
  }
  const isEarlier = isEarlierProof(proof, task);
  return (
    <View className="flex-1">
      <Tap
        aria-label={t("proof.view")}
        onPress={() => openScreen("PhotoViewer", { path: proof.filePath })}
      >
        <MediaImage path={proof.filePath} label={t("proof.photo")} className="h-48 rounded-lg" />
        <View
          className={`absolute top-2 left-2 flex-row items-center gap-1 rounded-full px-2 py-1 ${isEarlier ? "bg-muted" : "bg-done"}`}
        >
          {!isEarlier && <Icon as={Check} tone="inverse" size={14} strokeWidth={3} />}
          <Text size="caption" weight="semibold" tone="inverse">
            {t(isEarlier ? "proof.earlier" : "proof.label")}
          </Text>
        </View>
      </Tap>
      <View className="absolute right-2 bottom-1">
        {task.status !== "deleted" && (
          <Chip
            icon={Ellipsis}
            aria-label={t("proof.change")}
            onPress={() => openSheet(<ProofMenuSheet proof={proof} onReplace={takePhoto} />)}
          />
        )}
      </View>
    </View>
  );
}
