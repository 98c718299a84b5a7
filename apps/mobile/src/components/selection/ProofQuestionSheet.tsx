import Camera from "lucide-react-native/icons/camera";
import Check from "lucide-react-native/icons/check";

import { useTranslator } from "../../hooks/useTranslator";
import { closeAnd, closeSheet } from "../../state/sheets";
import { Button } from "../common/Button";
import { Row, Rows } from "../common/Row";
import { Sheet } from "../common/Sheet";

type Props = { count: number; onSkipPhotos(): void; onLeaveOpen?(): void };

export function ProofQuestionSheet({ count, onSkipPhotos, onLeaveOpen }: Props) {
  const { t } = useTranslator();
  return (
    <Sheet title={t("selection.proofTitle", { count })} subtitle={t("selection.proofHint")}>
      <Rows>
        {onLeaveOpen && (
          <Row
            icon={Camera}
            label={t("selection.leaveOpen", { count })}
            onPress={closeAnd(onLeaveOpen)}
          />
        )}
        <Row icon={Check} label={t("selection.skipPhotos")} onPress={closeAnd(onSkipPhotos)} />
      </Rows>
      <Button variant="secondary" label={t("common.cancel")} onPress={closeSheet} />
    </Sheet>
  );
}
