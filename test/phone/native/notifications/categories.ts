import { expoModule } from "../../host/define";
import { type Button, centre } from "./centre";

export default expoModule("ExpoNotificationCategoriesModule", (phone) => ({
  async setNotificationCategoryAsync(identifier: string, actions: Button[]) {
    centre(phone).categories.set(identifier, structuredClone(actions));
    return { identifier, actions };
  },
}));
