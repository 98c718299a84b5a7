import "./notifications.css";

import { useEffect, useState } from "react";

import { devClock } from "../phone/devClock";
import { devNotifier, useNotifierState } from "./devNotifier";
import { Notification } from "./Notification";

const SHOWN_MS = 8000;

/** The newest notification drops in over the app for a moment. The control panel keeps the rest. */
export function NotificationBanners() {
  const { delivered } = useNotifierState();
  const newest = devNotifier.fired.at(-1);
  const [hidden, setHidden] = useState(newest);

  useEffect(() => devClock.after(SHOWN_MS, () => setHidden(newest)), [newest]);

  if (!newest || newest === hidden || !delivered.includes(newest)) return null;
  return (
    <section className="notification-banner" aria-label="Notification">
      <Notification notification={newest} onClose={() => setHidden(newest)} />
    </section>
  );
}
