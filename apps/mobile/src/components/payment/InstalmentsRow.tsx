import { allDay } from "@packages/domain/due/due";
import { type RepeatRule, onDates } from "@packages/domain/repeat/repeatRule";
import type { WallDate } from "@packages/domain/time/wallTime";
import { describeDues } from "@packages/i18n/describeRepeat";
import Repeat from "lucide-react-native/icons/repeat";

import { useNow } from "../../hooks/useNow";
import { useTranslator } from "../../hooks/useTranslator";
import { SwitchRow } from "../common/SwitchRow";

const DATES_SHOWN = 3;

type Props = {
  dates: WallDate[];
  rule: RepeatRule | null;
  onChange(change: { repeatRule: RepeatRule | null }): void;
};

/** Makes a bill repeat on the dates of its instalments. */
export function InstalmentsRow({ dates, rule, onChange }: Props) {
  const translator = useTranslator();
  const today = useNow().date;
  const shown = describeDues(dates.slice(0, DATES_SHOWN).map(allDay), today, translator);
  return (
    <SwitchRow
      icon={Repeat}
      label={translator.t("repeat.instalments", { count: dates.length })}
      detail={dates.length > DATES_SHOWN ? `${shown}\u00a0…` : shown}
      isOn={dates.every((date) => rule?.dates?.includes(date))}
      onChange={(isOn) => onChange({ repeatRule: isOn ? onDates(dates) : null })}
    />
  );
}
