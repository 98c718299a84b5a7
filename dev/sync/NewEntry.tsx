import { useState } from "react";

import { currentMoment } from "@packages/core/store/store";
import type { SyncKind } from "@packages/domain/sync/systemItem";
import { addDays } from "@packages/domain/time/wallTime";

import { COLLECTIONS } from "../../test/fakeSystemCalendar";
import { Action, Actions, Choice } from "../panel/controls";
import { devPhone } from "../phone/devPhone";
import { devSystemCalendar } from "./devSystemCalendar";

const inDays = (days: number) => addDays(currentMoment(devPhone.clock).date, days);

export function NewEntry({ kind }: { kind: SyncKind }) {
  const ids = COLLECTIONS[kind].map(({ id }) => id);
  const [form, setForm] = useState({ into: ids[0] ?? "", title: "", date: "", time: "" });
  const { into, title } = form;
  const time = form.time || null;
  const due = { date: form.date || inDays(1), time };

  const input = (name: "title" | "date" | "time", label: string, type?: string) => (
    <label>
      <span>{label}</span>
      <input
        type={type}
        value={form[name]}
        onChange={({ target }) => setForm({ ...form, [name]: target.value })}
      />
    </label>
  );

  function addWeekly() {
    const id = crypto.randomUUID();
    const dates = [0, 7, 14, 21].map((days) => addDays(due.date, days));
    devSystemCalendar.addAll(
      into,
      dates.map((date) => ({ id, title, occurrence: date, due: { date, time } })),
    );
  }

  const addThousand = () =>
    devSystemCalendar.addAll(
      into,
      Array.from({ length: 1000 }, (_, index) => ({
        title: `Meeting ${index + 1}`,
        due: { date: inDays(Math.floor(index / 17)), time: `${10 + (index % 9)}:00` },
      })),
    );

  const dictate = () =>
    devSystemCalendar.add(into, { title, due: form.date || time ? due : null, hasAlarm: true });

  return (
    <>
      <Choice
        label="Add to"
        value={into}
        options={ids}
        onChange={(id) => setForm({ ...form, into: id })}
      />
      {input("title", "New title")}
      {input("date", "New day (or tomorrow)", "date")}
      {input("time", "New time", "time")}
      {kind === "reminders" ? (
        <Actions>
          <Action label="Dictate a reminder" run={dictate} />
        </Actions>
      ) : (
        <Actions>
          <Action label="Add event" run={() => devSystemCalendar.add(into, { title, due })} />
          <Action
            label="Add with invitees"
            run={() => devSystemCalendar.add(into, { title, due, hasInvitees: true })}
          />
          <Action label="Add weekly" run={addWeekly} />
          <Action label="Add 1,000 events" run={addThousand} />
        </Actions>
      )}
    </>
  );
}
