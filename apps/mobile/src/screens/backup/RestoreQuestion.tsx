import { COUNTED, type Counts } from "@packages/domain/backup/manifest";
import { momentAt } from "@packages/domain/time/timeZone";
import ImageOff from "lucide-react-native/icons/image-off";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { View } from "react-native";

import { Banner } from "../../components/common/Banner";
import { Button } from "../../components/common/Button";
import { ButtonRow } from "../../components/common/ButtonRow";
import { Card } from "../../components/common/Card";
import { ScreenBody } from "../../components/common/ScreenBody";
import { ScreenFoot } from "../../components/common/ScreenFoot";
import { Text } from "../../components/common/Text";
import { useNow } from "../../hooks/useNow";
import { useTranslator } from "../../hooks/useTranslator";
import type { RestoreOffer } from "./useBackup";

const COLUMN = "w-1/4 text-right";

function Comparison({ onPhone, inBackup }: { onPhone: Counts; inBackup: Counts }) {
  const { t, language } = useTranslator();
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
        const label = t("backup.comparison", { what, now: onPhone[kind], saved: inBackup[kind] });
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
              {onPhone[kind].toLocaleString(language)}
            </Text>
            <Text weight="semibold" className={COLUMN}>
              {inBackup[kind].toLocaleString(language)}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

export function RestoreQuestion({
  staged,
  changedSince,
  answer,
  onPhone,
}: RestoreOffer & { onPhone: Counts }) {
  const { t, formats } = useTranslator();
  const { date, time } = momentAt(staged.createdAt, useNow().zone);
  return (
    <>
      <ScreenBody>
        <View className="gap-1 px-1">
          <Text role="heading" aria-level={2} size="heading" weight="semibold">
            {t("backup.question")}
          </Text>
          <Text tone="muted">
            {t("backup.madeOn", { date: formats.date(date, "withYear"), time: formats.time(time) })}
          </Text>
        </View>
        <Comparison onPhone={onPhone} inBackup={staged.counts} />
        {changedSince > 0 && (
          <Banner
            icon={TriangleAlert}
            message={t("backup.changedSince", { count: changedSince })}
          />
        )}
        {staged.missingFiles > 0 && (
          <Banner
            icon={ImageOff}
            message={t("backup.missingInBackup", { count: staged.missingFiles })}
          />
        )}
        <Text className="px-1">{t("backup.replaces")}</Text>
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
