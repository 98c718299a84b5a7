import type { Attachment } from "@packages/core/rows/attachment/attachmentTables";
import PencilLine from "lucide-react-native/icons/pencil-line";

import { useTranslator } from "../../hooks/useTranslator";
import { openScreen } from "../../navigation/routes";
import { Chip } from "../common/Chip";

export function MarkupButton({ photo }: { photo: Attachment }) {
  const { t } = useTranslator();
  return (
    <Chip
      icon={PencilLine}
      label={t("markup.open")}
      onPress={() => openScreen("Markup", { attachmentId: photo.id })}
    />
  );
}
