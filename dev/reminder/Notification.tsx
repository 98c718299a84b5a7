import { momentAt } from "@packages/domain/time/timeZone";
import type { LocalNotification } from "@packages/platform/notifier";

import { devClock } from "../phone/devClock";
import { devNotifier, useNotifierState } from "./devNotifier";

type Props = { notification: LocalNotification; onClose(): void };

export function Notification({ notification, onClose }: Props) {
  const { labels } = useNotifierState();
  const { title, text, target } = notification.body;
  return (
    <article className="notification">
      <button type="button" onClick={() => devNotifier.respond(notification, "open")}>
        <small>Shuttertick · {momentAt(notification.at, devClock.timeZone()).time}</small>
        <strong>{title}</strong>
        {text}
      </button>
      <div>
        {target &&
          (["done", "snooze"] as const).map((action) => (
            <button
              key={action}
              type="button"
              onClick={() => devNotifier.respond(notification, action)}
            >
              {labels?.[action]}
            </button>
          ))}
        <button type="button" onClick={onClose}>
          Swipe away
        </button>
      </div>
    </article>
  );
}
