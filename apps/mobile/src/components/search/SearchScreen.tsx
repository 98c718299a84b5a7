import ScanSearch from "lucide-react-native/icons/scan-search";

import { useNow } from "../../hooks/useNow";
import { useWording } from "../../hooks/useWording";
import { EmptyState } from "../common/EmptyState";
import { Screen } from "../common/Screen";
import { StackHeader } from "../common/StackHeader";
import { FoundTasks } from "./FoundTasks";
import { SearchField } from "./SearchField";
import { useSearch } from "./useSearch";

export function SearchScreen() {
  const { t } = useWording();
  const search = useSearch(["open", "done"], []);
  return (
    <Screen>
      <StackHeader title={t("today.search")} />
      <SearchField
        label={t("search.label")}
        value={search.query}
        onChangeText={search.changeQuery}
        autoFocus
      />
      <FoundTasks
        search={search}
        now={useNow()}
        headingOf={(task) => t(task.status === "open" ? "search.toDo" : "task.done")}
        blank={
          <EmptyState
            icon={ScanSearch}
            title={t("search.blankTitle")}
            body={t("search.blankBody")}
          />
        }
      />
    </Screen>
  );
}
