import { COUNTED, type Counts } from "@packages/domain/backup/manifest";
import { listLabel } from "@packages/i18n/listLabel";
import ImageOff from "lucide-react-native/icons/image-off";
import Link2Off from "lucide-react-native/icons/link-2-off";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { View } from "react-native";

import { useTranslator } from "../../hooks/useTranslator";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { Card } from "../common/Card";
import { ScreenBody } from "../common/ScreenBody";
import { ScreenFoot } from "../common/ScreenFoot";
import { Text } from "../common/Text";
import type { RestoreOffer } from "./useImport";

const COLUMN = "w-1/4 text-right";

function Comparison({ onPhone, inBackup }: { onPhone: Counts | null; inBackup: Counts }) {
  const { t, tag } = useTranslator();
  return (
    <Card className="px-4">
      <View aria-hidden className="flex-row justify-end py-2.5">
        <Text size="detail" tone="muted" maxFontSizeMultiplier={1.3} className={COLUMN}>
          {t("backup.onPhone")}
        </Text>
        <Text size="detail" weight="semibold" maxFontSizeMultiplier={1.3} className={COLUMN}>
          {t("backup.inBackup")}
        </Text>
      </View>
      {COUNTED.map((kind) => {
        const what = t(`backup.counts.${kind}`);
        const now = onPhone?.[kind] ?? t("backup.unknown");
        const label = t("backup.comparison", { what, now, saved: inBackup[kind] });
        return (
          <View
            key={kind}
            accessible
            role="group"
            aria-label={label}
            className="flex-row border-line border-t py-3"
          >
            <Text maxFontSizeMultiplier={1.7} className="flex-1">
              {what}
            </Text>
            <Text tone="muted" className={COLUMN}>
              {onPhone?.[kind].toLocaleString(tag) ?? "?"}
            </Text>
            <Text weight="semibold" className={COLUMN}>
              {inBackup[kind].toLocaleString(tag)}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

export function RestoreQuestion({
  staged,
  madeAt,
  onPhone,
  changedSince,
  losingLinks,
  answer,
}: RestoreOffer) {
  const { t, formats } = useTranslator();
  const { date, time } = madeAt;
  const names = losingLinks.map((list) => t("share.quoted", { name: listLabel(list, t) }));
  return (
    <>
      <ScreenBody>
        <View className="gap-1 px-1">
          <Text role="heading" aria-level={2} size="heading" weight="semibold">
            {t(onPhone ? "backup.question" : "backup.questionDamaged")}
          </Text>
          <Text tone="muted">
            {t("backup.madeOn", { date: formats.date(date, "withYear"), time: formats.time(time) })}
          </Text>
        </View>
        {changedSince > 0 && (
          <Banner
            icon={TriangleAlert}
            message={t("backup.changedSince", { count: changedSince })}
          />
        )}
        {names.length > 0 && (
          <Banner
            icon={Link2Off}
            message={t("share.endedByRestore", { count: names.length, names: names.join(", ") })}
          />
        )}
        <Comparison onPhone={onPhone} inBackup={staged.counts} />
        {staged.missingFiles > 0 && (
          <Banner
            icon={ImageOff}
            message={t("backup.missingInBackup", { count: staged.missingFiles })}
          />
        )}
        <Text className="px-1">{t(onPhone ? "backup.replaces" : "backup.replacesDamaged")}</Text>
        <Text size="detail" tone="muted" className="px-1">
          {t("backup.afterwards")}
        </Text>
      </ScreenBody>
      <ScreenFoot>
        <ButtonRow>
          <Button
            variant="secondary"
            label={t("common.cancel")}
            onPress={() => answer(false)}
            className="grow"
          />
          <Button
            variant="destructive"
            label={t("backup.replace")}
            onPress={() => answer(true)}
            className="grow"
          />
        </ButtonRow>
      </ScreenFoot>
    </>
  );
}
