import Target from "lucide-react-native/icons/target";

import { useTranslator } from "../../hooks/useTranslator";
import { openScreen } from "../../navigation/routes";
import { IconButton } from "../common/IconButton";
import { usePro } from "../pro/usePro";

export function FocusButton() {
  const { t } = useTranslator();
  const { withPro } = usePro();
  return (
    <IconButton
      icon={Target}
      label={t("focus.title")}
      onPress={() => withPro("focus", () => openScreen("Focus"))}
    />
  );
}
