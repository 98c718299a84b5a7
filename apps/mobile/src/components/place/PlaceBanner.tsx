import { type PlacesState, readPlacesState } from "@packages/core/queries/place/placeQueries";
import { ACTIVE_PLACES_MAX } from "@packages/domain/place/activePlaces";
import Hourglass from "lucide-react-native/icons/hourglass";
import MapPinOff from "lucide-react-native/icons/map-pin-off";

import { useLiveQuery } from "../../hooks/useLiveQuery";
import { usePermission } from "../../hooks/usePermission";
import { useTranslator } from "../../hooks/useTranslator";
import { openScreen } from "../../navigation/routes";
import { Banner } from "../common/Banner";
import { useActivation } from "./useActivation";

function Notice({ count, isRefused, firstWaiting }: PlacesState) {
  const { t } = useTranslator();
  const { state } = usePermission("location");
  const activate = useActivation();
  if (!state) return null;

  const isAllowed = state === "granted";
  const allow = {
    label: t("place.allowLocation"),
    onPress: () => activate({ orOpenSettings: true }),
  };
  if (!isAllowed || isRefused)
    return (
      <Banner
        icon={MapPinOff}
        message={t(isAllowed ? "place.stopped.switchedOff" : "place.stopped.permission")}
        action={isAllowed ? undefined : allow}
        className="mt-2"
      />
    );
  if (!firstWaiting) return null;
  const { taskId, title } = firstWaiting;
  const max = ACTIVE_PLACES_MAX;
  return (
    <Banner
      icon={Hourglass}
      message={t("place.stopped.waiting", { count: count - max, max, title })}
      action={{ label: t("place.openTask"), onPress: () => openScreen("TaskDetail", { taskId }) }}
      className="mt-2"
    />
  );
}

/** For Today: says so when places can't remind. */
export function PlaceBanner() {
  const places = useLiveQuery(readPlacesState);
  return places?.count ? <Notice {...places} /> : null;
}
