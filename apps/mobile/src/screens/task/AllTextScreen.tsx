import { useState } from "react";

import { readTaskDetail } from "@packages/core/queries/task/taskDetailQuery";
import Copy from "lucide-react-native/icons/copy";

import { Chip, Chips } from "../../components/common/Chip";
import { IconButton } from "../../components/common/IconButton";
import { Screen } from "../../components/common/Screen";
import { ScreenBody } from "../../components/common/ScreenBody";
import { StackHeader } from "../../components/common/StackHeader";
import { Text } from "../../components/common/Text";
import { useCopy } from "../../hooks/useCopy";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useTranslator } from "../../hooks/useTranslator";
import type { ScreenProps } from "../../navigation/routes";
import { PageTextField } from "./PageTextField";

/** One page at a time, so that thirty open as fast as one. */
export function AllTextScreen({ route }: ScreenProps<"AllText">) {
  const { t } = useTranslator();
  const copy = useCopy();
  const task = useLiveQuery(readTaskDetail, route.params.taskId);
  const [index, setIndex] = useState(0);
  const photos = [task?.pages ?? [], task?.proofPhoto ?? []].flat();
  const shown = photos[index];
  const texts = photos.flatMap(({ partText, ocrText }) => [partText, ocrText]).filter(Boolean);

  return (
    <Screen>
      <StackHeader title={t("task.allText")}>
        <IconButton
          icon={Copy}
          label={t("task.copyAllText")}
          disabled={texts.length === 0}
          onPress={() => copy(texts.join("\n\n"), t("task.allText"))}
        />
      </StackHeader>
      <ScreenBody>
        {photos.length > 1 && (
          <Chips role="radiogroup" aria-label={t("page.total", { total: photos.length })}>
            {photos.map((photo, at) => (
              <Chip
                key={photo.id}
                label={
                  photo.kind === "photo" ? t("page.numbered", { number: at + 1 }) : t("send.proof")
                }
                isChosen={at === index}
                onPress={() => setIndex(at)}
              />
            ))}
          </Chips>
        )}
        <Text size="detail" tone="muted" className="px-1">
          {t("task.allTextHint")}
        </Text>
        {shown && shown.partText !== null && (
          <PageTextField key={`part ${shown.id}`} page={shown} field="partText" />
        )}
        {shown && <PageTextField key={shown.id} page={shown} field="ocrText" />}
      </ScreenBody>
    </Screen>
  );
}
