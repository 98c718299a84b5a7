import { type LinkStatus, readListLink } from "@packages/core/queries/share/shareQueries";
import { momentAt } from "@packages/domain/time/timeZone";
import { View } from "react-native";

import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useNow } from "../../hooks/useNow";
import { useTranslator } from "../../hooks/useTranslator";
import { Text } from "../common/Text";

const DOTS: Record<LinkStatus, string> = {
  upToDate: "bg-done",
  unchecked: "bg-faint",
  waiting: "bg-amber",
  revoking: "bg-amber",
  paused: "bg-faint",
  revoked: "bg-danger",
};

export function ShareStatus({ listId }: { listId: string }) {
  const { t, formats } = useTranslator();
  const now = useNow();
  const link = useLiveQuery(readListLink, listId, now);
  if (!link) return null;
  const { status, checkedAt } = link;
  const label =
    status === "unchecked" && checkedAt !== null
      ? t("share.lastChecked", { when: formats.due(momentAt(checkedAt, now.zone), now.date) })
      : t(`share.status.${status}`);
  return (
    <View>
      <View className="flex-row items-center gap-1.5">
        <View className={`h-2 w-2 rounded-full ${DOTS[status]}`} />
        <Text size="detail" tone="muted" className="shrink">
          {label}
        </Text>
      </View>
      {link.leftOut > 0 && (
        <Text size="detail" tone="danger">
          {t("share.leftOut", { count: link.leftOut })}
        </Text>
      )}
    </View>
  );
}
