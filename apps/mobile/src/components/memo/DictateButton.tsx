import type { WallDate } from "@packages/domain/time/wallTime";
import Mic from "lucide-react-native/icons/mic";

import { useCore } from "../../hooks/useCore";
import { useSingleRun } from "../../hooks/useSingleRun";
import { useTranslator } from "../../hooks/useTranslator";
import { IconButton } from "../common/IconButton";
import { recordMemo } from "./recordMemo";

export function DictateButton(target: { listId?: string; day?: WallDate }) {
  const core = useCore();
  const { t } = useTranslator();
  const run = useSingleRun();
  return (
    <IconButton
      icon={Mic}
      tone="muted"
      label={t("memo.dictate")}
      onPress={() => run(() => recordMemo(core, target))}
    />
  );
}
