import { rememberedState } from "../panel/rememberedState";
import { usePhoneState } from "../phone/devPhone";
import { NEW_ACCOUNT, createFakeBilling } from "./fakeBilling";

export const useStoreAccount = rememberedState("billing", NEW_ACCOUNT);

export const devBilling = createFakeBilling({
  account: useStoreAccount,
  isOffline: () => usePhoneState.getState().isOffline,
});
