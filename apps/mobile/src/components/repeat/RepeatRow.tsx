import type { Repeating } from "@packages/domain/repeat/occurrences";
import { describeRepeat } from "@packages/i18n/describeRepeat";
import Repeat from "lucide-react-native/icons/repeat";

import { useTranslator } from "../../hooks/useTranslator";
import { openSheet } from "../../state/sheets";
import { Row } from "../common/Row";
import { type RepeatChoice, RepeatSheet } from "./RepeatSheet";

type Props = { task: Repeating; readOnly?: boolean; onChange(choice: RepeatChoice): void };

export function RepeatRow({ task, readOnly, onChange }: Props) {
  const translator = useTranslator();
  const { t } = translator;
  const { repeatRule: rule, repeatSlot } = task;
  if (readOnly && !rule) return null;
  const position = (repeatSlot?.passed ?? 0) + 1;
  return (
    <Row
      icon={Repeat}
      label={t("repeat.title")}
      value={rule ? describeRepeat(rule, translator) : t("repeat.never")}
      detail={rule?.count ? t("repeat.position", { position, total: rule.count }) : undefined}
      onPress={
        readOnly ? undefined : () => openSheet(<RepeatSheet task={task} onPick={onChange} />)
      }
    />
  );
}
