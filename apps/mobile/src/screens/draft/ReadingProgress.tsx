import { useEffect, useState } from "react";

import type { Page } from "@packages/domain/attachment/page";
import { View } from "react-native";

import { ProgressBar } from "../../components/common/ProgressBar";
import { Spinner } from "../../components/common/Spinner";
import { Text } from "../../components/common/Text";
import { useCore } from "../../hooks/useCore";
import { useTranslator } from "../../hooks/useTranslator";

export function ReadingProgress({ pages }: { pages: Page[] }) {
  const { t } = useTranslator();
  const { readings } = useCore().reconcilers;
  const [current, setCurrent] = useState({ filePath: "", share: 0 });
  useEffect(() => readings.onProgress(setCurrent), [readings]);

  const shareOf = ({ ocrLines, filePath }: Page) =>
    ocrLines ? 1 : filePath === current.filePath ? current.share : 0;
  const percent = Math.floor(
    (100 * pages.reduce((sum, page) => sum + shareOf(page), 0)) / pages.length,
  );
  return (
    <View className="absolute top-2 left-2 flex-row items-center gap-2 rounded-full bg-scrim px-3 py-1.5">
      <Spinner tone="on-night" />
      <Text size="detail" tone="on-night" maxFontSizeMultiplier={1.3}>
        {t("draft.reading")}
      </Text>
      {percent > 0 && (
        <View className="w-20">
          <ProgressBar label={t("draft.reading")} percent={percent} />
        </View>
      )}
    </View>
  );
}
