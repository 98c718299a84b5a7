import { readRecentlyDeleted } from "@packages/core/queries/review/recentlyDeleted";
import { DAYS_IN_RECENTLY_DELETED } from "@packages/domain/sweep/deletedDays";
import Trash from "lucide-react-native/icons/trash";

import { EmptyState } from "../../components/common/EmptyState";
import { LongList } from "../../components/common/LongList";
import { Screen } from "../../components/common/Screen";
import { SectionLabel } from "../../components/common/SectionLabel";
import { StackHeader } from "../../components/common/StackHeader";
import { Selectable } from "../../components/selection/Selectable";
import { SelectButton } from "../../components/selection/SelectButton";
import { useTranslator } from "../../hooks/useTranslator";
import { useIsSelecting } from "../../state/selection";
import { DeletedTaskRow } from "./DeletedTaskRow";
import { useRecentlyDeleted } from "./useRecentlyDeleted";

export function RecentlyDeletedScreen() {
  const { t } = useTranslator();
  const isSelecting = useIsSelecting();
  const { deleted, daysLeftOf, restore, eraseAll, showMore } = useRecentlyDeleted();
  return (
    <Screen>
      <Selectable
        areDeleted
        readAll={async (db, limit) => (await readRecentlyDeleted(db, limit)).tasks}
        header={
          <StackHeader title={t("review.deleted")}>
            {Boolean(deleted?.count) && <SelectButton />}
          </StackHeader>
        }
      >
        {deleted && (
          <LongList
            data={deleted.tasks}
            keyExtractor={(task) => task.id}
            renderItem={({ item }) => (
              <DeletedTaskRow
                task={item}
                daysLeft={daysLeftOf(item)}
                onRestore={() => restore(item)}
              />
            )}
            onEndReached={showMore}
            ListHeaderComponent={
              deleted.count > 0 ? (
                <SectionLabel
                  label={t("calendar.tasks", { count: deleted.count })}
                  action={
                    isSelecting ? undefined : { label: t("review.eraseAll"), onPress: eraseAll }
                  }
                />
              ) : null
            }
            ListEmptyComponent={
              <EmptyState
                icon={Trash}
                title={t("review.deletedEmptyTitle")}
                body={t("review.deletedEmptyBody", { days: DAYS_IN_RECENTLY_DELETED })}
              />
            }
          />
        )}
      </Selectable>
    </Screen>
  );
}
