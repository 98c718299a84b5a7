import type { SyncKind } from "@packages/domain/sync/systemItem";
import Info from "lucide-react-native/icons/info";

import { Banner } from "../../components/common/Banner";
import { useAnswer } from "../../hooks/useAnswer";
import { useCore } from "../../hooks/useCore";
import { useSyncOffers } from "./useSyncOffers";

export function SyncOffers({ kind, writeId }: { kind: SyncKind; writeId: string | null }) {
  const collections = useAnswer(useCore().ports.systemCalendar[kind].collections).value;
  const offers = useSyncOffers(kind, collections?.find(({ id }) => id === writeId)?.name);
  return (
    collections && offers.map((offer) => <Banner key={offer.message} icon={Info} {...offer} />)
  );
}
