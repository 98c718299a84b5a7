import type { RecordingObstacle } from "@packages/core/services/memo/startRecording";

import { useCore } from "../../hooks/useCore";
import { useTranslator } from "../../hooks/useTranslator";
import { attempt } from "../../state/failures";
import { closeAnd, closeSheet } from "../../state/sheets";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";

/** Why nothing could be recorded. */
export function ObstacleSheet({ obstacle }: { obstacle: RecordingObstacle }) {
  const { permissions } = useCore().ports;
  const { t } = useTranslator();
  const openSettings = closeAnd(() => attempt(permissions.openSettings));
  return (
    <Sheet title={t(`memo.obstacle.${obstacle}.title`)}>
      <Text tone="muted">{t(`memo.obstacle.${obstacle}.body`)}</Text>
      <ButtonRow className="mt-2">
        <Button
          variant="secondary"
          label={t("common.close")}
          onPress={closeSheet}
          className="grow"
        />
        {obstacle === "denied" && (
          <Button label={t("common.openSettings")} onPress={openSettings} className="grow" />
        )}
      </ButtonRow>
    </Sheet>
  );
}
