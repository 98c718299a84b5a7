import Share from "lucide-react-native/icons/share";

import { useTranslator } from "../../hooks/useTranslator";
import { openSheet } from "../../state/sheets";
import { IconButton } from "../common/IconButton";
import { ShareLinkSheet } from "./ShareLinkSheet";

export function ShareListButton({ listId }: { listId: string }) {
  const { t } = useTranslator();
  return (
    <IconButton
      icon={Share}
      label={t("share.shareList")}
      onPress={() => openSheet(<ShareLinkSheet listId={listId} />)}
    />
  );
}
