import type { ProFeature } from "@packages/core/queries/pro/proGate";
import Lock from "lucide-react-native/icons/lock";

import { useTranslator } from "../../hooks/useTranslator";
import { openSheet } from "../../state/sheets";
import { Banner } from "../common/Banner";
import { ProSheet } from "./ProSheet";

/** Above what was made with Pro, once Pro is gone. */
export function ReadOnlyBanner({ feature }: { feature: ProFeature }) {
  const { t } = useTranslator();
  const action = {
    label: t("pro.unlock"),
    onPress: () => openSheet(<ProSheet feature={feature} />),
  };
  return <Banner icon={Lock} message={t("pro.readOnly")} action={action} />;
}
