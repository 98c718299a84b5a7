import { withSyncMark } from "@packages/domain/sync/syncMark";
import { dueIn } from "@packages/domain/sync/syncValues";
import type { SystemItem } from "@packages/domain/sync/systemItem";

import type { EntryEdit } from "../../test/sync/calendarEntry";
import { Action, Actions } from "../panel/controls";
import { devPhone } from "../phone/devPhone";
import { devSystemCalendar } from "./devSystemCalendar";

type FieldProps = { label: string; type?: string; value: string; save(value: string): void };

const Field = ({ label, type, value, save }: FieldProps) => (
  <input
    key={value}
    type={type}
    aria-label={label}
    placeholder={label}
    size={12}
    style={{ flexGrow: 1 }}
    defaultValue={value}
    onBlur={({ target }) => target.value !== value && save(target.value)}
    onKeyDown={(event) => event.key === "Enter" && event.currentTarget.blur()}
  />
);

export function EntryRow({ item }: { item: SystemItem }) {
  const { id, occurrence, values } = item;
  const due = dueIn(values.due, devPhone.clock.timeZone());
  const isEvent = item.minutes !== null;
  const edit = (change: EntryEdit) => devSystemCalendar.edit(id, change, occurrence);

  function move(date = "", time = "") {
    if (date || !isEvent) edit({ due: date ? { date, time: time || null } : null });
  }

  return (
    <fieldset aria-label={`${isEvent ? "Event" : "Reminder"} ${values.title}`}>
      <p>
        {item.collectionId}
        {item.seriesId && ", repeats"}
        {item.alertsAt.length > 0 && ", with an alarm"}
      </p>
      <Actions>
        <Field label="Title" value={values.title} save={(title) => edit({ title })} />
        <Field
          label="Notes"
          value={values.notes}
          save={(notes) => edit({ notes: withSyncMark(notes, item.mark) })}
        />
        <Field
          label="Day"
          type="date"
          value={due?.date ?? ""}
          save={(date) => move(date, due?.time ?? "")}
        />
        <Field
          label="At"
          type="time"
          value={due?.time ?? ""}
          save={(time) => move(due?.date, time)}
        />
        {!isEvent && (
          <Action
            label={values.isDone ? "Untick" : "Tick"}
            run={() => edit({ isDone: !values.isDone })}
          />
        )}
        <Action label="Delete" run={() => devSystemCalendar.remove(id, occurrence)} />
      </Actions>
    </fieldset>
  );
}
