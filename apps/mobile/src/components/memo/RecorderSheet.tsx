import type { Recording } from "@packages/core/services/memo/startRecording";
import Square from "lucide-react-native/icons/square";

import { useTranslator } from "../../hooks/useTranslator";
import { KeepAwake } from "../common/KeepAwake";
import { Sheet } from "../common/Sheet";
import { SheetButtons } from "../common/SheetButtons";
import { RecordingMeter } from "./RecordingMeter";

type Props = { recording: Recording; isDictation: boolean };

export function RecorderSheet({ recording, isDictation }: Props) {
  const { t } = useTranslator();
  return (
    <Sheet
      title={t("memo.recording")}
      subtitle={t(isDictation ? "memo.dictateHint" : "memo.private")}
    >
      <KeepAwake />
      <RecordingMeter recording={recording} />
      <SheetButtons
        variant="amber"
        icon={Square}
        label={t("memo.stop")}
        onPress={recording.stop}
        className="grow-[3]"
        cancel={{ label: t("memo.discard"), onPress: recording.discard }}
      />
    </Sheet>
  );
}
