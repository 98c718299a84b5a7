import { dueToText, isSameDue } from "@packages/domain/due/due";
import type { WallDate } from "@packages/domain/time/wallTime";
import Calendar from "lucide-react-native/icons/calendar";

import { Card } from "../../components/common/Card";
import { Chip, Chips } from "../../components/common/Chip";
import { Text } from "../../components/common/Text";
import { DueSheet } from "../../components/due/DueSheet";
import { useTranslator } from "../../hooks/useTranslator";
import { openSheet } from "../../state/sheets";
import { chosenDueCandidate, dueChoices } from "./candidates";
import type { DraftState } from "./useDraft";

export function DraftDue({ state, today }: { state: DraftState; today: WallDate }) {
  const { t, formats } = useTranslator();
  const { draft, choose } = state;
  const phrase = chosenDueCandidate(state)?.phrase;
  return (
    <Card className="gap-0.5 px-4 pt-3 pb-2">
      <Text size="detail" tone="muted">
        {phrase ? t("draft.dueFrom", { phrase }) : t("task.due")}
      </Text>
      <Chips>
        {dueChoices(state, today).map((due) => (
          <Chip
            key={dueToText(due)}
            label={formats.due(due, today)}
            isChosen={isSameDue(due, draft.due)}
            onPress={() => choose({ due })}
          />
        ))}
        <Chip
          label={t("common.none")}
          isChosen={draft.due === null}
          onPress={() => choose({ due: null })}
        />
        <Chip
          icon={Calendar}
          aria-label={t("due.pick")}
          onPress={() =>
            openSheet(<DueSheet value={draft.due} onPick={(due) => choose({ due })} />)
          }
        />
      </Chips>
    </Card>
  );
}
