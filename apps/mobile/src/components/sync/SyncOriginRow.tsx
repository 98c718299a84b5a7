import { readTaskLinks } from "@packages/core/queries/sync/syncQueries";
import type { TaskDetail } from "@packages/core/queries/task/taskDetailQuery";

import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useTranslator } from "../../hooks/useTranslator";
import { Row } from "../common/Row";
import { SYNC_ICONS } from "./syncIcons";

export function SyncOriginRow({ task }: { task: TaskDetail }) {
  const { t } = useTranslator();
  return useLiveQuery(readTaskLinks, task.id)?.map(({ kind, origin, collectionName, isLocked }) => (
    <Row
      key={kind}
      icon={SYNC_ICONS[kind]}
      label={t(`sync.${kind}.${origin}`)}
      value={collectionName}
      detail={isLocked ? t("sync.locked") : undefined}
    />
  ));
}
