import { dueToText, isSameDue } from "@packages/domain/due/due";
import type { WallDate } from "@packages/domain/time/wallTime";
import Calendar from "lucide-react-native/icons/calendar";

import { Card } from "../../components/common/Card";
import { Chip, Chips } from "../../components/common/Chip";
import { Text } from "../../components/common/Text";
import { DueSheet } from "../../components/due/DueSheet";
import { useTranslator } from "../../hooks/useTranslator";
import { openSheet } from "../../state/sheets";
import { type DueChoice, chosenDueCandidate, dueChoices } from "./candidates";
import type { DraftState } from "./useDraft";

export function DraftDue({ state, today }: { state: DraftState; today: WallDate }) {
  const { t, formats } = useTranslator();
  const { draft, choose } = state;
  const chosen = chosenDueCandidate(state);
  // A document's chips say what they are, so only a note's date needs its words quoted.
  const phrase = !chosen?.role && chosen?.phrase;

  function captionOf({ role, wasDue, isAtOnce }: DueChoice) {
    if (wasDue) {
      const isThisYear = wasDue.slice(0, 4) === today.slice(0, 4);
      return t("draft.wasDue", { date: formats.date(wasDue, isThisYear ? "short" : "withYear") });
    }
    return role && t(`draft.dateRole.${isAtOnce ? "atOnce" : role}`);
  }

  return (
    <Card className="gap-0.5 px-4 pt-3 pb-2">
      <Text size="detail" tone="muted">
        {phrase ? t("draft.dueFrom", { phrase }) : t("task.due")}
      </Text>
      <Chips>
        {dueChoices(state, today).map((choice) => (
          <Chip
            key={dueToText(choice.due)}
            label={formats.due(choice.due, today)}
            caption={captionOf(choice)}
            isChosen={isSameDue(choice.due, draft.due)}
            onPress={() => choose({ due: choice.due })}
          />
        ))}
        <Chip
          label={t("due.noneChip")}
          caption={state.suggestion.document?.hasNothingToPay ? t("draft.nothingToPay") : undefined}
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
