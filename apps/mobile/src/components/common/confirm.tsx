import { i18n } from "@packages/i18n/translate";

import { closeAnd, openSheet } from "../../state/sheets";
import { Sheet } from "./Sheet";
import { SheetButtons } from "./SheetButtons";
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
    const answer = (isConfirmed: boolean) => closeAnd(() => resolve(isConfirmed));
    openSheet(
      <Sheet title={title}>
        <Text tone="muted">{body}</Text>
        <SheetButtons
          variant={isDestructive ? "destructive" : "primary"}
          label={confirmLabel}
          onPress={answer(true)}
          cancel={{ label: cancelLabel, onPress: answer(false) }}
        />
      </Sheet>,
      () => resolve(false),
    );
  });
