import { EMPTY_NOTIFIER_STATE, createFakeNotifier } from "../../test/fakeNotifier";
import { rememberedState } from "../panel/rememberedState";
import { devPhone } from "../phone/devPhone";

export const useNotifierState = rememberedState("notifier", EMPTY_NOTIFIER_STATE);

export const devNotifier = createFakeNotifier(devPhone, {
  initial: useNotifierState.getState(),
  onChange: (state) => useNotifierState.setState(state),
});
