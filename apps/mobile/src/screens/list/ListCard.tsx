import { memo } from "react";

import type { CountedList } from "@packages/core/queries/list/listQueries";
import { listLabel } from "@packages/i18n/listLabel";
import { dequal } from "dequal";
import { View } from "react-native";

import { Card } from "../../components/common/Card";
import { Tap } from "../../components/common/Tap";
import { Text } from "../../components/common/Text";
import { ListBadge } from "../../components/list/ListBadge";
import { ShareStatus } from "../../components/share/ShareStatus";
import { DragHandle } from "../../components/sortable/DragHandle";
import { useTranslator } from "../../hooks/useTranslator";
import { openScreen } from "../../navigation/routes";

export const ListCard = memo(function ListCard({ list }: { list: CountedList }) {
  const { t } = useTranslator();
  const name = listLabel(list, t);
  return (
    <Card className="mb-2 min-h-16 flex-row">
      <Tap
        onPress={() => openScreen("ListDetail", { listId: list.id })}
        className={`flex-1 flex-row items-center gap-3 py-2.5 pl-3.5 ${list.isInbox ? "pr-11" : ""}`}
      >
        <ListBadge list={list} />
        <View className="flex-1">
          <Text weight="medium" numberOfLines={2}>
            {name}
          </Text>
          {list.overdueCount > 0 && (
            <Text size="detail" tone="danger">
              {t("lists.overdue", { count: list.overdueCount })}
            </Text>
          )}
          {list.linkCount > 0 && <ShareStatus listId={list.id} />}
        </View>
        <Text tone="muted">{list.openCount}</Text>
      </Tap>
      {!list.isInbox && <DragHandle id={list.id} name={name} />}
    </Card>
  );
}, dequal);
