import { ACTIVE_PLACES_MAX } from "@packages/domain/place/activePlaces";
import Hourglass from "lucide-react-native/icons/hourglass";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import { useTranslator } from "../../hooks/useTranslator";
import { Banner } from "../common/Banner";
import { useActivation } from "./useActivation";
import type { Hindrance } from "./usePlace";

export function PlaceWarning({ hindrance }: { hindrance: Hindrance }) {
  const { t } = useTranslator();
  const activate = useActivation();
  const allow = { label: t("place.allow"), onPress: () => activate({ orOpenSettings: true }) };
  return (
    <Banner
      icon={hindrance === "waiting" ? Hourglass : TriangleAlert}
      message={t(`place.hindrances.${hindrance}`, { max: ACTIVE_PLACES_MAX })}
      action={hindrance === "permission" || hindrance === "notifications" ? allow : undefined}
      className="mb-3"
    />
  );
}
