import { readDeletionQuestion } from "@packages/core/queries/sync/deletionQuestions";
import Trash from "lucide-react-native/icons/trash";

import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useTranslator } from "../../hooks/useTranslator";
import { openSheet } from "../../state/sheets";
import { Banner } from "../common/Banner";
import { DeletionSheet } from "./DeletionSheet";

export function QuestionBanner({ className }: { className?: string }) {
  const { t } = useTranslator();
  const question = useLiveQuery(readDeletionQuestion);
  if (!question) return null;
  return (
    <Banner
      icon={Trash}
      message={t("sync.waiting")}
      action={{
        label: t("sync.answer"),
        onPress: () => openSheet(<DeletionSheet question={question} />),
      }}
      className={className}
    />
  );
}
