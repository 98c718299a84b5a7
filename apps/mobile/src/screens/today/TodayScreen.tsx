import Search from "lucide-react-native/icons/search";
import Settings from "lucide-react-native/icons/settings";
import { View } from "react-native";

import { BackupHint } from "../../components/backup/BackupHint";
import { IconButton } from "../../components/common/IconButton";
import { LongList } from "../../components/common/LongList";
import { Screen } from "../../components/common/Screen";
import { TabHeader } from "../../components/common/TabHeader";
import { DraftBanner } from "../../components/draft/DraftBanner";
import { FocusButton } from "../../components/focus/FocusButton";
import { DateOfferBanner } from "../../components/page/DateOfferBanner";
import { PlaceBanner } from "../../components/place/PlaceBanner";
import { QuickAdd } from "../../components/quickAdd/QuickAdd";
import { ReminderBanner } from "../../components/reminder/ReminderBanner";
import { RescueBanner } from "../../components/rescue/RescueBanner";
import { Selectable } from "../../components/selection/Selectable";
import { SelectButton } from "../../components/selection/SelectButton";
import { SyncBanners } from "../../components/sync/SyncBanners";
import { useTranslator } from "../../hooks/useTranslator";
import { openScreen } from "../../navigation/routes";
import { TabPreloader } from "./TabPreloader";
import { TodayEntry } from "./TodayEntry";
import { useToday } from "./useToday";

const Notices = () => (
  <>
    <RescueBanner />
    <DraftBanner />
    <DateOfferBanner className="mt-2" />
    <ReminderBanner />
    <PlaceBanner />
    <SyncBanners />
    <BackupHint />
  </>
);

export function TodayScreen() {
  const { t } = useTranslator();
  const { now, items, hasTasks, subtitle, showMore, readAll } = useToday();

  const header = (
    <>
      <TabHeader title={t("tabs.Today")} subtitle={subtitle}>
        <IconButton icon={Search} label={t("today.search")} onPress={() => openScreen("Search")} />
        {hasTasks && <FocusButton />}
        {hasTasks && <SelectButton />}
        <IconButton
          icon={Settings}
          label={t("today.settings")}
          onPress={() => openScreen("Settings")}
        />
      </TabHeader>
      <View className="px-4 pb-1">
        <QuickAdd now={now} isScreenLoading={!items} />
      </View>
    </>
  );
  return (
    <Screen>
      <Selectable header={header} readAll={readAll}>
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
      </Selectable>
      {items && <TabPreloader />}
    </Screen>
  );
}
