import { useEffect, useState } from "react";

import Scissors from "lucide-react-native/icons/scissors";

import { Button } from "../../components/common/Button";
import { ProBadge } from "../../components/pro/ProBadge";
import { usePro } from "../../components/pro/usePro";
import { useTranslator } from "../../hooks/useTranslator";
import { openScreen } from "../../navigation/routes";
import type { DraftState } from "./useDraft";

export function SplitDraftButton({ state }: { state: DraftState }) {
  const { t } = useTranslator();
  const { withPro } = usePro();
  const [isWanted, setIsWanted] = useState(false);
  const { status, photo } = state.reading;
  const { ocrText, ocrLines } = state.photoText;
  const { draft } = state;
  const awaitsLines = state.isTextEdited && status === "reading";

  // A quick tap comes before the photo is stored, or before the lines that an edit belongs to.
  useEffect(() => {
    if (!isWanted || !photo || awaitsLines) return;
    setIsWanted(false);
    openScreen("Split", { photo: { ...photo, ocrText, ocrLines }, base: draft });
  }, [isWanted, photo, awaitsLines, ocrText, ocrLines, draft]);

  if (status === "noPhoto" || status === "notStored") return null;
  return (
    <Button
      variant="secondary"
      icon={Scissors}
      label={t("split.title")}
      isBusy={isWanted}
      onPress={() => withPro("split", () => setIsWanted(true))}
      className="grow"
    >
      <ProBadge />
    </Button>
  );
}
