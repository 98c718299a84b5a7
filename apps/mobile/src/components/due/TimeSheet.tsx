import { useState } from "react";

import type { WallTime } from "@packages/domain/time/wallTime";

import { useTranslator } from "../../hooks/useTranslator";
import { closeAnd } from "../../state/sheets";
import { Sheet } from "../common/Sheet";
import { SheetButtons } from "../common/SheetButtons";
import { TimeGrid } from "./TimeGrid";

type Props = { title?: string; value: WallTime; onPick(time: WallTime): void };

export function TimeSheet({ title, value, onPick }: Props) {
  const { t } = useTranslator();
  const [time, setTime] = useState(value);
  const pick = closeAnd(() => onPick(time));
  return (
    <Sheet title={title ?? t("due.time")}>
      <TimeGrid value={time} onChange={setTime} />
      <SheetButtons label={t("due.setTime")} onPress={pick} />
    </Sheet>
  );
}
