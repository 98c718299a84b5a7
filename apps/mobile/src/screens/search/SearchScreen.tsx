import type { FoundTask } from "@packages/core/queries/search/describeMatches";
import type { Translator } from "@packages/i18n/translator";
import ScanSearch from "lucide-react-native/icons/scan-search";

import { EmptyState } from "../../components/common/EmptyState";
import { Screen } from "../../components/common/Screen";
import { StackHeader } from "../../components/common/StackHeader";
import { FoundTasks } from "../../components/search/FoundTasks";
import { SearchField } from "../../components/search/SearchField";
import { useSearch } from "../../components/search/useSearch";
import { Selectable } from "../../components/selection/Selectable";
import { SelectButton } from "../../components/selection/SelectButton";
import { useTranslator } from "../../hooks/useTranslator";

const statusOf = ({ status }: FoundTask, { t }: Translator) =>
  t(status === "open" ? "search.toDo" : "search.done");

function NothingTyped() {
  const { t } = useTranslator();
  return (
    <EmptyState icon={ScanSearch} title={t("search.blankTitle")} body={t("search.blankBody")} />
  );
}

export function SearchScreen() {
  const { t } = useTranslator();
  const { query, changeQuery, readAll, ...found } = useSearch(["open", "done"], []);
  const header = (
    <>
      <StackHeader title={t("today.search")}>
        {Boolean(found.result?.tasks.length) && <SelectButton />}
      </StackHeader>
      <SearchField label={t("search.label")} value={query} onChangeText={changeQuery} autoFocus />
    </>
  );
  return (
    <Screen>
      <Selectable header={header} readAll={readAll}>
        <FoundTasks {...found} headingOf={statusOf} blank={NothingTyped} />
      </Selectable>
    </Screen>
  );
}
