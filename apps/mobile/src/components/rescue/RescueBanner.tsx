import { readFoundMedia } from "@packages/core/queries/rescue/foundMedia";
import { describeFound } from "@packages/i18n/describeFound";
import LifeBuoy from "lucide-react-native/icons/life-buoy";

import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useTranslator } from "../../hooks/useTranslator";
import { openScreen } from "../../navigation/routes";
import { Banner } from "../common/Banner";

export function RescueBanner() {
  const { t } = useTranslator();
  const found = useLiveQuery(readFoundMedia);
  if (!found?.count) return null;
  return (
    <Banner
      icon={LifeBuoy}
      message={t("rescue.banner", { found: describeFound(found, t) })}
      action={{ label: t("rescue.open"), onPress: () => openScreen("Rescue") }}
      className="mt-2"
    />
  );
}
