import type { TaskDetail } from "@packages/core/queries/task/taskDetailQuery";
import { readLists } from "@packages/core/rows/list/listRows";
import { isLate } from "@packages/domain/due/due";
import { paymentToMake } from "@packages/domain/payment/discount";
import type { Moment } from "@packages/domain/time/timeZone";
import { describeRepeat } from "@packages/i18n/describeRepeat";
import { listLabel } from "@packages/i18n/listLabel";
import { ScrollView, View } from "react-native";

import { Tap } from "../../components/common/Tap";
import { Text } from "../../components/common/Text";
import { ListDot } from "../../components/list/ListDot";
import { MarkedPhoto } from "../../components/photo/MarkedPhoto";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useTranslator } from "../../hooks/useTranslator";
import { openScreen } from "../../navigation/routes";

export function FocusTask({ task, now }: { task: TaskDetail; now: Moment }) {
  const translator = useTranslator();
  const { t, formats, money } = translator;
  const list = useLiveQuery(readLists)?.find(({ id }) => id === task.listId);
  const { steps } = task;
  const payment = task.payment && paymentToMake(task.payment, task, now.date);
  const progress = { done: steps.filter((step) => step.isDone).length, total: steps.length };
  const nextStep = steps.find((step) => !step.isDone);

  return (
    <ScrollView key={task.id} contentContainerClassName="grow justify-center gap-5 px-4 pt-3 pb-16">
      {task.photo && <MarkedPhoto photo={task.photo} className="min-h-48 flex-1 rounded-xl" />}
      <Tap
        accessibilityHint={t("focus.openTask")}
        onPress={() => openScreen("TaskDetail", { taskId: task.id })}
        className="items-center gap-1.5 px-2"
      >
        <Text aria-live="polite" size="title" weight="bold" className="max-w-full text-center">
          {task.title}
        </Text>
        <View className="max-w-full flex-row items-center gap-1.5">
          {list && <ListDot colorHex={list.colorHex} />}
          <Text tone="muted" className="shrink text-center">
            {list && listLabel(list, t)}
            {task.due && " · "}
            {task.due && (
              <Text tone={isLate(task, now) ? "danger" : "muted"}>
                {formats.due(task.due, now.date)}
              </Text>
            )}
          </Text>
        </View>
        {payment?.amount && (
          <Text size="heading" weight="semibold" className="max-w-full text-center">
            {money.shown(payment.amount, payment.currency)}
          </Text>
        )}
        {steps.length > 0 && (
          <Text numberOfLines={2} className="max-w-full text-center">
            {t("steps.progress", progress)}
            {nextStep && ` · ${t("steps.next", { title: nextStep.title })}`}
          </Text>
        )}
        {task.repeatRule && (
          <Text size="detail" tone="muted" className="max-w-full text-center">
            {describeRepeat(task.repeatRule, translator)}
          </Text>
        )}
        {task.notes ? (
          <Text
            tone="muted"
            numberOfLines={task.photo ? 3 : 8}
            className="mt-2 max-w-full text-center"
          >
            {task.notes}
          </Text>
        ) : null}
      </Tap>
    </ScrollView>
  );
}
