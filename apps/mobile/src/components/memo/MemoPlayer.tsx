import type { ReactNode } from "react";

import type { AttachmentDraft } from "@packages/domain/attachment/attachmentSchema";
import { formatSeconds } from "@packages/domain/memo/sound";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import { View } from "react-native";

import { useTranslator } from "../../hooks/useTranslator";
import { Card } from "../common/Card";
import { IconButton } from "../common/IconButton";
import { KeepAwake } from "../common/KeepAwake";
import { Text } from "../common/Text";
import { SeekBar } from "./SeekBar";
import { usePlayback } from "./usePlayback";

type Props = { memo: AttachmentDraft; action?: ReactNode; children: ReactNode };

/** A memo's card. Its children are what is known of the words. */
export function MemoPlayer({ memo, action, children }: Props) {
  const { t } = useTranslator();
  const { isPlaying, positionSec, toggle, seek } = usePlayback(memo.filePath);
  const lengthSec = memo.durationSec ?? 0;

  return (
    <Card role="group" aria-label={t("memo.name")} className="px-4 pt-3 pb-1">
      {isPlaying && <KeepAwake />}
      <View className="-mr-2 flex-row items-center gap-3">
        <IconButton
          icon={isPlaying ? Pause : Play}
          tone="accent"
          label={t(isPlaying ? "memo.pause" : "memo.play")}
          onPress={toggle}
          className="bg-wash"
        />
        <Text weight="medium" className="flex-1">
          {t("memo.heading", { length: formatSeconds(lengthSec) })}
        </Text>
        {action}
      </View>
      <SeekBar positionSec={positionSec} lengthSec={lengthSec} onSeek={seek} />
      <View className="-mt-2">{children}</View>
    </Card>
  );
}
