import config from "../../../apps/mobile/app.json";
import { expoModule } from "../host/define";

export default expoModule("ExponentConstants", ({ platform }) => ({
  manifest: platform === "ios" ? config.expo : JSON.stringify(config.expo),
  executionEnvironment: "bare",
  appOwnership: undefined,
  name: undefined,
}));
