import { expoModule } from "../host/define";

export default expoModule("ExactAlarms", ({ platform, notifier }) =>
  platform === "android"
    ? { areAllowed: notifier.isPunctual, openSettings: notifier.openPunctualitySettings }
    : null,
);
