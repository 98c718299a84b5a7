import Share from "lucide-react-native/icons/share";

import { useWording } from "../../hooks/useWording";
import { IconButton } from "../common/IconButton";
import { openSheet } from "../common/sheets";
import { ShareLinkSheet } from "./ShareLinkSheet";

export function ShareListButton({ listId }: { listId: string }) {
  const { t } = useWording();
  return (
    <IconButton
      icon={Share}
      label={t("share.shareList")}
      onPress={() => openSheet(<ShareLinkSheet listId={listId} />)}
    />
  );
}
