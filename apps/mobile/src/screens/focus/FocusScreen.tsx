import { View } from "react-native";

import { Screen } from "../../components/common/Screen";
import { StackHeader } from "../../components/common/StackHeader";
import { useNow } from "../../hooks/useNow";
import { useTranslator } from "../../hooks/useTranslator";
import type { ScreenProps } from "../../navigation/routes";
import { FocusActions } from "./FocusActions";
import { FocusEnd } from "./FocusEnd";
import { FocusTask } from "./FocusTask";
import { useFocus } from "./useFocus";

export function FocusScreen({ navigation }: ScreenProps<"Focus">) {
  const { t } = useTranslator();
  const now = useNow();
  const { standing, skip, revisitSkipped, lookAhead } = useFocus(now.date);

  if (!standing?.task)
    return (
      <Screen>
        <StackHeader title={t("focus.title")} exit="close" />
        {standing && (
          <FocusEnd
            counts={standing.counts}
            onRevisit={revisitSkipped}
            onLookAhead={lookAhead}
            onClose={() => navigation.goBack()}
          />
        )}
      </Screen>
    );

  const { task, handled, total } = standing;
  return (
    <Screen>
      <StackHeader title={t("focus.position", { position: handled + 1, total })} exit="close" />
      <View aria-hidden className="mx-4 h-1 rounded-full bg-line">
        <View
          className="h-1 rounded-full bg-amber"
          style={{ width: `${(handled / total) * 100}%` }}
        />
      </View>
      <FocusTask task={task} now={now} />
      <FocusActions task={task} onSkip={() => skip(task.id)} />
    </Screen>
  );
}
