import type { Box } from "@packages/domain/attachment/recognizedLine";
import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import { MediaImage } from "../../components/common/MediaImage";
import { ProgressBar } from "../../components/common/ProgressBar";
import { Spinner } from "../../components/common/Spinner";
import { Tap } from "../../components/common/Tap";
import { Text } from "../../components/common/Text";
import { boxStyle, frameAround } from "../../components/photo/photoLayout";
import { useSize } from "../../hooks/useSize";
import { useTranslator } from "../../hooks/useTranslator";
import { openScreen } from "../../navigation/routes";
import { chosenDueCandidate, chosenTitleCandidate } from "./candidates";
import type { DraftState } from "./useDraft";

const highlights = (boxes: Box[], label: string) =>
  boxes.map((box) => (
    <View key={`${box.x} ${box.y}`} role="img" aria-label={label} style={boxStyle(box)}>
      <View className="absolute -inset-0.5 rounded-xs border-2 border-amber bg-highlight" />
    </View>
  ));

/**
 * Shows the camera's own file at once, and later highlights where the title and the date were read.
 */
export function DraftPhoto({ imageUri, state }: { imageUri?: string; state: DraftState }) {
  const { t } = useTranslator();
  const { size, onLayout } = useSize();
  const { photo, status } = state.reading;
  const titleBoxes = chosenTitleCandidate(state)?.boxes ?? [];
  const dueBoxes = chosenDueCandidate(state)?.boxes ?? [];

  return (
    <Tap
      aria-label={t("task.viewPhoto")}
      onPress={() => photo && openScreen("PhotoViewer", { path: photo.filePath })}
      onLayout={onLayout}
      className="h-60 overflow-hidden rounded-lg bg-line"
    >
      {status === "reading" && imageUri !== undefined && (
        <Image
          source={imageUri}
          cachePolicy="none"
          accessibilityLabel={t("task.photo")}
          style={StyleSheet.absoluteFill}
        />
      )}
      {photo && size && (
        <View className="absolute" style={frameAround([...titleBoxes, ...dueBoxes], photo, size)}>
          <MediaImage path={photo.filePath} label={t("task.photo")} fit="fill" className="flex-1" />
          {highlights(titleBoxes, t("draft.titleSource"))}
          {highlights(dueBoxes, t("draft.dueSource"))}
        </View>
      )}
      {status === "reading" && (
        <View className="absolute bottom-3 flex-row items-center gap-2 self-center rounded-full bg-scrim px-3 py-1.5">
          <Spinner tone="on-night" />
          <Text size="detail" tone="on-night">
            {t("draft.reading")}
          </Text>
          {state.percent > 0 && (
            <View className="w-20">
              <ProgressBar label={t("draft.reading")} percent={state.percent} />
            </View>
          )}
        </View>
      )}
    </Tap>
  );
}
