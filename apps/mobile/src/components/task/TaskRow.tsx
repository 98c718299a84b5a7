import { memo } from "react";

import type { Match } from "@packages/core/queries/search/describeMatches";
import type { TaskSummary } from "@packages/core/queries/task/taskSummary";
import type { Moment } from "@packages/domain/time/timeZone";
import { dequal } from "dequal";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import { useDeferredOutOfSight } from "../../hooks/useDeferredOutOfSight";
import { type RowSelection, selectionHandlers, useRowSelection } from "../../hooks/useRowSelection";
import { useStable } from "../../hooks/useStable";
import { useTranslator } from "../../hooks/useTranslator";
import { openScreen } from "../../navigation/routes";
import { openSheet } from "../../state/sheets";
import { useColors } from "../../theme/Theme";
import { Icon } from "../common/Icon";
import { Tap } from "../common/Tap";
import { Text } from "../common/Text";
import { PostponeSheet } from "../due/PostponeSheet";
import { DragHandle } from "../sortable/DragHandle";
import { RowMatch, RowTexts } from "./RowTexts";
import { TaskTiles } from "./TaskTiles";
import { TickBox } from "./TickBox";
import { useCompletion } from "./useCompletion";
import { type Side, useSwipe } from "./useSwipe";

function SwipeHint({ toward }: { toward: Side }) {
  const { t } = useTranslator();
  const isDone = toward === "right";
  const tone = isDone ? "inverse" : "on-amber";
  return (
    <View
      aria-hidden
      className={`absolute inset-0 flex-row items-center gap-2 rounded-lg px-4 ${isDone ? "bg-done" : "justify-end bg-amber"}`}
    >
      <Icon as={isDone ? Check : Clock} tone={tone} />
      <Text weight="semibold" tone={tone}>
        {t(isDone ? "task.done" : "due.postpone")}
      </Text>
    </View>
  );
}

type Props = {
  task: TaskSummary;
  now: Moment;
  /** Under a heading that names the day, only the time is shown. */
  isUnderItsDay?: boolean;
  /** On its list's own screen, the list is not named. */
  isInItsList?: boolean;
  /** In a `SortableList`, shows the handle. */
  isMovable?: boolean;
};

function SwipeableTaskRow({
  task,
  selection,
  isMovable,
  ...placing
}: Props & { selection: RowSelection }) {
  const { t } = useTranslator();
  const { card } = useColors();
  const { complete, reopen } = useCompletion();
  const { isSelecting, isSelected } = selection;
  const { onLongPress, toggle } = selectionHandlers(task, selection);
  const hasHandle = isMovable && !isSelecting;
  const isOpen = task.status === "open";
  const isTicked = isSelecting ? isSelected : !isOpen;
  const tickLabel = isOpen ? "task.complete" : "task.reopenNamed";
  const tick = () => (isOpen ? complete(task) : reopen(task));
  const open = () => openScreen("TaskDetail", { taskId: task.id });
  const postpone = () => openSheet(<PostponeSheet task={task} />);
  const swipe = useSwipe(isOpen && !isSelecting, (toward) =>
    toward === "right" ? complete(task) : postpone(),
  );

  return (
    <View className="mb-2 overflow-hidden rounded-lg bg-card shadow-soft">
      {swipe.toward && <SwipeHint toward={swipe.toward} />}
      <GestureDetector gesture={swipe.gesture} touchAction="pan-y">
        <Animated.View style={[styles.face, { backgroundColor: card }, swipe.style]}>
          <Tap
            role="checkbox"
            aria-checked={isTicked}
            aria-label={t(isSelecting ? "selection.named" : tickLabel, { title: task.title })}
            onPress={swipe.unlessSwiping(toggle ?? tick)}
            className="justify-center pr-3 pl-3.5"
          >
            <TickBox isTicked={isTicked} means={isSelecting ? "selected" : "done"} />
          </Tap>
          <Tap
            onPress={swipe.unlessSwiping(toggle ?? open)}
            onLongPress={onLongPress && swipe.unlessSwiping(onLongPress)}
            accessibilityActions={isOpen ? [{ name: "postpone", label: t("due.postpone") }] : []}
            onAccessibilityAction={postpone}
            className={`flex-1 flex-row items-center gap-2 py-2.5 ${hasHandle ? "" : "pr-3"}`}
          >
            <RowTexts task={task} {...placing} />
            <TaskTiles task={task} />
          </Tap>
          {hasHandle && <DragHandle id={task.id} name={task.title} />}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { minHeight: 64, flexDirection: "row", borderRadius: 16 },
});

// Each answer of a query is made of new objects, and a tick changes only one of them.
const MemoisedTaskRow = memo(SwipeableTaskRow, dequal);

export function TaskRow({
  task: { match, ...task },
  ...props
}: Props & { task: { match?: Match } }) {
  const selection = useRowSelection(task);
  const shown = useDeferredOutOfSight({ row: { ...props, task, selection }, match });
  return (
    <RowMatch value={useStable(shown.match)}>
      <MemoisedTaskRow {...shown.row} />
    </RowMatch>
  );
}
