import { useEffect, useState } from "react";

import type { TaskDraft } from "@packages/domain/task/taskSchema";
import Scissors from "lucide-react-native/icons/scissors";

import { useWording } from "../../hooks/useWording";
import { openScreen } from "../../navigation/routes";
import { Button } from "../common/Button";
import type { Reading } from "../draft/usePhotoReading";
import { ProBadge } from "../pro/ProBadge";
import { usePro } from "../pro/usePro";

export function SplitDraftButton({ draft, reading }: { draft: TaskDraft; reading: Reading }) {
  const { t } = useWording();
  const { withPro } = usePro();
  const [isWanted, setIsWanted] = useState(false);
  const { status, photo, lines } = reading;
  const { listId, notes, reminders } = draft;

  // A quick tap comes before the photo is stored.
  useEffect(() => {
    if (!isWanted || !photo) return;
    setIsWanted(false);
    openScreen("Split", {
      photo: { ...photo, ocrLines: lines },
      base: { listId, notes, reminders },
    });
  }, [isWanted, photo, lines, listId, notes, reminders]);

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
