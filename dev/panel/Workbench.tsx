import "./workbench.css";

import { useEffect, useState } from "react";

import { App } from "@apps/mobile/src/launch/App";
import { useWindowDimensions } from "react-native";

import { devPorts } from "../devPorts";
import { usePanel } from "../phone/devPhone";
import { NotificationBanners } from "../reminder/NotificationBanners";
import { ControlPanel } from "./ControlPanel";

const WIDE = 900;

// The browser's SQLite opens in one tab only. This tab holds the lock until it closes.
const soleTab = new Promise<void>((resolve) => {
  void navigator.locks.request("shuttertick-tab", () => new Promise(() => resolve()));
});

function Phone() {
  const [isSoleTab, setIsSoleTab] = useState(false);
  useEffect(() => void soleTab.then(() => setIsSoleTab(true)), []);

  if (!isSoleTab)
    return (
      <p className="other-tab">
        Shuttertick is open in another tab. Close that one, and it starts here.
      </p>
    );
  return (
    <div className="phone">
      <main>
        <App ports={devPorts} />
      </main>
      <NotificationBanners />
    </div>
  );
}

function Controls() {
  const isWide = useWindowDimensions().width >= WIDE;
  const { isOpen } = usePanel();
  return (
    <>
      {(isWide || isOpen) && <ControlPanel />}
      {!isWide && (
        <button
          type="button"
          className="panel-handle"
          aria-label={isOpen ? "Hide controls" : "Show controls"}
          onClick={() => usePanel.setState({ isOpen: !isOpen })}
        >
          {isOpen ? "close" : "dev"}
        </button>
      )}
    </>
  );
}

/** The phone-sized app, with the control panel beside it or behind a button. */
export const Workbench = () => (
  <div className="workbench">
    <Phone />
    <Controls />
  </div>
);
