import type { TaskSummary } from "@packages/core/queries/task/taskSummary";
import type { Db } from "@packages/core/store/store";
import { View } from "react-native";

import { useCore } from "../../hooks/useCore";
import { useTranslator } from "../../hooks/useTranslator";
import { attempt } from "../../state/failures";
import { endSelection, select, useSelection } from "../../state/selection";
import { Button } from "../common/Button";
import { Text } from "../common/Text";
import { TextButton } from "../common/TextButton";

/** The tasks that the screen lists, as far as `limit` reaches. */
export type ReadAll = (db: Db, limit: number) => Promise<TaskSummary[]>;

const NO_LIMIT = 2 ** 30;

export function SelectionHeader({ readAll }: { readAll: ReadAll }) {
  const { store } = useCore();
  const { t } = useTranslator();
  const { screenId, tasks } = useSelection();
  const selectAll = () =>
    attempt(async () => {
      const all = await store.read((db) => readAll(db, NO_LIMIT));
      if (useSelection.getState().screenId === screenId) select(screenId, all);
    });

  return (
    <View className="pt-3 pl-5">
      <View className="flex-row items-center justify-between">
        <Text
          role="heading"
          aria-live="polite"
          size="heading"
          weight="bold"
          maxFontSizeMultiplier={1.1}
          className="flex-1"
        >
          {t("selection.count", { count: tasks.size })}
        </Text>
        <Button variant="quiet" label={t("common.cancel")} onPress={endSelection} />
      </View>
      <View className="flex-row flex-wrap gap-x-6">
        <TextButton label={t("selection.all")} onPress={selectAll} />
        <TextButton
          label={t("selection.none")}
          disabled={tasks.size === 0}
          onPress={() => select(screenId, [])}
        />
      </View>
    </View>
  );
}
