import { removeAttachment } from "@packages/core/commands/attachment/attachmentCommands";
import type { Attachment } from "@packages/core/rows/attachment/attachmentTables";
import Camera from "lucide-react-native/icons/camera";
import ImageMinus from "lucide-react-native/icons/image-minus";

import { useCore } from "../../hooks/useCore";
import { useTranslator } from "../../hooks/useTranslator";
import { attempt } from "../../state/failures";
import { closeSheet } from "../../state/sheets";
import { Row, Rows } from "../common/Row";
import { Sheet } from "../common/Sheet";
import { offerAttachmentBack } from "../task/offerAttachmentBack";

export function ProofMenuSheet({ proof, onReplace }: { proof: Attachment; onReplace?(): void }) {
  const core = useCore();
  const { t } = useTranslator();

  async function remove() {
    closeSheet();
    await core.store.write((tx) => removeAttachment(tx, proof.id));
    offerAttachmentBack(core, proof, t("proof.removed"));
  }

  return (
    <Sheet title={t("proof.photo")}>
      <Rows>
        {onReplace && <Row icon={Camera} label={t("proof.replace")} onPress={onReplace} />}
        <Row
          icon={ImageMinus}
          label={t("proof.remove")}
          isDestructive
          onPress={() => attempt(remove)}
        />
      </Rows>
    </Sheet>
  );
}
