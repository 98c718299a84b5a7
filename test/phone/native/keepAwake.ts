import { expoModule } from "../host/define";

export default expoModule("ExpoKeepAwake", () => ({
  activate: async (_tag: string) => true,
  deactivate: async (_tag: string) => true,
  addListenerForTag: undefined,
}));
