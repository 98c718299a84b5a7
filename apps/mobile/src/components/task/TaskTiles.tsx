import type { TaskSummary } from "@packages/core/queries/task/taskSummary";
import AudioLines from "lucide-react-native/icons/audio-lines";
import { View } from "react-native";

import { useTranslator } from "../../hooks/useTranslator";
import { Icon } from "../common/Icon";
import { MediaImage } from "../common/MediaImage";

export function TaskTiles({ task }: { task: TaskSummary }) {
  const { t } = useTranslator();
  return (
    <>
      {task.hasMemo && (
        <View
          role="img"
          aria-label={t("task.hasMemo")}
          className="h-11 w-11 items-center justify-center rounded-sm bg-wash"
        >
          <Icon as={AudioLines} tone="accent" />
        </View>
      )}
      {task.thumbnailPath ? (
        <MediaImage
          path={task.thumbnailPath}
          label={t("task.photo")}
          position="top"
          className="h-11 w-11 rounded-sm"
        />
      ) : null}
    </>
  );
}
