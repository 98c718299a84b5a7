import { DatabaseControls } from "../backup/DatabaseControls";
import { IncomingControls } from "../incoming/IncomingControls";
import { MemoControls } from "../memo/MemoControls";
import { ClockControls } from "../phone/ClockControls";
import { PhoneControls } from "../phone/PhoneControls";
import { PlaceControls } from "../place/PlaceControls";
import { ProControls } from "../pro/ProControls";
import { ReminderControls } from "../reminder/ReminderControls";
import { SampleControls } from "../samples/SampleControls";
import { ShareControls } from "../share/ShareControls";
import { SyncControls } from "../sync/SyncControls";
import { WidgetControls } from "../widget/WidgetControls";

export const ControlPanel = () => (
  <aside className="panel" aria-label="Control panel">
    <header>
      <h1>Control panel</h1>
      <p>Plays the parts of a phone that a browser lacks. None of it ships.</p>
    </header>
    <div className="panel-sections">
      <div>
        <SampleControls />
        <ClockControls />
        <ReminderControls />
        <IncomingControls />
        <WidgetControls />
      </div>
      <div>
        <ProControls />
        <PhoneControls />
        <DatabaseControls />
        <MemoControls />
        <ShareControls />
        <PlaceControls />
        <SyncControls />
      </div>
    </div>
  </aside>
);
