import { readDeletionQuestion } from "@packages/core/queries/sync/deletionQuestions";
import { SYNC_KINDS } from "@packages/domain/sync/systemItem";
import Trash from "lucide-react-native/icons/trash";

import { Banner } from "../../components/common/Banner";
import { Screen } from "../../components/common/Screen";
import { ScreenBody } from "../../components/common/ScreenBody";
import { StackHeader } from "../../components/common/StackHeader";
import { Text } from "../../components/common/Text";
import { DeletionSheet, questionTitle } from "../../components/sync/DeletionSheet";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useTranslator } from "../../hooks/useTranslator";
import { openSheet } from "../../state/sheets";
import { SyncActivity } from "./SyncActivity";
import { SyncCard } from "./SyncCard";

export function SyncSettingsScreen() {
  const { t } = useTranslator();
  const question = useLiveQuery(readDeletionQuestion);
  return (
    <Screen>
      <StackHeader title={t("sync.title")} />
      <ScreenBody>
        {question && (
          <Banner
            icon={Trash}
            message={t("sync.waiting")}
            action={{
              label: questionTitle(question, t),
              onPress: () => openSheet(<DeletionSheet question={question} />),
            }}
          />
        )}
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
