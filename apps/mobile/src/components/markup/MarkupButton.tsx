import type { Attachment } from "@packages/core/attachment/attachmentTables";
import PencilLine from "lucide-react-native/icons/pencil-line";

import { useWording } from "../../hooks/useWording";
import { openScreen } from "../../navigation/routes";
import { Chip } from "../common/Chip";

export function MarkupButton({ photo }: { photo: Attachment }) {
  const { t } = useWording();
  return (
    <Chip
      icon={PencilLine}
      label={t("markup.open")}
      onPress={() => openScreen("Markup", { attachmentId: photo.id })}
    />
  );
}
