import { useEffect, useState } from "react";

import { currentMoment } from "@packages/core/store/store";
import { dueFromText, dueToText } from "@packages/domain/due/due";
import { instantOf } from "@packages/domain/time/timeZone";
import { DAY_MS, MINUTE_MS } from "@packages/domain/time/wallTime";

import { Action, Actions, Choice, Section, Toggle } from "../panel/controls";
import { devClock, setClockStopped, useClockState } from "./devClock";

const STEPS = {
  "+5 s": 5000,
  "+5 min": 5 * MINUTE_MS,
  "+1 hour": 60 * MINUTE_MS,
  "+1 day": DAY_MS,
  "+1 week": 7 * DAY_MS,
};
const ZONES = [
  "Europe/Berlin",
  "Europe/London",
  "America/New_York",
  "America/Los_Angeles",
  "Asia/Kolkata",
  "Pacific/Auckland",
];

const readWallTime = () => dueToText(currentMoment(devClock));

export function ClockControls() {
  const { zone, stoppedAt } = useClockState();
  const [, redraw] = useState(readWallTime);
  useEffect(() => {
    const timer = setInterval(() => redraw(readWallTime), 1000);
    return () => clearInterval(timer);
  }, []);

  function setWallTime(text: string) {
    const { date, time } = dueFromText(text);
    // A year that is being typed passes through 0002 and 0020.
    if (time && /^2\d{3}-/.test(date)) devClock.set(instantOf({ date, time }, zone));
  }

  return (
    <Section title="Clock">
      <label>
        Date and time
        <input
          type="datetime-local"
          value={readWallTime()}
          onChange={(event) => setWallTime(event.target.value)}
        />
      </label>
      <Actions>
        {Object.entries(STEPS).map(([label, step]) => (
          <Action key={label} label={label} run={() => devClock.advance(step)} />
        ))}
        <Action label="Real time" run={() => devClock.set(Date.now())} />
      </Actions>
      <Toggle label="Stop the clock" isOn={stoppedAt !== null} onChange={setClockStopped} />
      <Choice
        label="Time zone"
        value={zone}
        options={[...new Set([zone, ...ZONES])]}
        onChange={devClock.setZone}
      />
    </Section>
  );
}
