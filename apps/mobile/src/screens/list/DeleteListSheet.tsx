import type { ListDetail } from "@packages/core/queries/list/listQueries";
import { DAYS_IN_RECENTLY_DELETED } from "@packages/domain/sweep/deletedDays";
import Inbox from "lucide-react-native/icons/inbox";
import Trash from "lucide-react-native/icons/trash";

import { Button } from "../../components/common/Button";
import { ButtonRow } from "../../components/common/ButtonRow";
import { Row, Rows } from "../../components/common/Row";
import { Sheet } from "../../components/common/Sheet";
import { Text } from "../../components/common/Text";
import { useTranslator } from "../../hooks/useTranslator";
import { closeSheet } from "../../state/sheets";
import { useDeleteList } from "./useDeleteList";

export function DeleteListSheet({ list, onLeave }: { list: ListDetail; onLeave(): void }) {
  const { t } = useTranslator();
  const { name, openCount: open, doneCount: done } = list;
  const { remove, isShared, isInboxShared } = useDeleteList(list, onLeave);
  const isEmpty = open + done === 0;

  return (
    <Sheet
      title={t("lists.deleteTitle", { name })}
      subtitle={isShared ? t("lists.linkEnds") : undefined}
    >
      <Text tone="muted">
        {isEmpty ? t("lists.deleteEmpty") : t("lists.deleteBody", { open, done })}
      </Text>
      {!isEmpty && (
        <Rows>
          <Row
            icon={Inbox}
            label={t("lists.moveToInbox")}
            detail={t(isInboxShared ? "lists.inboxIsShared" : "lists.moveToInboxHint")}
            onPress={() => remove("moveToInbox")}
          />
          <Row
            icon={Trash}
            isDestructive
            label={t("lists.deleteTasks")}
            detail={t("lists.deleteTasksHint", { days: DAYS_IN_RECENTLY_DELETED })}
            onPress={() => remove("delete")}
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
            onPress={() => remove("moveToInbox")}
            className="grow"
          />
        )}
      </ButtonRow>
    </Sheet>
  );
}
