import type { Attachment } from "@packages/core/rows/attachment/attachmentTables";
import Camera from "lucide-react-native/icons/camera";
import ImageMinus from "lucide-react-native/icons/image-minus";

import { useTranslator } from "../../hooks/useTranslator";
import { closeAnd } from "../../state/sheets";
import { Row, Rows } from "../common/Row";
import { Sheet } from "../common/Sheet";
import { useRemoveAttachment } from "../task/useRemoveAttachment";

export function ProofMenuSheet({ proof, onReplace }: { proof: Attachment; onReplace?(): void }) {
  const removeWithUndo = useRemoveAttachment();
  const { t } = useTranslator();

  const remove = closeAnd(() => removeWithUndo(proof, t("proof.removed")));

  return (
    <Sheet title={t("proof.photo")}>
      <Rows>
        {onReplace && <Row icon={Camera} label={t("proof.replace")} onPress={onReplace} />}
        <Row icon={ImageMinus} label={t("proof.remove")} isDestructive onPress={remove} />
      </Rows>
    </Sheet>
  );
}
