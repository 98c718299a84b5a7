import type { Recording } from "@packages/core/memo/startRecording";
import Square from "lucide-react-native/icons/square";

import { useWording } from "../../hooks/useWording";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { Sheet } from "../common/Sheet";
import { KeepAwake } from "./KeepAwake";
import { RecordingMeter } from "./RecordingMeter";

type Props = { recording: Recording; isDictation: boolean };

export function RecorderSheet({ recording, isDictation }: Props) {
  const { t } = useWording();
  return (
    <Sheet
      title={t("memo.recording")}
      subtitle={t(isDictation ? "memo.dictateHint" : "memo.private")}
    >
      <KeepAwake />
      <RecordingMeter recording={recording} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t("memo.discard")}
          onPress={recording.discard}
          className="grow"
        />
        <Button
          variant="amber"
          icon={Square}
          label={t("memo.stop")}
          onPress={recording.stop}
          className="grow-[3]"
        />
      </ButtonRow>
    </Sheet>
  );
}
