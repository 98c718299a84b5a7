import { momentAt } from "@packages/domain/time/timeZone";

import { Action, Actions, Section, Toggle } from "../panel/controls";
import { devClock, useClockState } from "../phone/devClock";
import { devPhone } from "../phone/devPhone";
import { devNotifier, useNotifierState } from "./devNotifier";
import { Notification } from "./Notification";

function allowExactAlarms(isAllowed: boolean): void {
  devNotifier.setPunctual(isAllowed);
  devPhone.lifecycle.setForeground(true);
}

export function ReminderControls() {
  const { pending, delivered, badge, isPunctual } = useNotifierState();
  const { zone } = useClockState();
  const [next] = pending;
  return (
    <Section title="Notifications">
      <Toggle label="Exact alarms allowed" isOn={isPunctual} onChange={allowExactAlarms} />
      {delivered.slice(-3).map((each) => (
        <Notification
          key={each.id}
          notification={each}
          onClose={() => devNotifier.dismiss(each.id)}
        />
      ))}
      <p>
        {pending.length} of 64 pending, {delivered.length} delivered, badge {badge}
      </p>
      {next && (
        <Actions>
          <Action label="Skip to the next notification" run={() => devClock.set(next.at)} />
        </Actions>
      )}
      {/* biome-ignore lint/a11y/noNoninteractiveTabindex: a keyboard has to scroll it */}
      <ol tabIndex={0} className="pending-notifications" aria-label="Pending notifications">
        {pending.map(({ id, at, body }) => {
          const { date, time } = momentAt(at, zone);
          return (
            <li key={id}>
              <time>{`${date} ${time}`}</time> {body.title}
            </li>
          );
        })}
      </ol>
    </Section>
  );
}
