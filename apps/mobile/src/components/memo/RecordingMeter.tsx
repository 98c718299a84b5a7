import { useEffect, useState } from "react";

import { MEMO_MAX_SEC } from "@packages/core/services/memo/memoFile";
import type { Recording } from "@packages/core/services/memo/startRecording";
import { formatSeconds } from "@packages/domain/memo/sound";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useTranslator } from "../../hooks/useTranslator";
import { useColors } from "../../theme/Theme";
import { Text } from "../common/Text";

const BARS = 40;
const BAR_WIDTH = 4;
const BAR_STEP = 8;
const HEIGHT = 72;
const WARNING_SEC = 30;

function barPath(level: number, index: number): string {
  const length = Math.max(0.1, level * (HEIGHT - BAR_WIDTH));
  return `M${(index + 0.5) * BAR_STEP} ${(HEIGHT - length) / 2}v${length}`;
}

/** The elapsed time, and the loudness of the last few seconds moving in from the right. */
export function RecordingMeter({ recording }: { recording: Recording }) {
  const { t } = useTranslator();
  const colors = useColors();
  const [{ seconds, levels }, setHeard] = useState({
    seconds: 0,
    levels: new Array<number>(BARS).fill(0),
  });
  useEffect(
    () =>
      recording.onProgress((now) =>
        setHeard((before) => ({
          seconds: now.seconds,
          levels: [...before.levels.slice(1), now.loudness],
        })),
      ),
    [recording],
  );
  const secondsLeft = MEMO_MAX_SEC - Math.floor(seconds);
  const isNearlyFull = secondsLeft <= WARNING_SEC;

  return (
    <View className="my-1 items-center gap-3 rounded-lg bg-page px-4 py-5">
      <View className="flex-row items-center gap-3 pr-6">
        <View className={`h-3 w-3 rounded-full ${seconds > 0 ? "bg-danger" : "bg-line"}`} />
        <Text
          role="timer"
          size="figure"
          weight="semibold"
          style={{ fontVariant: ["tabular-nums"] }}
        >
          {formatSeconds(seconds)}
        </Text>
      </View>
      <View
        accessible
        role="meter"
        aria-label={t("memo.level")}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(Math.max(...levels) * 100)}
        className="w-full"
      >
        <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${BARS * BAR_STEP} ${HEIGHT}`}>
          <Path
            d={levels.map(barPath).join("")}
            stroke={colors.amber}
            strokeWidth={BAR_WIDTH}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <Text size="detail" tone={isNearlyFull ? "danger" : "muted"}>
        {isNearlyFull
          ? t("memo.timeLeft", { time: formatSeconds(secondsLeft) })
          : t("memo.limit", { minutes: MEMO_MAX_SEC / 60 })}
      </Text>
    </View>
  );
}
