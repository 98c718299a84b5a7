import type { SyncKind } from "@packages/domain/sync/systemItem";

import type { EMPTY_SYSTEM_CALENDAR } from "../../test/fakeSystemCalendar";
import { itemOf } from "../../test/sync/calendarEntry";
import { Section, Toggle } from "../panel/controls";
import { devPhone } from "../phone/devPhone";
import { devSystemCalendar, useSystemCalendar } from "./devSystemCalendar";
import { EntryRow } from "./EntryRow";
import { NewEntry } from "./NewEntry";

const SHOWN = 12;

function Entries({ kind }: { kind: SyncKind }) {
  const { entries, system } = useSystemCalendar();
  const clock = { system, zone: devPhone.clock.timeZone() };
  const own = entries.filter((entry) => entry.isEvent === (kind === "calendar"));
  return (
    <>
      <NewEntry kind={kind} />
      {own.slice(-SHOWN).map((entry) => (
        <EntryRow key={`${entry.id} ${entry.occurrence}`} item={itemOf(entry, clock)} />
      ))}
      <p>{own.length} in all</p>
    </>
  );
}

function switchTo(patch: Partial<typeof EMPTY_SYSTEM_CALENDAR>): void {
  useSystemCalendar.setState(patch);
  devSystemCalendar.set(patch);
}

export function SyncControls() {
  const { readsFail, readsAreEmpty } = useSystemCalendar();
  return (
    <>
      <Section title="System calendar">
        <Toggle
          label="Reads fail (reminders too)"
          isOn={readsFail}
          onChange={(isOn) => switchTo({ readsFail: isOn })}
        />
        <Toggle
          label="Reads are empty (reminders too)"
          isOn={readsAreEmpty}
          onChange={(isOn) => switchTo({ readsAreEmpty: isOn })}
        />
        <Entries kind="calendar" />
      </Section>
      <Section title="System reminders">
        <Entries kind="reminders" />
      </Section>
    </>
  );
}
