import { useState } from "react";

import {
  DAY_MINUTES,
  PRESET_NAGS,
  PRESET_OFFSETS,
  type ReminderSet,
  reminderSetSchema,
} from "@packages/domain/reminder/reminderSet";

import { attempt } from "../../state/failures";

const merged = (presets: number[], chosen: number[]) =>
  [...new Set([...presets, ...chosen])].sort((a, b) => a - b);

/** Each tap is saved at once. `save` gives false when that failed, and the tap is taken back. */
export function useReminderEditor(
  initial: ReminderSet,
  isAllDay: boolean,
  save: (next: ReminderSet) => unknown,
) {
  const [set, setSet] = useState(initial);
  const { offsets, nagEveryMinutes } = set;
  const presets = PRESET_OFFSETS.filter(
    (offset) => !isAllDay || offset % DAY_MINUTES === 0 || initial.offsets.includes(offset),
  );

  const change = (patch: Partial<ReminderSet>) =>
    attempt(async () => {
      const next = reminderSetSchema.parse({ ...set, ...patch });
      setSet(next);
      if ((await save(next)) === false) setSet(set);
    });
  const addOffset = (offset: number) => change({ offsets: [...offsets, offset] });
  const removeOffset = (offset: number) =>
    change({
      offsets: offsets.filter((each) => each !== offset),
      nagEveryMinutes: offset === 0 ? null : nagEveryMinutes,
    });

  return {
    set,
    offsetChoices: merged(presets, offsets),
    nagChoices: merged(PRESET_NAGS, nagEveryMinutes ? [nagEveryMinutes] : []),
    addOffset,
    toggleOffset: (offset: number) => (offsets.includes(offset) ? removeOffset : addOffset)(offset),
    setNag: (minutes: number | null) => change({ nagEveryMinutes: minutes }),
  };
}
