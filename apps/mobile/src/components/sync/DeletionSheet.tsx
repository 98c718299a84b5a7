import { useState } from "react";

import type { DeletionQuestion } from "@packages/core/queries/sync/deletionQuestions";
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

export function DeletionSheet({ question: asked }: { question: DeletionQuestion }) {
  const { t, formats } = useTranslator();
  const { question, answer } = useDeletionAnswer(asked);
  const { kind, state, owner, entries } = question;
  const titleKey =
    state === "itemDeleted" ? "sync.deleteTasks" : (`sync.${kind}.deleteItems.${owner}` as const);
  const today = useNow().date;
  const [named, setNamed] = useState(NAMED_AT_FIRST);

  return (
    <Sheet title={t(titleKey, { count: entries.length })} subtitle={t(`sync.${kind}.${state}`)}>
      <Rows>
        {entries.slice(0, named).map(({ taskId, title, due, collectionName }) => (
          <Row
            key={taskId}
            icon={SYNC_ICONS[kind]}
            label={title}
            detail={collectionName}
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
        {t(`sync.${kind}.fromNowOn.${owner}`)}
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
