import type { Billing } from "@packages/platform/billing";
import { type StoreApi, createStore } from "zustand/vanilla";

export const STORE_BEHAVIOURS = [
  "succeed",
  "fail",
  "cancel",
  "hang",
  "stay pending",
  "be unreachable",
] as const;
type Behaviour = (typeof STORE_BEHAVIOURS)[number];

type StoreAccount = { behaviour: Behaviour; purchase: "none" | "pending" | "owned" };
export const NEW_ACCOUNT: StoreAccount = { behaviour: "succeed", purchase: "none" };

export type FakeBilling = Billing & {
  /** Calls that were hanging go on under the new behaviour. */
  behave(behaviour: Behaviour): void;
  /** The purchase goes through outside the app: approved, or made on another phone. */
  grant(): void;
  refund(): void;
};

type Options = { account?: StoreApi<StoreAccount>; isOffline?(): boolean };

export function createFakeBilling({
  account = createStore(() => NEW_ACCOUNT),
  isOffline,
}: Options = {}): FakeBilling {
  const isOwned = () => account.getState().purchase === "owned";

  const answering = () =>
    new Promise<Behaviour>((resolve) => {
      const look = () => {
        const { behaviour } = account.getState();
        if (behaviour === "hang") return;
        stopLooking();
        resolve(isOffline?.() ? "be unreachable" : behaviour);
      };
      const stopLooking = account.subscribe(look);
      look();
    });
  const isUnreachable = async () => (await answering()) === "be unreachable";

  return {
    getProduct: async () => ((await isUnreachable()) ? "unavailable" : { price: "€9.99" }),
    isUnlocked: async () => ((await isUnreachable()) ? "unavailable" : isOwned()),
    async buy() {
      const behaviour = await answering();
      if (behaviour === "be unreachable") return "unavailable";
      if (behaviour === "cancel") return "cancelled";
      if (isOwned()) return "purchased";
      if (behaviour === "fail") return "failed";
      account.setState({ purchase: behaviour === "succeed" ? "owned" : "pending" });
      return isOwned() ? "purchased" : "pending";
    },
    async restore() {
      const behaviour = await answering();
      if (behaviour === "be unreachable") return "unavailable";
      return behaviour === "cancel" ? "cancelled" : isOwned();
    },
    onChange: (listener) =>
      account.subscribe((now, before) => now.purchase !== before.purchase && listener()),
    behave: (behaviour) => account.setState({ behaviour }),
    grant: () => account.setState({ purchase: "owned" }),
    refund: () => account.setState({ purchase: "none" }),
  };
}
