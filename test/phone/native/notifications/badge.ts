import { expoModule } from "../../host/define";

export default expoModule("ExpoBadgeModule", ({ notifier, platform }) => ({
  async setBadgeCountAsync(count: number) {
    // BadgeHelper.kt
    if (platform === "android" && count === 0)
      for (const { id } of await notifier.delivered()) await notifier.dismiss(id);
    await notifier.setBadge(count);
    return true;
  },
}));
