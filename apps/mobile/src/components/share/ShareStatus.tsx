import { type LinkStatus, readListLink } from "@packages/core/queries/share/shareQueries";
import { View } from "react-native";

import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useTranslator } from "../../hooks/useTranslator";
import { Text } from "../common/Text";

const DOTS: Record<LinkStatus, string> = {
  upToDate: "bg-done",
  waiting: "bg-amber",
  revoking: "bg-amber",
  paused: "bg-faint",
  revoked: "bg-danger",
};

export function ShareStatus({ listId }: { listId: string }) {
  const { t } = useTranslator();
  const link = useLiveQuery(readListLink, listId);
  if (!link) return null;
  return (
    <View>
      <View className="flex-row items-center gap-1.5">
        <View className={`h-2 w-2 rounded-full ${DOTS[link.status]}`} />
        <Text size="detail" tone="muted" className="shrink">
          {t(`share.status.${link.status}`)}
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
