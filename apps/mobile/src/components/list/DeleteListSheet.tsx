import { type TasksFate, deleteList } from "@packages/core/list/deleteList";
import type { ListDetail } from "@packages/core/list/listQueries";
import { DAYS_IN_RECENTLY_DELETED } from "@packages/core/media/mediaSweep";
import { INBOX_ID } from "@packages/domain/list/listSchema";
import Inbox from "lucide-react-native/icons/inbox";
import Trash from "lucide-react-native/icons/trash";

import { useCore } from "../../hooks/useCore";
import { useWording } from "../../hooks/useWording";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { Row, Rows } from "../common/Row";
import { Sheet } from "../common/Sheet";
import { closeSheet } from "../common/sheets";
import { Text } from "../common/Text";
import { attempt, showToast } from "../common/toast";
import { ShareStatus } from "../share/ShareStatus";

export function DeleteListSheet({ list, onLeave }: { list: ListDetail; onLeave(): void }) {
  const { store } = useCore();
  const { t } = useWording();
  const { name, openCount: open, doneCount: done } = list;
  const isEmpty = open + done === 0;

  const remove = (fate: TasksFate) => () =>
    attempt(async () => {
      closeSheet();
      onLeave();
      await store.write((tx) => deleteList(tx, list.id, fate));
      showToast({ message: t("lists.deleted", { name }) });
    });

  return (
    <Sheet title={t("lists.deleteTitle", { name })}>
      <Text tone="muted">
        {isEmpty ? t("lists.deleteEmpty") : t("lists.deleteBody", { open, done })}
      </Text>
      {!isEmpty && (
        <Rows>
          <Row
            icon={Inbox}
            label={t("lists.moveToInbox")}
            detail={t("lists.moveToInboxHint")}
            onPress={remove("moveToInbox")}
          >
            <ShareStatus listId={INBOX_ID} />
          </Row>
          <Row
            icon={Trash}
            isDestructive
            label={t("lists.deleteTasks")}
            detail={t("lists.deleteTasksHint", { days: DAYS_IN_RECENTLY_DELETED })}
            onPress={remove("delete")}
          />
        </Rows>
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t("common.cancel")}
          onPress={closeSheet}
          className="grow"
        />
        {isEmpty && (
          <Button
            variant="destructive"
            label={t("common.delete")}
            onPress={remove("moveToInbox")}
            className="grow"
          />
        )}
      </ButtonRow>
    </Sheet>
  );
}
