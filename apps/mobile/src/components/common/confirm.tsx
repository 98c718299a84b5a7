import { i18n } from "@packages/i18n/translate";

import { Button } from "./Button";
import { ButtonRow } from "./ButtonRow";
import { Sheet } from "./Sheet";
import { closeSheet, openSheet } from "./sheets";
import { Text } from "./Text";

export type Question = {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

/** Asks in a sheet. Dismissing it counts as no. */
export const confirm = ({
  title,
  body,
  confirmLabel,
  cancelLabel = i18n.t("common.cancel"),
  isDestructive = true,
}: Question) =>
  new Promise<boolean>((resolve) => {
    const answer = (isConfirmed: boolean) => () => {
      closeSheet();
      resolve(isConfirmed);
    };
    openSheet(
      <Sheet title={title}>
        <Text tone="muted">{body}</Text>
        <ButtonRow className="mt-2">
          <Button
            variant="secondary"
            label={cancelLabel}
            onPress={answer(false)}
            className="grow"
          />
          <Button
            variant={isDestructive ? "destructive" : "primary"}
            label={confirmLabel}
            onPress={answer(true)}
            className="grow"
          />
        </ButtonRow>
      </Sheet>,
      () => resolve(false),
    );
  });
