import { findNewestDraft, findNewestDraftTitle } from "@packages/core/rows/draft/keptDrafts";
import { shorten } from "@packages/domain/text/shorten";
import PencilLine from "lucide-react-native/icons/pencil-line";

import { useCore } from "../../hooks/useCore";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useTranslator } from "../../hooks/useTranslator";
import { attempt } from "../../state/failures";
import { Banner } from "../common/Banner";
import { reviewDrafts } from "./draftQueue";

/** A draft is offered and not opened, so that it can't take over a launch, or crash each one. */
export function DraftBanner() {
  const { store } = useCore();
  const { t } = useTranslator();
  const draft = useLiveQuery(findNewestDraftTitle);
  if (!draft) return null;

  async function resume() {
    // For a moment the banner still shows a draft that has just been saved or discarded.
    const next = await store.read(findNewestDraft);
    if (next) reviewDrafts([next.content]);
  }

  const title = shorten(draft.title.trim());
  return (
    <Banner
      icon={PencilLine}
      message={t(title ? "draft.unsavedNamed" : "draft.unsaved", { title })}
      action={{
        label: t("draft.resume"),
        onPress: () => attempt(resume),
      }}
      className="mt-2"
    />
  );
}
