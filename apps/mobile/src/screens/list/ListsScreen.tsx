import ListPlus from "lucide-react-native/icons/list-plus";
import Plus from "lucide-react-native/icons/plus";
import Search from "lucide-react-native/icons/search";
import Trash from "lucide-react-native/icons/trash";
import { View } from "react-native";

import { IconButton } from "../../components/common/IconButton";
import { Row, RowCard } from "../../components/common/Row";
import { Screen } from "../../components/common/Screen";
import { TabHeader } from "../../components/common/TabHeader";
import { ListEditorSheet } from "../../components/list/ListEditorSheet";
import { SortableList } from "../../components/sortable/SortableList";
import { TemplatesRow } from "../../components/template/TemplatesRow";
import { useTranslator } from "../../hooks/useTranslator";
import { openScreen } from "../../navigation/routes";
import { openSheet } from "../../state/sheets";
import { ListCard } from "./ListCard";
import { useLists } from "./useLists";

const startList = () => openSheet(<ListEditorSheet />);

function MoreRows({ hasOwnLists }: { hasOwnLists: boolean }) {
  const { t } = useTranslator();
  return (
    <View className="pt-3">
      <RowCard>
        {!hasOwnLists && (
          <Row
            icon={ListPlus}
            label={t("lists.first")}
            detail={t("lists.firstHint")}
            onPress={startList}
          />
        )}
        <TemplatesRow />
        <Row
          icon={Trash}
          label={t("review.deleted")}
          onPress={() => openScreen("RecentlyDeleted")}
        />
      </RowCard>
    </View>
  );
}

export function ListsScreen() {
  const { t } = useTranslator();
  const { inbox, own, reorder } = useLists();

  return (
    <Screen>
      <TabHeader title={t("tabs.Lists")}>
        <IconButton icon={Search} label={t("today.search")} onPress={() => openScreen("Search")} />
        <IconButton icon={Plus} label={t("lists.new")} onPress={startList} />
      </TabHeader>
      {inbox && (
        <SortableList
          data={own}
          count={own.length}
          onMove={reorder}
          renderRow={(list) => <ListCard list={list} />}
          ListHeaderComponent={<ListCard list={inbox} />}
          ListFooterComponent={<MoreRows hasOwnLists={own.length > 0} />}
        />
      )}
    </Screen>
  );
}
