import { ActivityIndicator } from "react-native";

import { useTranslator } from "../../hooks/useTranslator";
import { type ColorToken, useColors } from "../../theme/Theme";

export function Spinner({ tone = "accent" }: { tone?: ColorToken }) {
  const { t } = useTranslator();
  return <ActivityIndicator aria-label={t("common.loading")} color={useColors()[tone]} />;
}
