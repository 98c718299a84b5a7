import type { SyncChoice } from "@packages/domain/sync/syncChoice";
import { DAYS_AHEAD } from "@packages/domain/sync/syncWindow";
import type { SyncKind } from "@packages/domain/sync/systemItem";
import { momentAt } from "@packages/domain/time/timeZone";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import { Banner } from "../../components/common/Banner";
import { Icon } from "../../components/common/Icon";
import { Row, RowCard } from "../../components/common/Row";
import { SwitchRow } from "../../components/common/SwitchRow";
import { ProBadge } from "../../components/pro/ProBadge";
import { SYNC_ICONS } from "../../components/sync/syncIcons";
import { useAnswer } from "../../hooks/useAnswer";
import { useCore } from "../../hooks/useCore";
import { useNow } from "../../hooks/useNow";
import { useTranslator } from "../../hooks/useTranslator";
import { SyncOffers } from "./SyncOffers";
import { useSyncCard } from "./useSyncCard";

type ChosenProps = { kind: SyncKind; choice: SyncChoice; onPress(): void };

function ChosenRows({ kind, choice: { readIds, writeId }, onPress }: ChosenProps) {
  const { t } = useTranslator();
  const collections = useAnswer(useCore().ports.systemCalendar[kind].collections).value;
  const namesOf = (ids: (string | null)[]) =>
    collections &&
    (collections.flatMap(({ id, name }) => (ids.includes(id) ? name : [])).join(", ") ||
      t(`sync.${kind}.noneChosen`));
  const row = (label: string, ids: (string | null)[]) => (
    <Row key={label} label={label} value={namesOf(ids)} onPress={onPress}>
      <Icon as={ChevronRight} tone="muted" />
    </Row>
  );
  return kind === "calendar"
    ? [row(t("sync.readFrom"), readIds), row(t("sync.writeTo"), [writeId])]
    : row(t("sync.list"), readIds);
}

export function SyncCard({ kind }: { kind: SyncKind }) {
  const { t, formats } = useTranslator();
  const now = useNow();
  const card = useSyncCard(kind);
  if (!card) return null;
  const { choice, syncedAt, problem, notice, choose, switchTo } = card;
  const last = syncedAt && formats.due(momentAt(syncedAt, now.zone), now.date, "short");

  return (
    <>
      <RowCard>
        <SwitchRow
          icon={SYNC_ICONS[kind]}
          label={t(`sync.${kind}.name`)}
          detail={t(`sync.${kind}.about`, { days: DAYS_AHEAD })}
          isOn={choice.isOn}
          onChange={switchTo}
        >
          <ProBadge />
        </SwitchRow>
        {choice.isOn && (
          <>
            <ChosenRows key={problem} kind={kind} choice={choice} onPress={choose} />
            <Row label={t("sync.last")} value={last || t("sync.notYet")} />
          </>
        )}
      </RowCard>
      {notice && <Banner icon={TriangleAlert} {...notice} />}
      {choice.isOn && !notice && <SyncOffers kind={kind} writeId={choice.writeId} />}
    </>
  );
}
