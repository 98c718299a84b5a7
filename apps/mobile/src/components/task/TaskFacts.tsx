import { memo } from "react";

import type { TaskSummary } from "@packages/core/queries/task/taskSummary";
import { isLate } from "@packages/domain/due/due";
import { missesDiscount } from "@packages/domain/payment/discount";
import { type Moment, momentAt } from "@packages/domain/time/timeZone";
import { listLabel } from "@packages/i18n/listLabel";
import type { Translator } from "@packages/i18n/translator";
import { dequal } from "dequal";
import type { LucideIcon } from "lucide-react-native";
import BellRing from "lucide-react-native/icons/bell-ring";
import Camera from "lucide-react-native/icons/camera";
import Repeat from "lucide-react-native/icons/repeat";
import { View } from "react-native";

import { useTranslator } from "../../hooks/useTranslator";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { ListDot } from "../list/ListDot";

type Props = { task: TaskSummary; now: Moment; isUnderItsDay?: boolean; isInItsList?: boolean };

function describeWhen(
  { task: { completedAt, due }, now, isUnderItsDay }: Props,
  { formats }: Translator,
): string | null {
  if (completedAt !== null) return formats.due(momentAt(completedAt, now.zone), now.date, "short");
  if (!due) return null;
  if (isUnderItsDay) return due.time && formats.time(due.time);
  return formats.due(due, now.date, "short");
}

const Sign = ({ icon, label }: { icon: LucideIcon; label: string }) => (
  <View role="img" aria-label={label}>
    <Icon as={icon} tone="muted" size={14} />
  </View>
);

const Dot = () => (
  <Text aria-hidden size="detail" tone="muted">
    {"·  "}
  </Text>
);

const ListName = memo(function ListName(list: TaskSummary["list"]) {
  const { t } = useTranslator();
  return (
    <>
      <ListDot colorHex={list.colorHex} />
      <Text size="detail" tone="muted" numberOfLines={1} className="shrink">
        {listLabel(list, t)}
      </Text>
    </>
  );
});

/** The line under a task's title: its list, when it is due or was done, what it takes, and how it behaves. */
export const TaskFacts = memo(function TaskFacts(props: Props) {
  const translator = useTranslator();
  const { t, money } = translator;
  const { task, now, isInItsList } = props;
  const when = describeWhen(props, translator);
  const isOpen = task.status === "open";
  const amount = missesDiscount(task, now.date, task.discountEnds) ? null : task.amount;
  const isAmountFirst = isInItsList && !when;

  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5">
      {!isInItsList && (
        <View className="max-w-full flex-row items-center gap-1.5">
          <ListName {...task.list} />
          {when ? (
            <Text aria-hidden size="detail" tone="muted">
              ·
            </Text>
          ) : null}
        </View>
      )}
      {when ? (
        <Text size="detail" tone={isLate(task, now) ? "danger" : "muted"} className="max-w-full">
          {when}
        </Text>
      ) : null}
      {amount && (
        <Text size="detail" weight="semibold" className="max-w-full">
          {isAmountFirst || <Dot />}
          {money.shown(amount, task.currency)}
        </Text>
      )}
      {task.stepCount > 0 && (
        <Text size="detail" tone="muted" className="max-w-full">
          {(isAmountFirst && !amount) || <Dot />}
          {t("steps.progress", { done: task.doneStepCount, total: task.stepCount })}
        </Text>
      )}
      {isOpen && task.nags && <Sign icon={BellRing} label={t("task.nags")} />}
      {task.repeats && <Sign icon={Repeat} label={t("task.repeats")} />}
      {isOpen && task.requireProof && <Sign icon={Camera} label={t("task.needsProof")} />}
    </View>
  );
}, dequal);
