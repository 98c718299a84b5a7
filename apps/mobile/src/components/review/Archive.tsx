import { momentAt } from "@packages/domain/time/timeZone";
import ArchiveIcon from "lucide-react-native/icons/archive";

import { useNow } from "../../hooks/useNow";
import { useWording } from "../../hooks/useWording";
import { EmptyState } from "../common/EmptyState";
import { FoundTasks } from "../search/FoundTasks";
import { SearchField } from "../search/SearchField";
import { useSearch } from "../search/useSearch";

export function Archive() {
  const { t, formats } = useWording();
  const now = useNow();
  const search = useSearch(["done"], ["done"]);
  return (
    <>
      <SearchField
        label={t("review.searchArchive")}
        value={search.query}
        onChangeText={search.changeQuery}
      />
      <FoundTasks
        search={search}
        now={now}
        headingOf={(task) =>
          formats.date(momentAt(task.completedAt ?? now.instant, now.zone).date, "month")
        }
        blank={
          <EmptyState
            icon={ArchiveIcon}
            title={t("review.archiveEmptyTitle")}
            body={t("review.archiveEmptyBody")}
          />
        }
      />
    </>
  );
}
