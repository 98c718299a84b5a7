import { SYNC_KINDS } from "@packages/domain/sync/systemItem";

import { Screen } from "../../components/common/Screen";
import { ScreenBody } from "../../components/common/ScreenBody";
import { StackHeader } from "../../components/common/StackHeader";
import { Text } from "../../components/common/Text";
import { QuestionBanner } from "../../components/sync/QuestionBanner";
import { useTranslator } from "../../hooks/useTranslator";
import { SyncActivity } from "./SyncActivity";
import { SyncCard } from "./SyncCard";

export function SyncSettingsScreen() {
  const { t } = useTranslator();
  return (
    <Screen>
      <StackHeader title={t("sync.title")} />
      <ScreenBody>
        <QuestionBanner />
        {SYNC_KINDS.map((kind) => (
          <SyncCard key={kind} kind={kind} />
        ))}
        <Text size="detail" tone="muted" className="px-1 text-center">
          {t("sync.assurance")}
        </Text>
      </ScreenBody>
      <SyncActivity />
    </Screen>
  );
}
