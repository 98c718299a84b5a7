import type { FoundTask } from "@packages/core/queries/search/describeMatches";
import { type Moment, momentAt } from "@packages/domain/time/timeZone";
import type { Translator } from "@packages/i18n/translator";
import ArchiveIcon from "lucide-react-native/icons/archive";

import { EmptyState } from "../../components/common/EmptyState";
import { FoundTasks } from "../../components/search/FoundTasks";
import { SearchField } from "../../components/search/SearchField";
import { useSearch } from "../../components/search/useSearch";
import { useTranslator } from "../../hooks/useTranslator";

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
