import assert from "node:assert/strict";

import { expoModule } from "../../host/define";

export default expoModule("CalendarChanges", ({ systemCalendar, permissions, platform }, app) => {
  systemCalendar.onChange(() => app.emit("CalendarChanges", "onChange"));
  return {
    startObserving: () =>
      assert(
        platform === "ios" || permissions.stateOf("calendar") === "granted",
        "Android throws at an observer that lacks the calendar permission",
      ),
  };
});
