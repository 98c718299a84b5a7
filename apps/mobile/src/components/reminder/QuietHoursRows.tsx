import type { QuietHours } from "@packages/domain/reminder/quietHours";
import Moon from "lucide-react-native/icons/moon";
import Sunrise from "lucide-react-native/icons/sunrise";
import Sunset from "lucide-react-native/icons/sunset";

import { useTranslator } from "../../hooks/useTranslator";
import { SwitchRow } from "../common/SwitchRow";
import { ProBadge } from "../pro/ProBadge";
import { usePro } from "../pro/usePro";
import { TimeRow } from "./TimeRow";
import { useSaveReminderSettings } from "./useSaveReminderSettings";

const NIGHT = { from: "22:00", to: "07:00" };

export function QuietHoursRows({ hours }: { hours: QuietHours | null }) {
  const { t } = useTranslator();
  const { withPro } = usePro();
  const save = useSaveReminderSettings().quietHours;
  const saveWithPro = (next: QuietHours) => withPro("customise", () => save(next));

  return (
    <>
      <SwitchRow
        icon={Moon}
        label={t("reminder.quiet.title")}
        detail={t("reminder.quiet.hint")}
        isOn={hours !== null}
        onChange={(isOn) => (isOn ? saveWithPro(NIGHT) : save(null))}
      >
        <ProBadge />
      </SwitchRow>
      {hours && (
        <>
          <TimeRow
            icon={Sunset}
            label={t("reminder.quiet.from")}
            time={hours.from}
            onPick={(from) => saveWithPro({ ...hours, from })}
          />
          <TimeRow
            icon={Sunrise}
            label={t("reminder.quiet.to")}
            time={hours.to}
            onPick={(to) => saveWithPro({ ...hours, to })}
          />
        </>
      )}
    </>
  );
}
