import { type DeletionQuestion, answerDeletion } from "@packages/core/sync/deletionQuestions";
import type { Translate } from "@packages/i18n/translate";

import { useCore } from "../../hooks/useCore";
import { useWording } from "../../hooks/useWording";
import { Row, Rows } from "../common/Row";
import { Sheet } from "../common/Sheet";
import { SheetButtons } from "../common/SheetButtons";
import { closeSheet } from "../common/sheets";
import { Text } from "../common/Text";
import { attempt } from "../common/toast";
import { SYNC_ICONS } from "./syncIcons";

const NAMED = 6;

export const questionTitle = ({ kind, state, entries }: DeletionQuestion, t: Translate): string =>
  t(state === "itemDeleted" ? "sync.deleteTasks" : `sync.${kind}.deleteItems`, {
    count: entries.length,
  });

export function DeletionSheet({ question }: { question: DeletionQuestion }) {
  const { t } = useWording();
  const { store, runner } = useCore();
  const { kind, state, entries } = question;

  const answer = (given: "delete" | "keep") => () =>
    attempt(async () => {
      closeSheet();
      await store.write((tx) => answerDeletion(tx, question, given));
      await runner.reconcile(["sync"]);
    });

  return (
    <Sheet title={questionTitle(question, t)} subtitle={t(`sync.${kind}.${state}`)}>
      <Rows>
        {entries.slice(0, NAMED).map(({ taskId, title }) => (
          <Row key={taskId} icon={SYNC_ICONS[kind]} label={title} />
        ))}
        {entries.length > NAMED && (
          <Row label={t("sync.more", { count: entries.length - NAMED })} />
        )}
      </Rows>
      <Text size="detail" tone="muted">
        {t("sync.fromNowOn")}
      </Text>
      <SheetButtons
        variant="destructive"
        label={t("common.delete")}
        onPress={answer("delete")}
        cancel={{ label: t("sync.keep"), onPress: answer("keep") }}
      />
    </Sheet>
  );
}
