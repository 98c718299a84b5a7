import { readAlertTimes } from "@packages/core/rows/reminder/reminderSettings";
import type { TemplateItem } from "@packages/domain/template/templateSchema";
import { describeReminders } from "@packages/i18n/describeReminders";
import { describeRepeat } from "@packages/i18n/describeRepeat";
import Banknote from "lucide-react-native/icons/banknote";
import Bell from "lucide-react-native/icons/bell";
import ListChecks from "lucide-react-native/icons/list-checks";
import MapPin from "lucide-react-native/icons/map-pin";
import Repeat from "lucide-react-native/icons/repeat";

import { SwitchRow } from "../../components/common/SwitchRow";
import { describeOffer } from "../../components/step/describeOffer";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useTranslator } from "../../hooks/useTranslator";

type Props = {
  item: TemplateItem;
  edited: TemplateItem;
  onChange(patch: Partial<TemplateItem>): void;
};

/** What an item has from the task or the words that it was made of. Each can be switched off. */
export function InheritedRows({ item, edited, onChange }: Props) {
  const translator = useTranslator();
  const { t, money } = translator;
  const times = useLiveQuery(readAlertTimes);
  const { reminders, repeatRule, place, steps = [], payment } = item;
  const switching = (part: keyof TemplateItem) => ({
    isOn: Boolean(edited[part]),
    onChange: (isOn: boolean) => onChange({ [part]: isOn ? item[part] : undefined }),
  });

  return (
    <>
      {reminders && (
        <SwitchRow
          icon={Bell}
          label={t("template.ownReminders")}
          detail={
            edited.reminders
              ? times &&
                describeReminders(reminders, edited.time ? null : times.allDayTime, translator)
              : t("template.defaultReminders")
          }
          {...switching("reminders")}
        />
      )}
      {repeatRule && (
        <SwitchRow
          icon={Repeat}
          label={describeRepeat(repeatRule, translator)}
          {...switching("repeatRule")}
        />
      )}
      {place && (
        <SwitchRow
          icon={MapPin}
          label={t(`place.summary.${place.on}`, { label: place.label })}
          {...switching("place")}
        />
      )}
      {steps.length > 0 && (
        <SwitchRow
          icon={ListChecks}
          {...describeOffer(
            steps.map(({ title }) => title),
            t,
          )}
          {...switching("steps")}
        />
      )}
      {payment && (
        <SwitchRow
          icon={Banknote}
          label={t("payment.heading")}
          detail={[payment.amount && money.shown(payment.amount, payment.currency), payment.payee]
            .filter(Boolean)
            .join(" · ")}
          {...switching("payment")}
        />
      )}
    </>
  );
}
