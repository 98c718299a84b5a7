import Camera from "lucide-react-native/icons/camera";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import ListChecks from "lucide-react-native/icons/list-checks";
import ListX from "lucide-react-native/icons/list-x";
import { View } from "react-native";

import { Button } from "../../components/common/Button";
import { EmptyState } from "../../components/common/EmptyState";
import { IconButton } from "../../components/common/IconButton";
import { Screen } from "../../components/common/Screen";
import { StackHeader } from "../../components/common/StackHeader";
import { QuickAdd } from "../../components/quickAdd/QuickAdd";
import { Selectable } from "../../components/selection/Selectable";
import { SelectButton } from "../../components/selection/SelectButton";
import { ShareListButton } from "../../components/share/ShareListButton";
import { SortableList } from "../../components/sortable/SortableList";
import { TaskRow } from "../../components/task/TaskRow";
import { useNow } from "../../hooks/useNow";
import { useTranslator } from "../../hooks/useTranslator";
import { type ScreenProps, openScreen } from "../../navigation/routes";
import { openSheet } from "../../state/sheets";
import { DoneHeading } from "./DoneHeading";
import { ListHeading } from "./ListHeading";
import { ListMenuSheet } from "./ListMenuSheet";
import { OrderChoices } from "./OrderChoices";
import { useListDetail } from "./useListDetail";

export function ListDetailScreen({ route, navigation }: ScreenProps<"ListDetail">) {
  const { listId } = route.params;
  const { t } = useTranslator();
  const now = useNow();
  const { list, items, isDoneShown, toggleDone, showMore, readAll, orderBy, move } =
    useListDetail(listId);
  const openCamera = () => openScreen("Capture", { listId });
  const leave = () => navigation.goBack();

  if (!list)
    return (
      <Screen>
        <StackHeader />
        {list === null && (
          <EmptyState icon={ListX} title={t("lists.gone")} body={t("task.goneBody")} />
        )}
      </Screen>
    );

  const header = (
    <>
      <StackHeader>
        <IconButton icon={Camera} label={t("lists.capture")} onPress={openCamera} />
        <ShareListButton listId={listId} />
        {list.tasks.length + list.doneTasks.length > 0 && <SelectButton />}
        <IconButton
          icon={Ellipsis}
          label={t("task.more")}
          onPress={() => openSheet(<ListMenuSheet list={list} onLeave={leave} />)}
        />
      </StackHeader>
      <View className="gap-3 px-4 pb-1">
        <ListHeading list={list} />
        <QuickAdd now={now} listId={listId} />
      </View>
    </>
  );
  const nothingToDo = (
    <EmptyState
      icon={ListChecks}
      title={t(list.doneCount > 0 ? "lists.allDone" : "lists.emptyTitle")}
      body={t("lists.emptyBody")}
    >
      <Button variant="amber" icon={Camera} label={t("capture.open")} onPress={openCamera} />
    </EmptyState>
  );
  const renderRow = (item: (typeof items)[number]) =>
    "status" in item ? (
      <TaskRow
        task={item}
        now={now}
        isInItsList
        isMovable={item.status === "open" && list.taskOrder === "manual"}
      />
    ) : (
      <DoneHeading count={list.doneCount} isUnfolded={isDoneShown} onPress={toggleDone} />
    );

  return (
    <Screen>
      <Selectable header={header} readAll={readAll}>
        <SortableList
          data={items}
          count={list.openCount}
          onMove={move}
          renderRow={renderRow}
          getItemType={(item) => ("status" in item ? "task" : "heading")}
          onEndReached={showMore}
          ListHeaderComponent={
            list.openCount > 0 ? (
              <OrderChoices list={list} onChange={orderBy} />
            ) : list.doneTasks.length > 0 ? null : (
              nothingToDo
            )
          }
        />
      </Selectable>
    </Screen>
  );
}
