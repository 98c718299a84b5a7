import { findAttachment } from "@packages/core/rows/attachment/attachmentRows";
import type { Attachment } from "@packages/core/rows/attachment/attachmentTables";
import ImageOff from "lucide-react-native/icons/image-off";

import { EmptyState } from "../../components/common/EmptyState";
import { NightScreen } from "../../components/common/NightScreen";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useMediaUri } from "../../hooks/useMediaUri";
import { useTranslator } from "../../hooks/useTranslator";
import type { ScreenProps } from "../../navigation/routes";
import { MarkupEditor } from "./MarkupEditor";

function NoPhoto({ isLoading }: { isLoading: boolean }) {
  const { t } = useTranslator();
  return (
    <NightScreen>
      {!isLoading && (
        <EmptyState
          icon={ImageOff}
          title={t("common.photoMissing")}
          body={t("markup.missingBody")}
        />
      )}
    </NightScreen>
  );
}

function AttachmentMarkup({
  attachment: { id, filePath, width, height, markupJson },
}: {
  attachment: Attachment;
}) {
  const { uri } = useMediaUri(filePath);
  if (!uri || !width || !height) return <NoPhoto isLoading={uri === undefined} />;
  return <MarkupEditor attachmentId={id} photo={{ uri, width, height }} markupJson={markupJson} />;
}

export function MarkupScreen({ route }: ScreenProps<"Markup">) {
  const attachment = useLiveQuery(findAttachment, route.params.attachmentId);
  return attachment ? (
    <AttachmentMarkup attachment={attachment} />
  ) : (
    <NoPhoto isLoading={attachment === undefined} />
  );
}
