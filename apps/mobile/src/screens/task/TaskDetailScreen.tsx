import { readTaskDetail } from "@packages/core/queries/task/taskDetailQuery";
import { momentAt } from "@packages/domain/time/timeZone";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import SearchX from "lucide-react-native/icons/search-x";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import { View } from "react-native";

import { Banner } from "../../components/common/Banner";
import { Deferred } from "../../components/common/Deferred";
import { EmptyState } from "../../components/common/EmptyState";
import { IconButton } from "../../components/common/IconButton";
import { Screen } from "../../components/common/Screen";
import { ScreenBody } from "../../components/common/ScreenBody";
import { StackHeader } from "../../components/common/StackHeader";
import { Text } from "../../components/common/Text";
import { TaskMemos } from "../../components/memo/TaskMemos";
import { DateOfferBanner } from "../../components/page/DateOfferBanner";
import { PaymentCard } from "../../components/payment/PaymentCard";
import { CatchUpBanner } from "../../components/repeat/CatchUpBanner";
import { SendSheet } from "../../components/send/SendSheet";
import { FOLDED_STEPS, StepsCard } from "../../components/step/StepsCard";
import { TickBox } from "../../components/task/TickBox";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useNow } from "../../hooks/useNow";
import { useTranslator } from "../../hooks/useTranslator";
import type { ScreenProps } from "../../navigation/routes";
import { openSheet } from "../../state/sheets";
import { TaskActions } from "./TaskActions";
import { TaskChips } from "./TaskChips";
import { TaskHistory } from "./TaskHistory";
import { TaskMenuSheet } from "./TaskMenuSheet";
import { TaskOptions } from "./TaskOptions";
import { TaskPages } from "./TaskPages";
import { TaskTexts } from "./TaskTexts";
import { useDeleteTask } from "./useDeleteTask";
import { useStepOffer } from "./useStepOffer";

export function TaskDetailScreen({ route, navigation }: ScreenProps<"TaskDetail">) {
  const { t, formats } = useTranslator();
  const now = useNow();
  const task = useLiveQuery(readTaskDetail, route.params.taskId);
  const leave = () => {
    if (navigation.isFocused()) navigation.goBack();
  };
  const deleteTask = useDeleteTask(leave);
  const { offered, offerFor } = useStepOffer();

  if (!task) {
    return (
      <Screen>
        <StackHeader />
        {task === null && (
          <EmptyState icon={SearchX} title={t("task.gone")} body={t("task.goneBody")} />
        )}
      </Screen>
    );
  }
  const { photo } = task;
  const isDeleted = task.status === "deleted";
  const remove = () => deleteTask(task);
  const openMenu = () =>
    openSheet(<TaskMenuSheet task={task} onAddSteps={offerFor} onDelete={remove} />);

  return (
    <Screen>
      <StackHeader>
        {!isDeleted && (
          <>
            {!photo && <IconButton icon={Trash} label={t("task.delete")} onPress={remove} />}
            <IconButton
              icon={Share}
              label={t("send.share")}
              onPress={() => openSheet(<SendSheet task={task} />)}
            />
            <IconButton icon={Ellipsis} label={t("task.more")} onPress={openMenu} />
          </>
        )}
      </StackHeader>
      <ScreenBody>
        {isDeleted && <Banner icon={Trash} message={t("task.isDeleted")} />}
        {task.completedAt !== null && (
          <View className="flex-row items-center gap-2 px-1">
            <TickBox isTicked />
            <Text weight="semibold" tone="done" className="shrink">
              {t("task.completedAt", {
                when: formats.due(momentAt(task.completedAt, now.zone), now.date),
              })}
            </Text>
          </View>
        )}
        {photo && <DateOfferBanner taskId={task.id} />}
        <TaskTexts task={task}>
          {task.payment && <PaymentCard task={task} payment={task.payment} />}
        </TaskTexts>
        <StepsCard task={task} offered={offered} />
        <TaskChips task={task} />
        <TaskPages task={task} />
        <CatchUpBanner task={task} now={now} />
        <Deferred isInSight={!task.payment && task.steps.length < FOLDED_STEPS}>
          <TaskOptions task={task} now={now} />
        </Deferred>
        <Deferred>
          <TaskMemos task={task} />
          <TaskHistory taskId={task.id} now={now} />
        </Deferred>
      </ScreenBody>
      <TaskActions task={task} occurrence={route.params.occurrence} onFinished={leave} />
    </Screen>
  );
}
