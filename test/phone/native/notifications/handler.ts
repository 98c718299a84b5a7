import { expoModule } from "../../host/define";
import { serialized } from "./centre";

const TIME_LIMIT_MS = 3000;

/** While the app is open, a notification shows only if the app says so in time. */
export default expoModule("ExpoNotificationsHandlerModule", (phone, app) => {
  const { notifier } = phone;
  const unanswered = new Set<string>();

  app.onStop(
    notifier.onFired((fired) => {
      if (!phone.lifecycle.isForeground()) return;
      const { id } = fired;
      const notification = serialized(phone, fired);
      unanswered.add(id);
      app.emit("ExpoNotificationsHandlerModule", "onHandleNotification", { id, notification });
      app.loop.after(TIME_LIMIT_MS, () => unanswered.delete(id) && notifier.dismiss(id));
    }),
  );

  return {
    async handleNotificationAsync(
      id: string,
      { shouldShowList = false, shouldShowBanner = false },
    ) {
      unanswered.delete(id);
      if (!shouldShowList && !shouldShowBanner) await notifier.dismiss(id);
    },
  };
});
