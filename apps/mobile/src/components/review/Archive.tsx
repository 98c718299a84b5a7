import type { FoundTask } from "@packages/core/queries/search/describeMatches";
import { type Moment, momentAt } from "@packages/domain/time/timeZone";
import type { Translator } from "@packages/i18n/translator";
import ArchiveIcon from "lucide-react-native/icons/archive";

import { useTranslator } from "../../hooks/useTranslator";
import { EmptyState } from "../common/EmptyState";
import { FoundTasks } from "../search/FoundTasks";
import { SearchField } from "../search/SearchField";
import { useSearch } from "../search/useSearch";

const monthDone = ({ completedAt }: FoundTask, { formats }: Translator, now: Moment) =>
  formats.date(momentAt(completedAt ?? now.instant, now.zone).date, "month");

function NothingDone() {
  const { t } = useTranslator();
  return (
    <EmptyState
      icon={ArchiveIcon}
      title={t("review.archiveEmptyTitle")}
      body={t("review.archiveEmptyBody")}
    />
  );
}

export function Archive() {
  const { t } = useTranslator();
  const { query, changeQuery, ...found } = useSearch(["done"], ["done"]);
  return (
    <>
      <SearchField label={t("review.searchArchive")} value={query} onChangeText={changeQuery} />
      <FoundTasks {...found} headingOf={monthDone} blank={NothingDone} />
    </>
  );
}
