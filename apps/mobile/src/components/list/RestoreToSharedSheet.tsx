import type { TaskSummary } from "@packages/core/queries/task/taskSummary";
import { listLabel } from "@packages/i18n/listLabel";
import Link from "lucide-react-native/icons/link";
import ListIcon from "lucide-react-native/icons/list";

import { useTranslator } from "../../hooks/useTranslator";
import { closeAnd, closeSheet, openSheet } from "../../state/sheets";
import { Button } from "../common/Button";
import { Row, Rows } from "../common/Row";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";
import { ListPickerSheet } from "./ListPickerSheet";

type Props = {
  tasks: Pick<TaskSummary, "title" | "list">[];
  /** With no list, each goes to its own. */
  onRestore(listId?: string): void;
};

export function RestoreToSharedSheet({ tasks, onRestore }: Props) {
  const { t } = useTranslator();
  const only = tasks.length === 1 ? tasks[0] : undefined;
  const name = [...new Set(tasks.map((task) => listLabel(task.list, t)))].join(", ");
  const restoreHere = closeAnd(() => onRestore());
  const chooseAnother = closeAnd(() =>
    openSheet(<ListPickerSheet listId={only?.list.id} onChange={onRestore} />),
  );
  return (
    <Sheet title={t("share.restoreTitle")}>
      <Text tone="muted">
        {only
          ? t("share.restoreBody", { title: only.title, name })
          : t("selection.restoreBody", { count: tasks.length, name })}
      </Text>
      <Rows>
        <Row icon={ListIcon} label={t("share.restoreElsewhere")} onPress={chooseAnother} />
        <Row
          icon={Link}
          label={only ? t("share.restoreHere", { name }) : t("selection.restoreThere")}
          onPress={restoreHere}
        />
      </Rows>
      <Button variant="secondary" label={t("common.cancel")} onPress={closeSheet} />
    </Sheet>
  );
}
