import type { Due } from "@packages/domain/due/due";
import {
  type Repeating,
  nextOccurrences,
  successorSlot,
} from "@packages/domain/repeat/occurrences";
import { DATES_MAX, type RepeatRule } from "@packages/domain/repeat/repeatRule";
import type { WallDate } from "@packages/domain/time/wallTime";
import { describeDues, describeRepeat } from "@packages/i18n/describeRepeat";
import { View } from "react-native";

import { useTranslator } from "../../hooks/useTranslator";
import { Text } from "../common/Text";

type Props = { series: Repeating & { due: Due; repeatRule: RepeatRule }; today: WallDate };

const DATES_SHOWN = 4;

/** The rule in words, and the dates that it gives. */
export function RepeatResult({ series, today }: Props) {
  const translator = useTranslator();
  const { t, formats } = translator;
  const { due, repeatRule: rule } = series;
  const dues = [due, ...nextOccurrences(series, rule.until ? DATES_MAX : DATES_SHOWN)];
  const repeat = describeRepeat(rule, translator);
  const isCounted = rule.mode === "fixed" && rule.until && dues.length <= DATES_MAX;
  const ifDoneToday = rule.mode === "afterCompletion" && successorSlot(series, today);

  return (
    <View className="rounded-md bg-wash px-4 py-3">
      <Text weight="semibold" aria-live="polite">
        {isCounted ? t("repeat.inAll", { repeat, count: dues.length }) : repeat}
      </Text>
      <Text size="detail">
        {ifDoneToday
          ? t("repeat.ifDoneToday", { when: formats.due(ifDoneToday, today) })
          : t("repeat.next", {
              dates: describeDues(dues.slice(0, DATES_SHOWN), today, translator),
            })}
      </Text>
    </View>
  );
}
