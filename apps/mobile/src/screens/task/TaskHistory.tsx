import { type TaskEvent, readHistory } from "@packages/core/rows/task/taskHistory";
import { type Moment, momentAt } from "@packages/domain/time/timeZone";
import { View } from "react-native";

import { SectionLabel } from "../../components/common/SectionLabel";
import { Text } from "../../components/common/Text";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { usePaging } from "../../hooks/usePaging";
import { useTranslator } from "../../hooks/useTranslator";

export function TaskHistory({ taskId, now }: { taskId: string; now: Moment }) {
  const { t, formats } = useTranslator();
  const { limit, showMore } = usePaging(8);
  const events = useLiveQuery(readHistory, taskId, limit + 1) ?? [];

  function describe({ change, source }: TaskEvent): string {
    const due = "due" in change ? change.due : undefined;
    // "Tomorrow" would be wrong when read a day later.
    const when =
      due &&
      [formats.date(due.date, "medium"), due.time && formats.time(due.time)]
        .filter(Boolean)
        .join(", ");
    const what = t(`history.change.${due === null ? "undated" : change.kind}`, { when });
    return source === "app" ? what : `${what} ${t(`history.source.${source}`)}`;
  }

  return (
    <View>
      <SectionLabel
        label={t("history.heading")}
        action={
          events.length > limit
            ? { label: t("history.showMore"), onPress: () => showMore(events.length) }
            : undefined
        }
      />
      <View role="list" className="gap-1.5 px-1">
        {events.slice(0, limit).map((event) => (
          <View
            key={event.id}
            role="listitem"
            className="flex-row flex-wrap justify-between gap-x-3"
          >
            <Text size="detail" className="max-w-full">
              {describe(event)}
            </Text>
            <Text size="detail" tone="muted">
              {formats.due(momentAt(event.at, now.zone), now.date, "short")}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
