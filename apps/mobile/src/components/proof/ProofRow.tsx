import type { TaskDetail } from "@packages/core/task/taskDetailQuery";
import Camera from "lucide-react-native/icons/camera";

import { useWording } from "../../hooks/useWording";
import { SwitchRow } from "../common/SwitchRow";
import { useTaskEdit } from "../task/useTaskEdit";

export function ProofRow({ task }: { task: TaskDetail }) {
  const { t } = useWording();
  const edit = useTaskEdit(task.id);
  if (task.status !== "open") return null;
  return (
    <SwitchRow
      icon={Camera}
      label={t("proof.ask")}
      isOn={task.requireProof}
      onChange={(requireProof) => edit({ requireProof })}
    />
  );
}
