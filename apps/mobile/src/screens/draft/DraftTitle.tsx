import { Card } from "../../components/common/Card";
import { Chip, Chips } from "../../components/common/Chip";
import { FieldError } from "../../components/common/FieldError";
import { Text } from "../../components/common/Text";
import { TitleInput } from "../../components/task/TitleInput";
import { useTranslator } from "../../hooks/useTranslator";
import type { DraftState } from "./useDraft";

type Props = { state: DraftState; error?: string; autoFocus: boolean };

export function DraftTitle({
  state: { draft, suggestion, hint, choose },
  error,
  autoFocus,
}: Props) {
  const { t } = useTranslator();
  const others = [suggestion.title, ...suggestion.otherTitles].flatMap((each) =>
    each && each.text !== draft.title ? each.text : [],
  );
  return (
    <Card className="px-4 pt-3 pb-2">
      <Text aria-hidden size="detail" tone="muted" className="-mb-2">
        {t("task.title")}
      </Text>
      <TitleInput
        value={draft.title}
        onChangeText={(title) => choose({ title })}
        autoFocus={autoFocus}
      />
      <FieldError message={error} />
      {hint && !draft.repeatRule && (
        <Text size="detail" tone="muted" aria-live="polite">
          {t(hint === "unclearRepeat" ? "repeat.notSet" : `quickAdd.${hint}`)}
        </Text>
      )}
      <Chips>
        {others.map((title) => (
          <Chip key={title} label={title} onPress={() => choose({ title })} />
        ))}
      </Chips>
    </Card>
  );
}
