import Search from "lucide-react-native/icons/search";
import Settings from "lucide-react-native/icons/settings";
import { View } from "react-native";

import { useTranslator } from "../../hooks/useTranslator";
import { openScreen } from "../../navigation/routes";
import { usePreloadedTabs } from "../../navigation/usePreloadedTabs";
import { BackupHint } from "../backup/BackupHint";
import { IconButton } from "../common/IconButton";
import { LongList } from "../common/LongList";
import { Screen } from "../common/Screen";
import { TabHeader } from "../common/TabHeader";
import { DraftBanner } from "../draft/DraftBanner";
import { FocusButton } from "../focus/FocusButton";
import { QuickAdd } from "../quickAdd/QuickAdd";
import { ReminderBanner } from "../reminder/ReminderBanner";
import { TodayEntry } from "./TodayEntry";
import { useToday } from "./useToday";

const Notices = () => (
  <>
    <DraftBanner />
    <ReminderBanner />
    <BackupHint />
  </>
);

export function TodayScreen() {
  const { t } = useTranslator();
  const { now, items, subtitle, showMore } = useToday();
  usePreloadedTabs(Boolean(items));
  return (
    <Screen>
      <TabHeader title={t("tabs.Today")} subtitle={subtitle}>
        <IconButton icon={Search} label={t("today.search")} onPress={() => openScreen("Search")} />
        <FocusButton />
        <IconButton
          icon={Settings}
          label={t("today.settings")}
          onPress={() => openScreen("Settings")}
        />
      </TabHeader>
      <View className="px-4 pb-1">
        <QuickAdd now={now} isScreenLoading={!items} />
      </View>
      {items && (
        <LongList
          data={items}
          keyExtractor={(item) => item.key}
          getItemType={(item) => item.kind}
          renderItem={({ item }) => <TodayEntry item={item} now={now} />}
          onEndReached={showMore}
          ListHeaderComponent={Notices}
        />
      )}
    </Screen>
  );
}
