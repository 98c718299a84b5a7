import type { TaskDetail } from "@packages/core/queries/task/taskDetailQuery";
import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";

import { Chip, Chips } from "../../components/common/Chip";
import { MarkupButton } from "../../components/markup/MarkupButton";
import { PageStrip } from "../../components/page/PageStrip";
import { startAddingPage } from "../../components/page/pageActions";
import { MarkedPhoto } from "../../components/photo/MarkedPhoto";
import { ProofPhoto } from "../../components/proof/ProofPhoto";
import { useTranslator } from "../../hooks/useTranslator";
import { openScreen } from "../../navigation/routes";

/** The proof stands beside a single photo, and under several pages. */
export function TaskPages({ task }: { task: TaskDetail }) {
  const { t } = useTranslator();
  const { pages } = task;
  const owner = { taskId: task.id };
  const readOnly = task.status === "deleted";
  const photo = pages.length === 1 && task.photo;
  const add = () => startAddingPage(owner, pages.length);

  return (
    <>
      {pages.length > 1 && (
        <PageStrip
          pages={pages}
          onOpen={(index) => openScreen("PageViewer", { owner, index, readOnly })}
          onAdd={readOnly ? undefined : add}
        />
      )}
      {(photo || task.proofPhoto || task.status === "done") && (
        <View className="flex-row gap-3">
          {photo && (
            <View className="flex-1">
              <MarkedPhoto photo={photo} readOnly={readOnly} className="h-48 rounded-lg" />
              {!readOnly && (
                <Chips className="absolute right-2 bottom-1 max-w-[95%] justify-end">
                  <Chip icon={Plus} aria-label={t("page.add")} onPress={add} />
                  <MarkupButton photo={photo} />
                </Chips>
              )}
            </View>
          )}
          <ProofPhoto task={task} />
        </View>
      )}
    </>
  );
}
