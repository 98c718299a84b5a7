import type { TaskDetail } from "@packages/core/queries/task/taskDetailQuery";
import MapPin from "lucide-react-native/icons/map-pin";
import MapPinOff from "lucide-react-native/icons/map-pin-off";

import { useTranslator } from "../../hooks/useTranslator";
import { openSheet } from "../../state/sheets";
import { Row } from "../common/Row";
import { ProBadge } from "../pro/ProBadge";
import { usePro } from "../pro/usePro";
import { PlaceSheet } from "./PlaceSheet";
import { PlaceWarning } from "./PlaceWarning";
import { usePlace } from "./usePlace";

export function PlaceRow({ task }: { task: TaskDetail }) {
  const { t } = useTranslator();
  const { isPro, withPro } = usePro();
  const { place, hindrance, isResting } = usePlace(task);
  const open = () => openSheet(<PlaceSheet taskId={task.id} saved={place ?? undefined} />);
  const isOpen = task.status === "open";

  if (!place && !isOpen) return null;
  if (!place)
    return (
      <Row
        icon={MapPin}
        label={t("place.title")}
        value={isPro && place === null ? t("place.none") : undefined}
        onPress={() => withPro("places", open)}
      >
        <ProBadge />
      </Row>
    );
  return (
    <>
      <Row
        icon={hindrance ? MapPinOff : MapPin}
        label={t("place.title")}
        value={t(`place.summary.${place.on}`, { label: place.label })}
        detail={isResting ? t("place.resting") : undefined}
        onPress={isOpen ? open : undefined}
      />
      {hindrance && <PlaceWarning hindrance={hindrance} />}
    </>
  );
}
