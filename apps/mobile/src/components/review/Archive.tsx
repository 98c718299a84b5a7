import type { FoundTask } from "@packages/core/search/describeMatches";
import type { Wording } from "@packages/core/settings/wording";
import { type Moment, momentAt } from "@packages/domain/time/timeZone";
import ArchiveIcon from "lucide-react-native/icons/archive";

import { useWording } from "../../hooks/useWording";
import { EmptyState } from "../common/EmptyState";
import { FoundTasks } from "../search/FoundTasks";
import { SearchField } from "../search/SearchField";
import { useSearch } from "../search/useSearch";

const monthDone = ({ completedAt }: FoundTask, { formats }: Wording, now: Moment) =>
  formats.date(momentAt(completedAt ?? now.instant, now.zone).date, "month");

function NothingDone() {
  const { t } = useWording();
  return (
    <EmptyState
      icon={ArchiveIcon}
      title={t("review.archiveEmptyTitle")}
      body={t("review.archiveEmptyBody")}
    />
  );
}

export function Archive() {
  const { t } = useWording();
  const { query, changeQuery, ...found } = useSearch(["done"], ["done"]);
  return (
    <>
      <SearchField label={t("review.searchArchive")} value={query} onChangeText={changeQuery} />
      <FoundTasks {...found} headingOf={monthDone} blank={NothingDone} />
    </>
  );
}
