import { expoModule } from "../../host/define";
import { centre } from "./centre";

export default expoModule("ExpoNotificationChannelManager", (phone) => {
  if (phone.platform === "ios") return null;
  const { channels } = centre(phone);
  return {
    getNotificationChannelAsync: async (id: string) => channels.get(id) ?? null,
    async setNotificationChannelAsync(id: string, channel: { importance: number }) {
      // Once a channel exists, only the person can change how loud it is.
      channels.set(id, { ...channel, importance: (channels.get(id) ?? channel).importance });
      return channels.get(id);
    },
  };
});
