import type { Attachment } from "@packages/core/attachment/attachmentTables";
import { View } from "react-native";

import { useWording } from "../../hooks/useWording";
import { openScreen } from "../../navigation/routes";
import { MediaImage } from "../common/MediaImage";
import { Tap } from "../common/Tap";
import { MarkupButton } from "../markup/MarkupButton";

export function TaskPhoto({ photo }: { photo: Attachment }) {
  const { t } = useWording();
  const path = photo.markedPath ?? photo.filePath;
  return (
    <View className="flex-1">
      <Tap aria-label={t("task.viewPhoto")} onPress={() => openScreen("PhotoViewer", { path })}>
        <MediaImage path={path} label={t("task.photo")} className="h-48 rounded-lg" />
      </Tap>
      <View className="absolute right-2 bottom-1 max-w-[90%]">
        <MarkupButton photo={photo} />
      </View>
    </View>
  );
}
