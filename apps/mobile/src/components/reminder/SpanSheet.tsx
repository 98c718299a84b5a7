import { useState } from "react";

import { describeFailure } from "@packages/core/lib/refusal";
import {
  SPAN_UNITS,
  type SpanUnit,
  UNIT_MINUTES,
  spanSchema,
} from "@packages/domain/reminder/reminderSet";

import { useTranslator } from "../../hooks/useTranslator";
import { closeAnd } from "../../state/sheets";
import { CountField, readCount } from "../common/CountField";
import { Segments } from "../common/Segments";
import { Sheet } from "../common/Sheet";
import { SheetButtons } from "../common/SheetButtons";

type Props = { kind: "customOffset" | "customNag"; onPick(minutes: number): void };

export function SpanSheet({ kind, onPick }: Props) {
  const { t } = useTranslator();
  const [text, setText] = useState("2");
  const [unit, setUnit] = useState<SpanUnit>("hour");
  const minutes = readCount(text) * UNIT_MINUTES[unit];
  const { error } = spanSchema.safeParse(minutes);
  const pick = closeAnd(() => onPick(minutes));

  return (
    <Sheet title={t(`reminder.${kind}`)} subtitle={t(`reminder.${kind}Hint`)}>
      <CountField
        label={t("reminder.amount")}
        text={text}
        error={error && describeFailure(error, t)}
        onChange={setText}
      />
      <Segments
        label={t("reminder.unit.label")}
        options={SPAN_UNITS}
        value={unit}
        describe={(each) => t(`reminder.unit.${each}`)}
        onChange={setUnit}
      />
      <SheetButtons label={t("reminder.use")} disabled={Boolean(error)} onPress={pick} />
    </Sheet>
  );
}
