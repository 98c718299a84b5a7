import { describeFound } from "@packages/i18n/describeFound";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { View } from "react-native";

import { BackupOutcome } from "../../components/backup/BackupOutcome";
import { BackupProgress } from "../../components/backup/BackupProgress";
import { ImportRow } from "../../components/backup/ImportRow";
import { Button } from "../../components/common/Button";
import { EmptyState } from "../../components/common/EmptyState";
import { LongList } from "../../components/common/LongList";
import { MediaImage } from "../../components/common/MediaImage";
import { Screen } from "../../components/common/Screen";
import { ScreenFoot } from "../../components/common/ScreenFoot";
import { SectionLabel } from "../../components/common/SectionLabel";
import { StackHeader } from "../../components/common/StackHeader";
import { Tap } from "../../components/common/Tap";
import { Text } from "../../components/common/Text";
import { useTranslator } from "../../hooks/useTranslator";
import { type ScreenProps, openScreen } from "../../navigation/routes";
import { useRescue } from "./useRescue";

const FoundPhoto = ({ path, label }: { path: string; label: string }) => (
  <Tap aria-label={label} className="p-1" onPress={() => openScreen("PhotoViewer", { path })}>
    <MediaImage path={path} label={label} className="aspect-square rounded-md" />
  </Tap>
);

function Content({ onRescued }: { onRescued(listId: string): void }) {
  const { t } = useTranslator();
  const { found, progress, outcome, cancel, makeTasks, erase } = useRescue(onRescued);
  if (!found) return null;
  const { count } = found;
  if (count === 0 && !progress)
    return (
      <EmptyState icon={CircleCheck} title={t("rescue.emptyTitle")} body={t("rescue.emptyBody")} />
    );

  const header = (
    <View className="gap-3">
      <View className="gap-1 px-1">
        <Text role="heading" aria-level={2} size="heading" weight="semibold">
          {t("rescue.heading", { count })}
        </Text>
        <Text tone="muted">{t("rescue.about")}</Text>
      </View>
      {!progress && (
        <ImportRow detail={t("rescue.importDetail")} onPress={() => openScreen("Backup")} />
      )}
      <SectionLabel
        label={describeFound(found, t)}
        action={progress ? undefined : { label: t("rescue.erase"), onPress: erase }}
      />
    </View>
  );
  return (
    <>
      <LongList
        data={found.photos}
        numColumns={3}
        keyExtractor={(path) => path}
        renderItem={({ item, index }) => (
          <FoundPhoto path={item} label={t("rescue.photo", { number: index + 1 })} />
        )}
        ListHeaderComponent={header}
      />
      <ScreenFoot>
        {outcome && <BackupOutcome outcome={outcome} />}
        {progress ? (
          <BackupProgress {...progress} onCancel={cancel} />
        ) : (
          <Button variant="amber" label={t("rescue.makeTasks", { count })} onPress={makeTasks} />
        )}
      </ScreenFoot>
    </>
  );
}

export function RescueScreen({ navigation }: ScreenProps<"Rescue">) {
  const { t } = useTranslator();
  return (
    <Screen>
      <StackHeader title={t("rescue.title")} />
      <Content onRescued={(listId) => navigation.replace("ListDetail", { listId })} />
    </Screen>
  );
}
