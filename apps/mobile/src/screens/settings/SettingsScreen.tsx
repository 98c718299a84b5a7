import type { ReactNode } from "react";

import { readReminderSettings } from "@packages/core/rows/reminder/reminderSettings";
import { appearanceSetting, languageSetting } from "@packages/core/rows/settings/displaySettings";
import { byLanguage } from "@packages/domain/text/languages";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Languages from "lucide-react-native/icons/languages";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import SunMoon from "lucide-react-native/icons/sun-moon";
import { View } from "react-native";

import { BackupSettingsRow } from "../../components/backup/BackupSettingsRow";
import { Deferred } from "../../components/common/Deferred";
import { Icon } from "../../components/common/Icon";
import { Row, RowCard } from "../../components/common/Row";
import { Screen } from "../../components/common/Screen";
import { ScreenBody } from "../../components/common/ScreenBody";
import { SectionLabel } from "../../components/common/SectionLabel";
import { StackHeader } from "../../components/common/StackHeader";
import { ExportAllRow, ImportTasksRow } from "../../components/import/TaskFileRows";
import { ProSettingsCard } from "../../components/pro/ProSettingsCard";
import { usePro } from "../../components/pro/usePro";
import { ReminderSettingsRows } from "../../components/reminder/ReminderSettingsRows";
import { SyncSettingsRow } from "../../components/sync/SyncSettingsRow";
import { WidgetSettingsRows } from "../../components/widget/WidgetSettingsRows";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useTranslator } from "../../hooks/useTranslator";
import { openScreen } from "../../navigation/routes";
import { ChoiceSettingRow } from "./ChoiceSettingRow";
import { PermissionRows } from "./PermissionRows";
import { StorageRow } from "./StorageRow";

const Section = ({ label, children }: { label: string; children: ReactNode }) => (
  <View>
    <SectionLabel label={label} />
    <RowCard>{children}</RowCard>
  </View>
);

function Sections() {
  const { t } = useTranslator();
  const { isPro } = usePro();
  const reminders = useLiveQuery(readReminderSettings);
  // Wait for both, or their rows would appear late and move the others from under a finger.
  if (isPro === undefined || !reminders) return null;

  const system = t("settings.system");
  return (
    <ScreenBody>
      <ProSettingsCard isPro={isPro} />
      <Section label={t("settings.reminders")}>
        <ReminderSettingsRows {...reminders} />
      </Section>
      <Section label={t("settings.display")}>
        <ChoiceSettingRow
          icon={SunMoon}
          label={t("settings.appearance")}
          setting={appearanceSetting}
          choices={{ system, light: t("settings.light"), dark: t("settings.dark") }}
        />
        {/* Each language in its own words, so that anyone can find the way back. */}
        <ChoiceSettingRow
          icon={Languages}
          label={t("settings.language")}
          setting={languageSetting}
          choices={{ system, ...byLanguage(({ name }) => name) }}
        />
      </Section>
      <Section label={t("settings.beyond")}>
        <SyncSettingsRow />
        <WidgetSettingsRows />
      </Section>
      <Deferred>
        <Section label={t("settings.data")}>
          <BackupSettingsRow />
          <ImportTasksRow />
          <ExportAllRow />
          <StorageRow />
          <Row
            icon={ShieldCheck}
            label={t("settings.about.title")}
            onPress={() => openScreen("About")}
          >
            <Icon as={ChevronRight} tone="muted" />
          </Row>
        </Section>
        <Section label={t("settings.permissions")}>
          <PermissionRows />
        </Section>
      </Deferred>
    </ScreenBody>
  );
}

export function SettingsScreen() {
  const { t } = useTranslator();
  return (
    <Screen>
      <StackHeader title={t("today.settings")} />
      <Sections />
    </Screen>
  );
}
