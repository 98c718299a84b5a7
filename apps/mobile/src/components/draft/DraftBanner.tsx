import { findNewestDraft } from "@packages/core/draft/keptDrafts";
import { shorten } from "@packages/domain/text/shorten";
import PencilLine from "lucide-react-native/icons/pencil-line";

import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useWording } from "../../hooks/useWording";
import { openScreen } from "../../navigation/routes";
import { Banner } from "../common/Banner";

/** A draft is offered and not opened, so that it can't take over a launch, or crash each one. */
export function DraftBanner() {
  const { t } = useWording();
  const draft = useLiveQuery(findNewestDraft);
  if (!draft) return null;

  const title = shorten(draft.title.trim());
  return (
    <Banner
      icon={PencilLine}
      message={t(title ? "draft.unsavedNamed" : "draft.unsaved", { title })}
      action={{
        label: t("draft.resume"),
        onPress: () => openScreen("ReviewCapture", draft.content),
      }}
      className="mt-2"
    />
  );
}
