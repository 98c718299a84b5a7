import { ActivityIndicator } from "react-native";

import { useWording } from "../../hooks/useWording";
import { type ColorToken, useColors } from "../../theme/Theme";

export function Spinner({ tone = "accent" }: { tone?: ColorToken }) {
  const { t } = useWording();
  return <ActivityIndicator aria-label={t("common.loading")} color={useColors()[tone]} />;
}
