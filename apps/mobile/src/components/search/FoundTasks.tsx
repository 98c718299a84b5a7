import { type ComponentType, memo } from "react";

import type { FoundTask } from "@packages/core/queries/search/describeMatches";
import type { SearchResult } from "@packages/core/queries/search/searchQuery";
import type { Moment } from "@packages/domain/time/timeZone";
import type { Translator } from "@packages/i18n/translator";
import SearchX from "lucide-react-native/icons/search-x";

import { useNow } from "../../hooks/useNow";
import { useTranslator } from "../../hooks/useTranslator";
import { EmptyState } from "../common/EmptyState";
import { LongList } from "../common/LongList";
import { SectionLabel } from "../common/SectionLabel";
import { TaskRow } from "../task/TaskRow";

type Props = {
  result: SearchResult | undefined;
  showMore(): void;
  headingOf(task: FoundTask, translator: Translator, now: Moment): string;
  /** Shown when nothing is typed and nothing is listed. */
  blank: ComponentType;
};

function NothingFound() {
  const { t } = useTranslator();
  return (
    <EmptyState icon={SearchX} title={t("search.nothingTitle")} body={t("search.nothingBody")} />
  );
}

/** Memoised, so that a keystroke draws the list once, when its answer arrives. */
export const FoundTasks = memo(function FoundTasks({ result, showMore, headingOf, blank }: Props) {
  const translator = useTranslator();
  const now = useNow();

  if (!result) return null;
  return (
    <LongList
      subject={result.words.join(" ")}
      data={result.tasks}
      keyExtractor={(task) => task.id}
      renderItem={({ item, index }) => {
        const above = result.tasks[index - 1];
        const heading = headingOf(item, translator, now);
        return (
          <>
            {(!above || headingOf(above, translator, now) !== heading) && (
              <SectionLabel label={heading} />
            )}
            <TaskRow task={item} now={now} />
          </>
        );
      }}
      onEndReached={showMore}
      ListEmptyComponent={result.words.length === 0 ? blank : NothingFound}
    />
  );
});
