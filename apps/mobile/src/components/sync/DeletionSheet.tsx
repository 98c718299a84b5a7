import { useState } from "react";

import type { DeletionQuestion } from "@packages/core/queries/sync/deletionQuestions";
import type { Translate } from "@packages/i18n/translate";
import ChevronDown from "lucide-react-native/icons/chevron-down";

import { useNow } from "../../hooks/useNow";
import { useTranslator } from "../../hooks/useTranslator";
import { Row, Rows } from "../common/Row";
import { Sheet } from "../common/Sheet";
import { SheetButtons } from "../common/SheetButtons";
import { Text } from "../common/Text";
import { SYNC_ICONS } from "./syncIcons";
import { useDeletionAnswer } from "./useDeletionAnswer";

// Few at first, so that the buttons are in view on a small phone.
const NAMED_AT_FIRST = 3;
const NAMED_PER_TAP = 20;

export const questionTitle = ({ kind, state, entries }: DeletionQuestion, t: Translate): string =>
  t(state === "itemDeleted" ? "sync.deleteTasks" : `sync.${kind}.deleteItems`, {
    count: entries.length,
  });

export function DeletionSheet({ question }: { question: DeletionQuestion }) {
  const { t, formats } = useTranslator();
  const answer = useDeletionAnswer(question);
  const { kind, state, entries } = question;
  const today = useNow().date;
  const [named, setNamed] = useState(NAMED_AT_FIRST);

  return (
    <Sheet title={questionTitle(question, t)} subtitle={t(`sync.${kind}.${state}`)}>
      <Rows>
        {entries.slice(0, named).map(({ taskId, title, due }) => (
          <Row
            key={taskId}
            icon={SYNC_ICONS[kind]}
            label={title}
            value={due ? formats.due(due, today) : undefined}
          />
        ))}
        {entries.length > named && (
          <Row
            icon={ChevronDown}
            label={t("sync.more", { count: entries.length - named })}
            onPress={() => setNamed(named + NAMED_PER_TAP)}
          />
        )}
      </Rows>
      <Text size="detail" tone="muted">
        {t("sync.fromNowOn")}
      </Text>
      <SheetButtons
        variant="destructive"
        label={t("common.delete")}
        onPress={() => answer("delete")}
        cancel={{ label: t("sync.keep"), onPress: () => answer("keep") }}
      />
    </Sheet>
  );
}
