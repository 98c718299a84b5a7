import type { WallTime } from "@packages/domain/time/wallTime";
import Clock from "lucide-react-native/icons/clock";

import { useTranslator } from "../../hooks/useTranslator";
import { openSheet } from "../../state/sheets";
import { Chip, Chips } from "../common/Chip";
import { TimeSheet } from "./TimeSheet";

const MORNING = "09:00";
const USUAL_TIMES = [MORNING, "12:00", "18:00"];

type Props = { value: WallTime | null; onChange(time: WallTime | null): void };

export function TimeChips({ value, onChange }: Props) {
  const { t, formats } = useTranslator();
  const times = [...new Set(value ? [...USUAL_TIMES, value] : USUAL_TIMES)].sort();
  return (
    <Chips>
      <Chip label={t("common.allDay")} isChosen={value === null} onPress={() => onChange(null)} />
      {times.map((time) => (
        <Chip
          key={time}
          label={formats.time(time)}
          isChosen={time === value}
          onPress={() => onChange(time)}
        />
      ))}
      <Chip
        icon={Clock}
        label={t("due.otherTime")}
        onPress={() => openSheet(<TimeSheet value={value ?? MORNING} onPick={onChange} />)}
      />
    </Chips>
  );
}
