import type { ReactElement } from "react";

import type { FoundTask } from "@packages/core/search/describeMatches";
import type { Moment } from "@packages/domain/time/timeZone";
import SearchX from "lucide-react-native/icons/search-x";

import { useTopOnChange } from "../../hooks/useTopOnChange";
import { useWording } from "../../hooks/useWording";
import { EmptyState } from "../common/EmptyState";
import { LongList } from "../common/LongList";
import { SectionLabel } from "../common/SectionLabel";
import { TaskRow } from "../task/TaskRow";
import type { Search } from "./useSearch";

type Props = {
  search: Search;
  now: Moment;
  headingOf(task: FoundTask): string;
  /** Shown when nothing is typed and nothing is listed. */
  blank: ReactElement;
};

export function FoundTasks({ search: { result, showMore }, now, headingOf, blank }: Props) {
  const { t } = useWording();
  const list = useTopOnChange<FoundTask>(result?.words.join(" "));

  if (!result) return null;
  return (
    <LongList
      ref={list}
      data={result.tasks}
      keyExtractor={(task) => task.id}
      renderItem={({ item, index }) => {
        const above = result.tasks[index - 1];
        const heading = headingOf(item);
        return (
          <>
            {(!above || headingOf(above) !== heading) && <SectionLabel label={heading} />}
            <TaskRow task={item} now={now} />
          </>
        );
      }}
      onEndReached={showMore}
      ListEmptyComponent={
        result.words.length === 0 ? (
          blank
        ) : (
          <EmptyState
            icon={SearchX}
            title={t("search.nothingTitle")}
            body={t("search.nothingBody")}
          />
        )
      }
    />
  );
}
