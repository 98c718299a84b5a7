import { Card } from "../../components/common/Card";
import { Input } from "../../components/common/Input";
import { Text } from "../../components/common/Text";
import { useTranslator } from "../../hooks/useTranslator";
import type { DraftState } from "./useDraft";

/** The words that were shared. They come last, since they can be a whole letter. */
export function DraftNotes({ state: { draft, choose } }: { state: DraftState }) {
  const { t } = useTranslator();
  if (draft.notes === undefined) return null;
  return (
    <Card className="px-4 pt-3 pb-1">
      <Text aria-hidden size="detail" tone="muted" className="-mb-2">
        {t("task.notes")}
      </Text>
      <Input
        label={t("task.notes")}
        placeholder={t("task.addNotes")}
        multiline
        value={draft.notes}
        onChangeText={(notes) => choose({ notes })}
      />
    </Card>
  );
}
