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
import { ShareListButton } from "../../components/share/ShareListButton";
import { SortableList } from "../../components/sortable/SortableList";
import { TaskRow } from "../../components/task/TaskRow";
import { useNow } from "../../hooks/useNow";
import { useTranslator } from "../../hooks/useTranslator";
import { type ScreenProps, openScreen } from "../../navigation/routes";
import { openSheet } from "../../state/sheets";
import { ListHeading } from "./ListHeading";
import { ListMenuSheet } from "./ListMenuSheet";
import { OrderChoices } from "./OrderChoices";
import { useListDetail } from "./useListDetail";

export function ListDetailScreen({ route, navigation }: ScreenProps<"ListDetail">) {
  const { listId } = route.params;
  const { t } = useTranslator();
  const now = useNow();
  const { list, showMore, orderBy, move } = useListDetail(listId);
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

  return (
    <Screen>
      <StackHeader>
        <IconButton icon={Camera} label={t("lists.capture")} onPress={openCamera} />
        <ShareListButton listId={listId} />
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
      <SortableList
        data={list.tasks}
        count={list.openCount}
        onMove={move}
        renderRow={(task) => (
          <TaskRow task={task} now={now} isInItsList isMovable={list.taskOrder === "manual"} />
        )}
        onEndReached={showMore}
        ListHeaderComponent={
          list.openCount > 0 ? <OrderChoices list={list} onChange={orderBy} /> : null
        }
        ListEmptyComponent={
          <EmptyState
            icon={ListChecks}
            title={t(list.doneCount > 0 ? "lists.allDone" : "lists.emptyTitle")}
            body={t("lists.emptyBody")}
          >
            <Button variant="amber" icon={Camera} label={t("capture.open")} onPress={openCamera} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
