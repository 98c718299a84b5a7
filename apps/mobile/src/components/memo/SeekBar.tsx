import { useState } from "react";

import { formatSeconds } from "@packages/domain/memo/sound";
import { View } from "react-native";
import { clamp } from "react-native-reanimated";

import { useTranslator } from "../../hooks/useTranslator";
import { Slider } from "../common/Slider";
import { Text } from "../common/Text";

const STEP_SEC = 5;

type Props = { positionSec: number; lengthSec: number; onSeek(positionSec: number): void };

export function SeekBar({ positionSec, lengthSec, onSeek }: Props) {
  const { t } = useTranslator();
  const [draggedSec, setDraggedSec] = useState<number>();
  const shownSec = clamp(draggedSec ?? positionSec, 0, lengthSec);
  const share = `${(shownSec / (lengthSec || 1)) * 100}%` as const;

  return (
    <View className="flex-row items-center gap-4">
      <Text
        aria-hidden
        size="detail"
        tone="muted"
        className="min-w-11 text-center"
        style={{ fontVariant: ["tabular-nums"] }}
      >
        {formatSeconds(shownSec)}
      </Text>
      <Slider
        aria-label={t("memo.position")}
        aria-valuetext={t("memo.positionOf", {
          position: formatSeconds(shownSec),
          length: formatSeconds(lengthSec),
        })}
        value={shownSec}
        max={lengthSec}
        step={STEP_SEC}
        onSlide={setDraggedSec}
        onChange={(seconds) => {
          onSeek(seconds);
          setDraggedSec(undefined);
        }}
        className="mr-2 flex-1"
      >
        <View className="h-1 rounded-full bg-line">
          <View className="h-1 rounded-full bg-amber" style={{ width: share }} />
        </View>
        <View className="absolute -ml-1.5 h-3 w-3 rounded-full bg-accent" style={{ left: share }} />
      </Slider>
    </View>
  );
}
