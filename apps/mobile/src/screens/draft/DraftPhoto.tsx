import { type ReactNode, useState } from "react";

import type { Page } from "@packages/domain/attachment/page";
import type { Box } from "@packages/domain/attachment/recognizedLine";
import { View } from "react-native";

import { MediaImage } from "../../components/common/MediaImage";
import { Tap } from "../../components/common/Tap";
import { frameAround } from "../../components/photo/photoLayout";
import { useSize } from "../../hooks/useSize";
import { useTranslator } from "../../hooks/useTranslator";

type Props = { page: Page; boxes: Box[]; isReading: boolean; onPress(): void; children: ReactNode };

/** A single photo. It shows the camera's own file at once, and later the part that has the boxes. */
export function DraftPhoto({ page, boxes, isReading, onPress, children }: Props) {
  const { t } = useTranslator();
  const { size, onLayout } = useSize();
  const { filePath, width, height } = page;
  const [waitingPath, setWaitingPath] = useState(width ? null : filePath);
  if (waitingPath && width && !isReading) setWaitingPath(null);

  return (
    <Tap
      aria-label={t("task.viewPhoto")}
      onPress={onPress}
      onLayout={onLayout}
      className="h-60 overflow-hidden rounded-lg bg-line"
    >
      {waitingPath ? (
        <MediaImage
          path={waitingPath}
          label={t("task.photo")}
          isCached={false}
          className="absolute inset-0"
        />
      ) : null}
      {size && width && height ? (
        <View className="absolute" style={frameAround(boxes, { width, height }, size)}>
          <MediaImage path={filePath} label={t("task.photo")} fit="fill" className="flex-1" />
          {children}
        </View>
      ) : null}
    </Tap>
  );
}
