import { type TaskLink, readTaskLinks } from "@packages/core/queries/sync/syncQueries";
import type { TaskDetail } from "@packages/core/queries/task/taskDetailQuery";

import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useTranslator } from "../../hooks/useTranslator";
import { Row } from "../common/Row";
import { SYNC_ICONS } from "./syncIcons";
import { useTaskLink } from "./useTaskLink";

function LinkRow({ task, link }: { task: TaskDetail; link: TaskLink }) {
  const { t } = useTranslator();
  const { isLocked, syncAgain } = useTaskLink(task.id, link);
  const { kind, origin, collectionName, stoppedAs } = link;
  const canResume = link.canResume && task.status === "open";

  if (stoppedAs)
    return (
      <Row
        icon={SYNC_ICONS[kind]}
        label={t(`sync.${kind}.name`)}
        detail={t(`sync.${stoppedAs}`, { name: collectionName })}
        value={canResume ? t(stoppedAs === "kept" ? "sync.again" : "sync.move.confirm") : undefined}
        valueTone="accent"
        onPress={canResume ? syncAgain : undefined}
      />
    );
  return (
    <Row
      icon={SYNC_ICONS[kind]}
      label={t(`sync.${kind}.${origin === "system" ? "system" : "app"}`)}
      value={collectionName}
      detail={isLocked ? t("sync.locked") : undefined}
    />
  );
}

export const SyncOriginRow = ({ task }: { task: TaskDetail }) =>
  useLiveQuery(readTaskLinks, task.id)?.map((link) => (
    <LinkRow key={link.kind} task={task} link={link} />
  ));
