import type { TaskDetail } from "@packages/core/queries/task/taskDetailQuery";
import Camera from "lucide-react-native/icons/camera";

import { useTranslator } from "../../hooks/useTranslator";
import { SwitchRow } from "../common/SwitchRow";
import { useTaskEdit } from "../task/useTaskEdit";

export function ProofRow({ task }: { task: TaskDetail }) {
  const { t } = useTranslator();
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
