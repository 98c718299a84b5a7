import PencilLine from "lucide-react-native/icons/pencil-line";

import { useTranslator } from "../../hooks/useTranslator";
import { Banner } from "../common/Banner";
import { useUnsavedDraft } from "./useUnsavedDraft";

/** A draft is offered and not opened, so that it can't take over a launch, or crash each one. */
export function DraftBanner() {
  const { t } = useTranslator();
  const draft = useUnsavedDraft();
  if (!draft) return null;

  const { title, resume } = draft;
  return (
    <Banner
      icon={PencilLine}
      message={t(title ? "draft.unsavedNamed" : "draft.unsaved", { title })}
      action={{ label: t("draft.resume"), onPress: resume }}
      className="mt-2"
    />
  );
}
