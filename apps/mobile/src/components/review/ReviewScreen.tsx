import { readArchive } from "@packages/core/review/archiveQuery";

import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useNow } from "../../hooks/useNow";
import { usePaging } from "../../hooks/usePaging";
import { useWording } from "../../hooks/useWording";
import { LongList } from "../common/LongList";
import { Screen } from "../common/Screen";
import { TabHeader } from "../common/TabHeader";
import { TaskRow } from "../task/TaskRow";

export function ReviewScreen() {
  const { t } = useWording();
  const now = useNow();
  const { limit, showMore } = usePaging();
  const tasks = useLiveQuery(readArchive, limit) ?? [];
  return (
    <Screen>
      <TabHeader title={t("tabs.Review")} />
      <LongList
        data={tasks}
        keyExtractor={(task) => task.id}
        renderItem={({ item }) => <TaskRow task={item} now={now} />}
        onEndReached={() => showMore(tasks.length)}
      />
    </Screen>
  );
}
