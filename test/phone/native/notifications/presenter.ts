import { expoModule } from "../../host/define";
import { serialized } from "./centre";

export default expoModule("ExpoNotificationPresenter", (phone) => ({
  dismissNotificationAsync: phone.notifier.dismiss,
  getPresentedNotificationsAsync: async () =>
    (await phone.notifier.delivered()).map((each) => serialized(phone, each)),
}));
